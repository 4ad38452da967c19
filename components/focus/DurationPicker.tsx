/** Sets one phase's length: presets for a large change, and a stepper for single minutes. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useChangeAnnouncement } from '@/components/ui/use-announcement';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { SPACING } from '@/constants/tokens';

const STRINGS = FOCUS_STRINGS.settings;

interface DurationPickerProps {
  label: string;
  minutes: number;
  range: { min: number; max: number };
  presets: readonly number[];
  onChange(minutes: number): void;
}

export function DurationPicker({ label, minutes, range, presets, onChange }: DurationPickerProps): ReactNode {
  useChangeAnnouncement(STRINGS.formatMinutes(minutes));
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          {label}
        </AppText>
        <View style={styles.stepper}>
          <RoundButton
            icon="remove"
            label={STRINGS.formatDecrease(label)}
            variant="tonal"
            isRepeatable
            disabled={minutes <= range.min}
            onPress={() => onChange(minutes - 1)}
          />
          <AppText variant="heading" isCentered style={styles.value}>
            {STRINGS.formatMinutes(minutes)}
          </AppText>
          <RoundButton
            icon="add"
            label={STRINGS.formatIncrease(label)}
            variant="tonal"
            isRepeatable
            disabled={minutes >= range.max}
            onPress={() => onChange(minutes + 1)}
          />
        </View>
      </View>
      <SegmentedControl
        label={STRINGS.formatPresets(label)}
        options={presets.map((value) => ({ value, label: String(value) }))}
        value={minutes}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 84, fontVariant: ['tabular-nums'] },
});
