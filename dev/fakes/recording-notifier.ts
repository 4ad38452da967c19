/** A `Notifier` that records what was scheduled. */
import type { Unsubscribe } from '@/lib/services/device';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from '@/lib/services/notifier';

export class RecordingNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** What the user chooses at the system prompt. */
  promptResult: NotificationPermission = 'granted';
  openExactAlarmSettings: Notifier['openExactAlarmSettings'] = null;
  settingsOpenCount = 0;
  private readonly notifications = new Map<string, LocalNotification>();
  private readonly listeners = new Set<(response: NotificationResponse) => void>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async listScheduledNotifications(): Promise<LocalNotification[]> {
    return [...this.notifications.values()];
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.notifications.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.notifications.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.notifications.clear();
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openNotificationSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
