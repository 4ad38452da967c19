/** Compares the plan with what the phone has scheduled, by stable id. */
import { dequal } from 'dequal/lite';

import type { Collections } from '@/lib/records/collection';
import type { LocalNotification } from '@/lib/services/notifier';

import { isReminderObsolete, REMINDER_ID_PREFIX, type ReminderPlan } from './reminder-plan';
import { isSnoozed } from './snooze';

/** Returns the items of `source` that `target` lacks or holds with other content. */
export function listMissingNotifications(
  source: LocalNotification[],
  target: LocalNotification[],
): LocalNotification[] {
  const targetById = new Map(target.map((notification) => [notification.id, notification]));
  return source.filter((notification) => !dequal(notification, targetById.get(notification.id)));
}

/** Never lists a timer. Lists a snooze only once it is obsolete, so a dose is not asked for twice. */
export function listStaleNotifications(
  scheduled: LocalNotification[],
  { upcomingReminders, elapsedReminders }: ReminderPlan,
  collections: Collections,
): LocalNotification[] {
  const scheduledReminders = scheduled.filter(({ id }) => id.startsWith(REMINDER_ID_PREFIX));
  return [
    ...listMissingNotifications(scheduledReminders, [...upcomingReminders, ...elapsedReminders]),
    ...scheduled.filter(
      (notification) => isSnoozed(notification) && isReminderObsolete(notification, collections),
    ),
  ];
}
