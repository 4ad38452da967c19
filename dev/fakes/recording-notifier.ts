/** A `Notifier` that records what was scheduled, and delivers a notification only when told to. */
import type { Unsubscribe } from '@/lib/services/device';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from '@/lib/services/notifier';

export class RecordingNotifier implements Notifier {
  maxReminderCount = 60;
  permission: NotificationPermission = 'undetermined';
  /** What the user chooses at the system prompt. */
  promptResult: NotificationPermission = 'granted';
  openExactAlarmSettings: Notifier['openExactAlarmSettings'] = null;
  settingsOpenCount = 0;
  private readonly notifications = new Map<string, LocalNotification>();
  private readonly permissionListeners = new Set<(permission: NotificationPermission) => void>();
  private readonly responseListeners = new Set<(response: NotificationResponse) => void>();
  private pendingResponse: NotificationResponse | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.setPermission(this.permission === 'undetermined' ? this.promptResult : this.permission);
    return this.permission;
  }

  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
    for (const listener of this.permissionListeners) listener(permission);
  }

  subscribeToPermission(listener: (permission: NotificationPermission) => void): Unsubscribe {
    this.permissionListeners.add(listener);
    return () => this.permissionListeners.delete(listener);
  }

  /** Soonest first. */
  async listScheduledNotifications(): Promise<LocalNotification[]> {
    return [...this.notifications.values()].sort((left, right) => left.fireAt - right.fireAt);
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.notifications.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.notifications.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.pendingResponse = null;
    this.notifications.clear();
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
    this.responseListeners.add(listener);
    if (this.pendingResponse) listener(this.pendingResponse);
    this.pendingResponse = null;
    return () => this.responseListeners.delete(listener);
  }

  /** Fires the notification and responds to it. With no listener, that is a cold start. */
  simulateResponse(response: NotificationResponse): void {
    this.notifications.delete(response.notification.id);
    if (this.responseListeners.size === 0) this.pendingResponse = response;
    for (const listener of this.responseListeners) listener(response);
  }

  async openNotificationSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
