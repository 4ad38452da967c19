/** A total that only grows, beside the companion. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/constants/strings/common';
import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { FeatureCard } from './FeatureCard';
import { PebbleStack } from './PebbleStack';
import { HiddenAtLargeText, useIsNarrowScreen } from './breakpoints';

interface TotalCardProps {
  total: number;
  label: string;
  hint?: string;
}

export function TotalCard({ total, label, hint }: TotalCardProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <FeatureCard style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="display" color="onFeature" numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(total)}
        </AppText>
        <AppText variant="bodyStrong" color="onFeature">
          {label}
        </AppText>
        {hint ? (
          <AppText variant="caption" color="onFeature">
            {hint}
          </AppText>
        ) : null}
      </View>
      <HiddenAtLargeText>
        <View>
          <PebbleStack
            layerCount={0}
            width={isNarrowScreen ? 104 : 124}
            face={total === 0 ? 'good' : 'great'}
          />
        </View>
      </HiddenAtLargeText>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 122, flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: SPACING.sm },
  text: { flex: 1 },
});
