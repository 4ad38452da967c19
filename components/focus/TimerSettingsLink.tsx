/** States the phase lengths, and opens their settings. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPremium } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { SPACING } from '@/constants/tokens';

import { TimerSettingsSheet } from './TimerSettingsSheet';
import { useTimerDurations } from './use-timer-durations';

const STRINGS = FOCUS_STRINGS.settings;

export function TimerSettingsLink(): ReactNode {
  const isPremium = useIsPremium();
  const { focusMinutes, breakMinutes } = useTimerDurations();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.row}>
      <HiddenAtLargeText>
        <Icon name={isPremium ? 'options-outline' : 'lock-closed-outline'} size={16} />
      </HiddenAtLargeText>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {STRINGS.formatSummary(focusMinutes, breakMinutes)}
      </AppText>
      <TextLink label={STRINGS.change} aria-label={STRINGS.open} onPress={() => setIsOpen(true)} />
      <TimerSettingsSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginVertical: -SPACING.sm,
  },
});
