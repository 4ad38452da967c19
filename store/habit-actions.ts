/** Creates, edits, pauses and deletes habits. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { getAppDate } from '@/lib/app-date';
import { buildNewHabit, type HabitInput, reviseHabit } from '@/lib/habits/habit-input';
import { listHabits } from '@/lib/habits/habits';
import { findRecord } from '@/lib/records/collection';
import type { Habit } from '@/lib/records/types';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';

const EMPTY_DRAFT = {};
const DOUBLE_TAP_INTERVAL_MS = 500;

/** The fields that the user has changed in the form and not saved yet. */
export function getHabitDraftSetting(habitId = 'new'): LocalSetting<Partial<HabitInput>> {
  return { name: `habitDraft/${habitId}`, defaultValue: EMPTY_DRAFT };
}

/** Creates the habit or edits it. The caller supplies `habitId`, so a repeated call creates nothing more. */
export function saveHabit(
  { saveRecords, services }: Account,
  habitId: string,
  changes: Partial<HabitInput>,
): Promise<boolean> {
  const now = services.clock.getTime();
  return saveRecords((collections) => {
    const habit = findRecord(collections.habit, habitId);
    return [habit ? reviseHabit(habit, changes, getAppDate(now)) : buildNewHabit(habitId, changes, now)];
  });
}

/**
 * Does nothing just after a habit was created. The first tap of a double tap shifts the list, so the
 * second can land on a different starter.
 */
export function addStarterHabits(
  { saveRecords, services }: Account,
  inputs: Partial<HabitInput>[],
): Promise<boolean> {
  const nowMs = services.clock.getTime().getTime();
  services.haptics.playSelection();
  return saveRecords((collections) => {
    const isDoubleTap = listHabits(collections.habit).some(
      ({ createdAt }) => Math.abs(nowMs - Date.parse(createdAt)) < DOUBLE_TAP_INTERVAL_MS,
    );
    if (isDoubleTap) return [];
    // Habits are listed by `createdAt`, so 1 ms between them keeps the order of `inputs`.
    return inputs.map((input, index) =>
      buildNewHabit(services.idGenerator.generateUuid(), input, new Date(nowMs + index)),
    );
  });
}

function setHabitPaused(
  { saveRecords, services }: Account,
  habitId: string,
  isPaused: boolean,
): Promise<boolean> {
  return saveRecords((collections) => {
    const habit = findRecord(collections.habit, habitId);
    return habit ? [reviseHabit(habit, { archived: isPaused }, getAppDate(services.clock.getTime()))] : [];
  });
}

export function resumeHabit(account: Account, habit: Habit): Promise<boolean> {
  return setHabitPaused(account, habit.id, false);
}

export async function pauseHabit(account: Account, habit: Habit): Promise<void> {
  if (!(await setHabitPaused(account, habit.id, true))) return;
  const action = { label: COMMON_STRINGS.undo, onPress: () => resumeHabit(account, habit) };
  account.toasts.showToast({ message: HABIT_STRINGS.menu.formatPaused(habit.name), action });
}

/** The checks stay, and so do their points. */
export async function deleteHabit({ localSettings, saveRecords }: Account, habit: Habit): Promise<boolean> {
  const isDeleted = await saveRecords(() => [{ ...habit, deleted: true }]);
  if (isDeleted) void localSettings.setValue(getHabitDraftSetting(habit.id), EMPTY_DRAFT);
  return isDeleted;
}
