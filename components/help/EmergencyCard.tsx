/** The region's emergency numbers. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SPACING } from '@/constants/tokens';
import { type HotlineRegion, listEmergencyLines } from '@/lib/help/hotlines';

import { CallButton } from './ContactButton';

const STRINGS = HELP_STRINGS.emergency;

export function EmergencyCard({ region }: { region: HotlineRegion | undefined }): ReactNode {
  if (!region) {
    return (
      <Card tone="support" style={styles.stack}>
        <AppText variant="bodyStrong">{STRINGS.title}</AppText>
        <AppText>{STRINGS.unlisted}</AppText>
      </Card>
    );
  }
  const lines = listEmergencyLines(region);
  const hasAlternatives = lines.length > 1 || lines.some(({ note }) => note !== null);
  return (
    <Card tone="support">
      {lines.map(({ id, name, phone, note }, index) => (
        <View key={id} style={styles.stack}>
          <View style={styles.row}>
            <View style={styles.text}>
              {index === 0 && <AppText variant="bodyStrong">{STRINGS.title}</AppText>}
              {hasAlternatives && (
                <AppText variant="caption" color="onSurfaceVariant">
                  {name}
                </AppText>
              )}
            </View>
            {phone !== null && <CallButton phoneNumber={phone} variant="support" />}
          </View>
          {note !== null && (
            <AppText variant="caption" color="onSurfaceVariant">
              {note}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, flexBasis: 120 },
});
