/** `Notifier` on expo-notifications. */
import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import {
  type LocalNotification,
  type NotificationPermission,
  type NotificationResponse,
  type Notifier,
  SNOOZE_MINUTES,
} from '@/lib/services/notifier';

/** iOS keeps 64 pending notifications. Android allows an app 500 alarms. */
const MAX_REMINDER_COUNT = Platform.OS === 'ios' ? 60 : 450;
/** iOS rounds a trigger date down to the second, and throws unless the result is in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** An action that leaves the app in the background is lost when the app is not running. */
const ACTION_OPTIONS = { opensAppToForeground: true };
const DONE_ACTION = { identifier: 'done', buttonTitle: COMMON_STRINGS.done, options: ACTION_OPTIONS };
const SNOOZE_ACTION = {
  identifier: 'snooze',
  buttonTitle: REMINDER_STRINGS.formatSnoozeAction(SNOOZE_MINUTES),
  options: ACTION_OPTIONS,
};

async function registerCategoriesAndChannels(): Promise<void> {
  await Notifications.setNotificationCategoryAsync('snooze', [SNOOZE_ACTION]);
  await Notifications.setNotificationCategoryAsync('doneOrSnooze', [DONE_ACTION, SNOOZE_ACTION]);
  if (Platform.OS !== 'android') return;
  for (const [channelId, text] of Object.entries(REMINDER_STRINGS.channels)) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { ...text, importance });
  }
}

/** Android 13 reports `denied` before the first prompt too, so `canAskAgain` tells the two apart. */
function parsePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function parseAction(identifier: string): NotificationResponse['action'] {
  return identifier === 'done' || identifier === 'snooze' ? identifier : 'open';
}

/** Undefined for a notification that this adapter did not schedule. */
function readNotification({ content }: Notifications.NotificationRequest): LocalNotification | undefined {
  return content.data?.notification as LocalNotification | undefined;
}

function buildRequest(notification: LocalNotification): Notifications.NotificationRequestInput {
  const { id, title, body, category, channel, fireAt } = notification;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { notification },
      ...(category && { categoryIdentifier: category }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(fireAt, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: channel,
    },
  };
}

export function createNotifier(): Notifier {
  const permissionListeners = new Set<(permission: NotificationPermission) => void>();
  // Keeps calls in order, so a cancellation cannot overtake the scheduling that it undoes.
  const lock = new Mutex();
  let isRegistered = false;

  async function ensureRegistration(): Promise<void> {
    if (!isRegistered) await registerCategoriesAndChannels();
    isRegistered = true;
  }

  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    maxReminderCount: MAX_REMINDER_COUNT,
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await lock.runExclusive(ensureRegistration);
      const permission = parsePermission(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
      for (const listener of permissionListeners) listener(permission);
      return permission;
    },

    subscribeToPermission(listener) {
      permissionListeners.add(listener);
      return () => permissionListeners.delete(listener);
    },

    async listScheduledNotifications() {
      const requests = await lock.runExclusive(() => Notifications.getAllScheduledNotificationsAsync());
      return requests.flatMap((request) => readNotification(request) ?? []);
    },

    scheduleNotification: (notification) =>
      lock.runExclusive(async () => {
        await ensureRegistration();
        await Notifications.scheduleNotificationAsync(buildRequest(notification));
      }),

    cancelNotification: (id) => lock.runExclusive(() => Notifications.cancelScheduledNotificationAsync(id)),

    cancelAllNotifications: () =>
      lock.runExclusive(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
        Notifications.clearLastNotificationResponse();
      }),

    subscribeToResponses(listener) {
      let lastResponseKey: string | null = null;

      function deliverResponse(response: Notifications.NotificationResponse): void {
        const { request, date } = response.notification;
        const notification = readNotification(request);
        Notifications.clearLastNotificationResponse();
        // The response that launched the app can arrive both as the stored response and as an event.
        const responseKey = `${request.identifier}@${date}`;
        if (!notification || responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        // Android leaves a notification in the shade after one of its action buttons is pressed.
        void Notifications.dismissNotificationAsync(request.identifier);
        listener({ action: parseAction(response.actionIdentifier), notification });
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      const storedResponse = Notifications.getLastNotificationResponse();
      if (storedResponse) deliverResponse(storedResponse);
      return () => subscription.remove();
    },

    openNotificationSettings: () => Linking.openSettings(),
    // The setting exists from Android 12 (API level 31).
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= 31
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
  };
}
