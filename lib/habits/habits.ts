/** Finds habits and their checks. */
import type { IsoDate } from '@/lib/app-date';
import { compareStrings } from '@/lib/arrays';
import { memoizeByReference } from '@/lib/memoize';
import { type Collection, findRecordOnDate, listRecords } from '@/lib/records/collection';
import type { Habit, HabitCheck, RecordDraft } from '@/lib/records/types';

/** Oldest first, paused habits included. */
export const listHabits = memoizeByReference((habits: Collection<Habit>): readonly Habit[] =>
  listRecords(habits).sort(
    (left, right) => compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id),
  ),
);

export function getHabitCheckId(habitId: string, date: IsoDate): string {
  return `${habitId}:${date}`;
}

export function findHabitCheck(
  checks: Collection<HabitCheck>,
  habitId: string,
  date: IsoDate,
): HabitCheck | undefined {
  return findRecordOnDate(checks, date, getHabitCheckId(habitId, date));
}

/** Returns a check that is neither done nor a rest day. */
export function buildEmptyCheck(habitId: string, date: IsoDate): RecordDraft<HabitCheck> {
  return {
    type: 'habitCheck',
    id: getHabitCheckId(habitId, date),
    deleted: false,
    habitId,
    date,
    done: false,
    checkedAt: null,
    isRestDay: false,
  };
}
