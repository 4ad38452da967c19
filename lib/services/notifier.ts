/** The interface to local notifications. */
import type { IsoDate } from '@/lib/app-date';

import type { Unsubscribe } from './device';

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
  habitCheck?: { habitId: string; date: IsoDate };
}

export interface NotificationResponse {
  action: 'open' | 'done' | 'snooze';
  notification: LocalNotification;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the platform still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  listScheduledNotifications(): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also delivers, once, the response that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
  openNotificationSettings(): Promise<void>;
  /** Null on a platform without an exact-alarm setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
