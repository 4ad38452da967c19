/** Builds habit histories, and reads habit figures from a `TestPhone`. */
import { getAppDate, listDatesEndingOn } from '@/lib/app-date';
import { listHabits } from '@/lib/habits/habits';
import { computeHabitStreak } from '@/lib/habits/streaks';

import { buildHabitCheck } from './builders';
import { getCollections } from './phone-queries';

export function buildChecksEndingOn(habit, endDate, dayCount) {
  return listDatesEndingOn(endDate, dayCount).map((date) => buildHabitCheck(habit, date));
}

export function getHabits(phone) {
  return listHabits(getCollections(phone).habit);
}

/** Returns the streak of the phone's first habit. */
export function getStreak(phone) {
  return computeHabitStreak(getHabits(phone)[0], getCollections(phone).habitCheck, getAppDate(new Date()));
}
