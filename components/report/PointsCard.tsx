/** The total points, with the companion. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { SPACING } from '@/constants/tokens';
import { computeTotalPoints, countAllActions } from '@/lib/progress/points';

export function PointsCard(): ReactNode {
  const totalPoints = useRecords(computeTotalPoints);
  const actionCount = useRecords(countAllActions);
  return (
    <FeatureCard style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="display" color="onFeature" numberOfLines={1} adjustsFontSizeToFit>
          {totalPoints}
        </AppText>
        <AppText variant="bodyStrong" color="onFeature">
          {REPORT_STRINGS.formatPointsSource(actionCount)}
        </AppText>
      </View>
      <View>
        <PebbleStack layerCount={0} width={124} face={actionCount === 0 ? 'good' : 'great'} />
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 122, flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: SPACING.sm },
  text: { flex: 1 },
});
