/** Quick choices for a due date, and the native picker for any other. A second tap clears a choice. */
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppDate, useDateFormatter, useServices } from '@/components/hooks/use-app-stores';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { RoundButton } from '@/components/ui/RoundButton';
import { useIsNarrowScreen } from '@/components/ui/breakpoints';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { formatIsoDate, type IsoDate, parseIsoDate, shiftDate } from '@/lib/app-date';
import { describeDate, describeDueDate } from '@/lib/tasks/task-description';

const STRINGS = TASK_STRINGS.dueDate;

interface DueDatePickerProps {
  dueDate: IsoDate | null;
  onChange(dueDate: IsoDate | null): void;
}

export function DueDatePicker({ dueDate, onChange }: DueDatePickerProps): ReactNode {
  const { DateTimePicker } = useServices();
  const formatter = useDateFormatter();
  const today = useAppDate();
  const isNarrowScreen = useIsNarrowScreen();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const quickDates = [today, shiftDate(today, 1)];
  const customDate = dueDate !== null && !quickDates.includes(dueDate) ? dueDate : null;
  const customDateName = customDate && describeDueDate(customDate, today, formatter);
  const customDateTone = customDate !== null && customDate < today ? 'neutral' : 'primary';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(value: Date): void {
    setIsPickerOpen(false);
    onChange(formatIsoDate(value));
  }

  return (
    <ChipGroup role="group" aria-label={STRINGS.label}>
      {quickDates.map((date) => (
        <Chip
          key={date}
          role="checkbox"
          label={describeDate(date, today, formatter)}
          isSelected={date === dueDate}
          onPress={() => onChange(date === dueDate ? null : date)}
        />
      ))}
      <Chip
        icon="calendar-outline"
        label={customDateName ?? (isNarrowScreen ? STRINGS.shortPick : STRINGS.pick)}
        aria-label={customDateName ?? STRINGS.pick}
        tone={customDate ? customDateTone : undefined}
        onPress={openPicker}
      />
      {customDate && (
        <RoundButton icon="close" label={STRINGS.clear} variant="plain" onPress={() => onChange(null)} />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={STRINGS.label}
          initialValue={parseIsoDate(dueDate !== null && dueDate > today ? dueDate : today)}
          minimumDate={parseIsoDate(today)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
