/** `Notifier` on expo-notifications. */
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { LocalNotification, Notifier } from '@/lib/services/notifier';

function readNotification({ content }: Notifications.NotificationRequest): LocalNotification {
  return content.data?.notification as LocalNotification;
}

export function createNotifier(): Notifier {
  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
    listScheduledNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(readNotification),
    async scheduleNotification(notification) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: { title: notification.title, body: notification.body, data: { notification } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: notification.fireAt },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
    subscribeToResponses(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        listener({ action: 'open', notification: readNotification(notification.request) }),
      );
      return () => subscription.remove();
    },
    openNotificationSettings: () => Linking.openSettings(),
    openExactAlarmSettings:
      Platform.OS === 'android'
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
  };
}
