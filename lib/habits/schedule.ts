/** Decides on which days a habit is due. Each day is judged by the schedule in force on that day. */
import { dequal } from 'dequal/lite';

import { BACKFILL_DAY_COUNT, getWeekday, type IsoDate, shiftDate } from '@/lib/app-date';
import type { Collection } from '@/lib/records/collection';
import type { Habit, HabitCheck } from '@/lib/records/types';

import { findHabitCheck } from './habits';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export type HabitDayStatus = 'done' | 'open' | 'rest' | 'inactive';

type ScheduleHistory = Habit['scheduleHistory'];

function getActiveWeekdays(history: ScheduleHistory, date: IsoDate): number[] {
  return history.findLast(({ startDate }) => startDate <= date)?.weekdays ?? [];
}

/** A done check stays done when its day is paused or unscheduled afterwards. */
export function getHabitDayStatus(
  habit: Habit,
  checks: Collection<HabitCheck>,
  date: IsoDate,
): HabitDayStatus {
  const check = findHabitCheck(checks, habit.id, date);
  if (check?.done) return 'done';
  if (!getActiveWeekdays(habit.scheduleHistory, date).includes(getWeekday(date))) return 'inactive';
  return check?.isRestDay ? 'rest' : 'open';
}

export function isDueStatus(status: HabitDayStatus): boolean {
  return status === 'done' || status === 'open';
}

export function listDueHabits(
  habits: readonly Habit[],
  checks: Collection<HabitCheck>,
  date: IsoDate,
): Habit[] {
  return habits.filter((habit) => isDueStatus(getHabitDayStatus(habit, checks, date)));
}

export function countDoneHabits(
  habits: readonly Habit[],
  checks: Collection<HabitCheck>,
  date: IsoDate,
): number {
  return habits.filter((habit) => getHabitDayStatus(habit, checks, date) === 'done').length;
}

export function isEditableDate(date: IsoDate, today: IsoDate): boolean {
  return date <= today && date >= shiftDate(today, -BACKFILL_DAY_COUNT);
}

/** A rest day can be checked, which ends the rest day. */
export function canCheckHabit(
  habit: Habit,
  checks: Collection<HabitCheck>,
  date: IsoDate,
  today: IsoDate,
): boolean {
  const status = getHabitDayStatus(habit, checks, date);
  return (status === 'open' || status === 'rest') && isEditableDate(date, today);
}

/** Makes `weekdays` the schedule from `startDate` on, and leaves earlier days as they were. */
export function reviseSchedule(
  history: ScheduleHistory,
  startDate: IsoDate,
  weekdays: number[],
): ScheduleHistory {
  const earlierPeriods = history.filter((period) => period.startDate < startDate);
  const isUnchanged = dequal(earlierPeriods.at(-1)?.weekdays, weekdays);
  return isUnchanged ? earlierPeriods : [...earlierPeriods, { startDate, weekdays }];
}
