/** Carries out the Done and snooze actions of a notification. */
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import { getAppDate, type IsoDate } from '@/lib/app-date';
import { canCheckHabit, getHabitDayStatus } from '@/lib/habits/schedule';
import { findRecord } from '@/lib/records/collection';
import { isReminderObsolete } from '@/lib/reminders/reminder-plan';
import { buildSnoozedReminder } from '@/lib/reminders/snooze';
import { type LocalNotification, type NotificationResponse, SNOOZE_MINUTES } from '@/lib/services/notifier';

import type { Account } from './account';
import { checkHabit } from './habit-check-actions';

async function completeHabit(account: Account, habitId: string, date: IsoDate): Promise<void> {
  const { repository, services, toasts } = account;
  const collections = repository.collections.getState();
  const habit = findRecord(collections.habit, habitId);
  const today = getAppDate(services.clock.getTime());

  if (habit && getHabitDayStatus(habit, collections.habitCheck, date) === 'done') {
    toasts.showToast({ message: HABIT_STRINGS.formatAlreadyChecked(habit.name) });
  } else if (!habit || !canCheckHabit(habit, collections.habitCheck, date, today)) {
    toasts.showToast({ message: HABIT_STRINGS.reminderOutdated });
  } else if (await checkHabit(account, habit, date)) {
    toasts.showToast({ message: HABIT_STRINGS.formatChecked(habit.name, date === today), tone: 'success' });
  }
}

async function snoozeReminder(
  { repository, services, toasts }: Account,
  reminder: LocalNotification,
): Promise<void> {
  if (isReminderObsolete(reminder, repository.collections.getState())) {
    toasts.showToast({ message: REMINDER_STRINGS.snoozeObsolete });
    return;
  }
  try {
    await services.notifier.scheduleNotification(buildSnoozedReminder(reminder, services.clock.getTime()));
    toasts.showToast({ message: REMINDER_STRINGS.formatSnoozed(SNOOZE_MINUTES) });
  } catch {
    toasts.showToast({ message: REMINDER_STRINGS.snoozeError });
  }
}

export async function runNotificationAction(
  account: Account,
  { action, notification }: NotificationResponse,
): Promise<void> {
  const { habitCheck } = notification;
  if (action === 'snooze') await snoozeReminder(account, notification);
  if (action === 'done' && habitCheck) await completeHabit(account, habitCheck.habitId, habitCheck.date);
}
