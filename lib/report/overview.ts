/** The figures of the free report. */
import { getIsoMonth, type IsoDate, type IsoMonth, listDatesEndingOn } from '@/lib/app-date';
import { listHabits } from '@/lib/habits/habits';
import { computeHabitStreak, type HabitStreak } from '@/lib/habits/streaks';
import { computeAverageScore, listMoodEntriesOnDates } from '@/lib/mood/mood-entries';
import type { Collection, Collections } from '@/lib/records/collection';
import type { Habit, MoodEntry } from '@/lib/records/types';

export const MOOD_AVERAGE_DAY_COUNT = 7;

export interface RankedHabit extends HabitStreak {
  habit: Habit;
}

/** Orders by descending current streak. */
export function rankHabitsByStreak(collections: Collections, today: IsoDate): RankedHabit[] {
  return listHabits(collections.habit)
    .map((habit) => ({ habit, ...computeHabitStreak(habit, collections.habitCheck, today) }))
    .sort((left, right) => right.currentStreak - left.currentStreak);
}

export function computeRecentMoodAverage(entries: Collection<MoodEntry>, today: IsoDate): number | null {
  return computeAverageScore(
    listMoodEntriesOnDates(entries, listDatesEndingOn(today, MOOD_AVERAGE_DAY_COUNT)),
  );
}

/** Returns the first month with a record that can earn points, or the current month. */
export function findFirstActivityMonth(collections: Collections, today: IsoDate): IsoMonth {
  const { dayPlan, focusSession, habitCheck, moodEntry, task } = collections;
  return [dayPlan, focusSession, habitCheck, moodEntry, task]
    .flatMap((collection) => [...collection.keys()])
    .reduce((firstMonth, month) => (month < firstMonth ? month : firstMonth), getIsoMonth(today));
}
