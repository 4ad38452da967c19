/** A habit's streak. Its component re-renders only when one of the figures changes. */
import { useShallow } from 'zustand/react/shallow';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { computeHabitStreak, type HabitStreak } from '@/lib/habits/streaks';
import type { Habit } from '@/lib/records/types';

export function useHabitStreak(habit: Habit): HabitStreak {
  const today = useAppDate();
  return useRecords(useShallow(({ habitCheck }) => computeHabitStreak(habit, habitCheck, today)));
}
