/** The greeting at the top of the Consultation Desk. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pebble } from '@/components/ui/Pebble';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SPACING } from '@/constants/tokens';

const STRINGS = HELP_STRINGS.desk;

export function DeskIntro(): ReactNode {
  return (
    <View style={styles.row}>
      <HiddenAtLargeText>
        <Pebble gradient="mood1" face="calm" width={76} />
      </HiddenAtLargeText>
      <View style={styles.text}>
        <AppText variant="heading">{STRINGS.heading}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {STRINGS.offlineHint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { flex: 1 },
});
