/** Habits. */
import type { ReactNode } from 'react';

import { HabitList } from '@/components/habits/HabitList';
import { useHabitProgress } from '@/components/habits/use-habit-progress';
import { useRecords } from '@/components/hooks/use-member';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { listHabits } from '@/lib/habits/habits';

function getSubtitle(habitCount: number, dueCount: number, doneCount: number): string {
  if (habitCount === 0) return HABIT_STRINGS.subtitleEmpty;
  if (dueCount === 0) return HABIT_STRINGS.subtitleNothingDue;
  if (doneCount === dueCount) return HABIT_STRINGS.subtitleAllDone;
  return HABIT_STRINGS.formatProgressToday(doneCount, dueCount);
}

export default function HabitsScreen(): ReactNode {
  const habits = useRecords(({ habit }) => listHabits(habit));
  const { dueHabits, doneCount } = useHabitProgress();
  const subtitle = getSubtitle(habits.length, dueHabits.length, doneCount);
  return (
    <Screen isScrollable={false} header={<TabHeader title={HABIT_STRINGS.title} subtitle={subtitle} />}>
      <HabitList habits={habits} />
    </Screen>
  );
}
