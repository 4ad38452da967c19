/** One day of a habit, and the action that checks or unchecks it. */
import { useMember, useRecords } from '@/components/hooks/use-member';
import type { IsoDate } from '@/lib/app-date';
import { findHabitCheck } from '@/lib/habits/habits';
import { getHabitDayStatus, type HabitDayStatus } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';
import { setHabitChecked } from '@/store/habit-check-actions';

interface HabitDay {
  status: HabitDayStatus;
  /** Null unless the day is done and its time is known. */
  checkedAt: Date | null;
  toggleCheck(): void;
}

export function useHabitDay(habit: Habit, date: IsoDate): HabitDay {
  const member = useMember();
  const status = useRecords(({ habitCheck }) => getHabitDayStatus(habit, habitCheck, date));
  const timestamp = useRecords(({ habitCheck }) => findHabitCheck(habitCheck, habit.id, date)?.checkedAt);
  return {
    status,
    checkedAt: status === 'done' && timestamp ? new Date(timestamp) : null,
    toggleCheck: () => setHabitChecked(member, habit, date, status !== 'done'),
  };
}
