/** Repeats a reminder a few minutes later, under an id that the plan does not own. */
import { MINUTE_MS } from '@/lib/durations';
import { type LocalNotification, SNOOZE_MINUTES } from '@/lib/services/notifier';

const SNOOZE_ID_PREFIX = 'snooze:';

export function isSnoozed({ id }: LocalNotification): boolean {
  return id.startsWith(SNOOZE_ID_PREFIX);
}

export function buildSnoozedReminder(reminder: LocalNotification, now: Date): LocalNotification {
  return {
    ...reminder,
    id: isSnoozed(reminder) ? reminder.id : SNOOZE_ID_PREFIX + reminder.id,
    fireAt: now.getTime() + SNOOZE_MINUTES * MINUTE_MS,
  };
}
