/** The habits that are due today, and how many of them are done. */
import { useShallow } from 'zustand/react/shallow';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { listHabits } from '@/lib/habits/habits';
import { countDoneHabits, listDueHabits } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';

export function useHabitProgress(): { dueHabits: Habit[]; doneCount: number } {
  const today = useAppDate();
  const dueHabits = useRecords(
    useShallow(({ habit, habitCheck }) => listDueHabits(listHabits(habit), habitCheck, today)),
  );
  const doneCount = useRecords(({ habitCheck }) => countDoneHabits(dueHabits, habitCheck, today));
  return { dueHabits, doneCount };
}
