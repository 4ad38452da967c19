/** Today's habits as chips that one tap checks. */
import { memo, type ReactNode } from 'react';

import { useAppDate, useDateFormatter } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { parseHabitIcon } from '@/lib/habits/habit-icons';
import { MEDICINE_ICON } from '@/lib/habits/starters';
import type { Habit } from '@/lib/records/types';

import { useHabitDay } from './use-habit-day';
import { useHabitProgress } from './use-habit-progress';

const HabitChip = memo(function HabitChip({ habit }: { habit: Habit }): ReactNode {
  const { formatTime } = useDateFormatter();
  const today = useAppDate();
  const { status, checkedAt, toggleCheck } = useHabitDay(habit, today);
  const isDone = status === 'done';
  const checkTime = checkedAt && formatTime(checkedAt);
  return (
    <Chip
      role="checkbox"
      aria-label={habit.name}
      accessibilityHint={checkTime ? HABIT_STRINGS.formatCheckTime(checkTime) : undefined}
      // A chip that grows moves the next one from under the thumb, so only medicine shows its time here.
      label={checkTime && habit.icon === MEDICINE_ICON ? `${habit.name} · ${checkTime}` : habit.name}
      icon={isDone ? 'checkmark-circle' : `${parseHabitIcon(habit.icon)}-outline`}
      iconColor={isDone ? 'success' : 'primary'}
      tone={isDone ? 'success' : undefined}
      isSelected={isDone}
      onPress={toggleCheck}
    />
  );
});

export function TodayHabits(): ReactNode {
  const { dueHabits, doneCount } = useHabitProgress();
  if (dueHabits.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={HABIT_STRINGS.title}
        trailing={
          <AppText variant="label" color={doneCount === dueHabits.length ? 'success' : 'primary'}>
            {HABIT_STRINGS.formatProgress(doneCount, dueHabits.length)}
          </AppText>
        }
      />
      <ChipGroup>
        {dueHabits.map((habit) => (
          <HabitChip key={habit.id} habit={habit} />
        ))}
      </ChipGroup>
    </>
  );
}
