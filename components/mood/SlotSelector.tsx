/** Chooses the day and slot of a check-in. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDayName } from '@/components/hooks/use-day-name';
import { Chip } from '@/components/ui/Chip';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { MOOD_SLOT_LABELS, MOOD_STRINGS } from '@/constants/strings/mood';
import { SPACING } from '@/constants/tokens';
import type { IsoDate } from '@/lib/app-date';
import { type DatedSlot, listLoggableDates, MOOD_SLOTS } from '@/lib/mood/mood-entries';

import { useCurrentSlot } from './use-current-slot';

const SLOT_ICONS = { morning: 'sunny-outline', evening: 'moon-outline' } as const;

interface SlotSelectorProps {
  value: DatedSlot;
  isAvailable(datedSlot: DatedSlot): boolean;
  onChange(datedSlot: DatedSlot): void;
}

export function SlotSelector({ value, isAvailable, onChange }: SlotSelectorProps): ReactNode {
  const today = useCurrentSlot().date;
  const hasLargeText = useHasLargeText();
  const getDayName = useDayName();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function selectDate(date: IsoDate): void {
    onChange({ date, slot: isAvailable({ ...value, date }) ? value.slot : 'morning' });
  }

  return (
    <View style={styles.row}>
      <Chip
        label={getDayName(value.date)}
        accessibilityHint={MOOD_STRINGS.form.chooseDay}
        trailingIcon="chevron-down"
        onPress={() => setIsMenuOpen(true)}
      />
      <SegmentedControl
        label={MOOD_STRINGS.form.slot}
        options={MOOD_SLOTS.map((slot) => ({
          value: slot,
          label: MOOD_SLOT_LABELS[slot],
          icon: SLOT_ICONS[slot],
          isDisabled: !isAvailable({ ...value, slot }),
        }))}
        value={value.slot}
        onChange={(slot) => onChange({ ...value, slot })}
        style={hasLargeText ? styles.fullWidthSlots : styles.slots}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title={MOOD_STRINGS.form.chooseDay}
        items={listLoggableDates(today).map((date) => ({
          label: getDayName(date),
          isSelected: date === value.date,
          onPress: () => selectDate(date),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  slots: { flexGrow: 1, flexBasis: 150 },
  fullWidthSlots: { width: '100%' },
});
