/** Chooses the habits that the summary shows. */
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { APPOINTMENT_STRINGS } from '@/constants/strings/appointment';
import { toggleItem } from '@/lib/arrays';
import type { Habit } from '@/lib/records/types';

interface HabitSelectorProps {
  habits: readonly Habit[];
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
}

export function HabitSelector({ habits, selectedIds, onChange }: HabitSelectorProps): ReactNode {
  if (habits.length === 0) return null;
  return (
    <>
      <SectionHeader title={APPOINTMENT_STRINGS.habits} />
      <ChipGroup>
        {habits.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={selectedIds.includes(id) ? 'checkmark-circle' : 'ellipse-outline'}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        {APPOINTMENT_STRINGS.habitsHint}
      </AppText>
    </>
  );
}
