/** The interface to local notifications. */
import type { IsoDate, MoodSlot } from '@/lib/app-date';

import type { Unsubscribe } from './device';

export const SNOOZE_MINUTES = 10;

/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  channel: 'reminders' | 'timer';
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** The screen that a tap opens. */
  route: string;
  /** Selects the action buttons. */
  category?: 'snooze' | 'doneOrSnooze';
  /** The subject of a habit reminder. */
  habitCheck?: { habitId: string; date: IsoDate };
  /** The subject of a mood reminder. */
  moodEntry?: { date: IsoDate; slot: MoodSlot };
}

export interface NotificationResponse {
  action: 'open' | 'done' | 'snooze';
  notification: LocalNotification;
}

export interface Notifier {
  /** Below the platform's limit on pending notifications, which leaves room for timers and snoozes. */
  maxReminderCount: number;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the platform still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Calls `listener` with the result of each `requestPermission`, whoever called it. */
  subscribeToPermission(listener: (permission: NotificationPermission) => void): Unsubscribe;
  listScheduledNotifications(): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also dismisses the delivered notifications and drops an undelivered response. */
  cancelAllNotifications(): Promise<void>;
  /** Also delivers, once, the response that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
  openNotificationSettings(): Promise<void>;
  /** Null on a platform without an exact-alarm setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
