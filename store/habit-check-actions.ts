/** Checks and unchecks a habit's days, and marks rest days. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { getAppDate, type IsoDate } from '@/lib/app-date';
import { buildEmptyCheck, findHabitCheck } from '@/lib/habits/habits';
import { canCheckHabit, getHabitDayStatus } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';

import type { Account } from './account';

/** An existing check keeps its time. A back-filled check has none, because that time is unknown. */
export function checkHabit(
  { saveRecords, services }: Account,
  habit: Habit,
  date: IsoDate,
): Promise<boolean> {
  const now = services.clock.getTime();
  const today = getAppDate(now);
  services.haptics.playSuccess();
  return saveRecords(({ habitCheck }) => {
    if (!canCheckHabit(habit, habitCheck, date, today)) return [];
    const checkedAt = date === today ? now.toISOString() : null;
    return [{ ...buildEmptyCheck(habit.id, date), done: true, checkedAt }];
  });
}

export async function uncheckHabit(account: Account, habit: Habit, date: IsoDate): Promise<void> {
  const { repository, saveRecords, services, toasts } = account;
  const check = findHabitCheck(repository.collections.getState().habitCheck, habit.id, date);
  if (!check?.done) return;
  services.haptics.playSelection();
  if (!(await saveRecords(() => [buildEmptyCheck(habit.id, date)]))) return;
  const action = { label: COMMON_STRINGS.undo, onPress: () => saveRecords(() => [check]) };
  toasts.showToast({ message: HABIT_STRINGS.formatUnchecked(habit.name), action });
}

/** Takes the target state instead of toggling, so a second tap before the screen updates changes nothing. */
export async function setHabitChecked(
  account: Account,
  habit: Habit,
  date: IsoDate,
  isChecked: boolean,
): Promise<void> {
  if (isChecked) await checkHabit(account, habit, date);
  else await uncheckHabit(account, habit, date);
}

/** Applies to today, and never replaces a done check. */
export function setRestDay(
  { saveRecords, services }: Account,
  habit: Habit,
  isRestDay: boolean,
): Promise<boolean> {
  const today = getAppDate(services.clock.getTime());
  return saveRecords(({ habitCheck }) =>
    getHabitDayStatus(habit, habitCheck, today) === 'done'
      ? []
      : [{ ...buildEmptyCheck(habit.id, today), isRestDay }],
  );
}
