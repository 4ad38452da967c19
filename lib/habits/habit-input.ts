/** Validates what the user enters for a habit, and turns it into a record. */
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { getAppDate, type IsoDate } from '@/lib/app-date';
import type { Habit, RecordDraft } from '@/lib/records/types';
import { countCodePoints, normalizeSingleLine } from '@/lib/text';

import { ALL_WEEKDAYS, reviseSchedule } from './schedule';

export const MAX_HABIT_NAME_LENGTH = 40;

export type HabitInput = Pick<Habit, 'name' | 'icon' | 'weekdays' | 'reminderTime' | 'showsNameInReminder'>;

export const DEFAULT_HABIT_INPUT: HabitInput = {
  name: '',
  icon: 'heart',
  weekdays: ALL_WEEKDAYS,
  reminderTime: null,
  showsNameInReminder: false,
};

export function getNameError(name: string): string | null {
  const length = countCodePoints(normalizeSingleLine(name));
  if (length === 0) return HABIT_STRINGS.form.nameRequired;
  return length > MAX_HABIT_NAME_LENGTH
    ? HABIT_STRINGS.form.formatNameTooLong(length, MAX_HABIT_NAME_LENGTH)
    : null;
}

export function getWeekdaysError(weekdays: number[]): string | null {
  return weekdays.length === 0 ? HABIT_STRINGS.form.weekdayRequired : null;
}

/** A change to `weekdays` or `archived` takes effect from `today`. */
export function reviseHabit(
  habit: RecordDraft<Habit>,
  changes: Partial<HabitInput & Pick<Habit, 'archived'>>,
  today: IsoDate,
): RecordDraft<Habit> {
  const revised = { ...habit, ...changes };
  const weekdays = ALL_WEEKDAYS.filter((weekday) => revised.weekdays.includes(weekday));
  return {
    ...revised,
    name: normalizeSingleLine(revised.name),
    weekdays,
    scheduleHistory: reviseSchedule(habit.scheduleHistory, today, revised.archived ? [] : weekdays),
  };
}

export function buildNewHabit(id: string, input: Partial<HabitInput>, now: Date): RecordDraft<Habit> {
  const emptyHabit: RecordDraft<Habit> = {
    ...DEFAULT_HABIT_INPUT,
    type: 'habit',
    id,
    deleted: false,
    createdAt: now.toISOString(),
    archived: false,
    scheduleHistory: [],
  };
  return reviseHabit(emptyHabit, input, getAppDate(now));
}
