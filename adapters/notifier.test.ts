import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { HOUR_MS } from '@/lib/durations';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const isAndroid = Platform.OS === 'android';
const notification = {
  id: 'reminder:habit:1:2027-01-14',
  channel: 'reminders',
  title: 'Medicine',
  body: 'Now is a good moment.',
  fireAt: Date.now() + HOUR_MS,
  route: '/habits',
  category: 'doneOrSnooze',
};
const request = { identifier: notification.id, content: { data: { notification } } };

function buildResponse(actionIdentifier = DEFAULT_ACTION_IDENTIFIER, date = 1) {
  return { actionIdentifier, notification: { date, request } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function subscribeListener() {
  const listener = jest.fn();
  createNotifier().subscribeToResponses(listener);
  return listener;
}

function getCallOrder(mockFunction) {
  return mockFunction.mock.invocationCallOrder[0];
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads %j as %s', async (status, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(status);

    expect(await createNotifier().getPermission()).toBe(expectedPermission);
  });

  it('tells subscribers the result of a request', async () => {
    const notifier = createNotifier();
    const listener = jest.fn();
    notifier.subscribeToPermission(listener);

    await notifier.requestPermission();

    expect(listener).toHaveBeenCalledWith('granted');
  });

  it('creates both channels before the prompt, on Android only', async () => {
    let channelIds;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
      return { status: 'granted' };
    });

    await createNotifier().requestPermission();

    expect(channelIds).toEqual(isAndroid ? ['reminders', 'timer'] : []);
  });
});

describe('scheduling', () => {
  it('passes the id, sound, category, channel and date', async () => {
    await createNotifier().scheduleNotification(notification);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: notification.id,
      content: {
        title: 'Medicine',
        body: 'Now is a good moment.',
        sound: true,
        categoryIdentifier: 'doneOrSnooze',
        data: { notification },
      },
      trigger: { type: 'date', date: notification.fireAt, channelId: 'reminders' },
    });
  });

  it('moves a time that has just passed into the future', async () => {
    const fireAt = Date.now();

    await createNotifier().scheduleNotification({ ...notification, fireAt });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBeGreaterThan(
      fireAt + 1000,
    );
  });

  it('registers actions that open the app', async () => {
    await createNotifier().scheduleNotification(notification);

    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('doneOrSnooze', [
      { identifier: 'done', buttonTitle: 'Done', options },
      { identifier: 'snooze', buttonTitle: 'In 10 minutes', options },
    ]);
  });

  it('shows a notification that fires while the app is open', async () => {
    createNotifier();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  it('lists only its own notifications', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      request,
      { identifier: 'other', content: {} },
    ]);

    expect(await createNotifier().listScheduledNotifications()).toEqual([notification]);
  });

  it('cancels only after an earlier scheduling has finished', async () => {
    const notifier = createNotifier();

    await Promise.all([notifier.scheduleNotification(notification), notifier.cancelAllNotifications()]);

    expect(getCallOrder(Notifications.cancelAllScheduledNotificationsAsync)).toBeGreaterThan(
      getCallOrder(Notifications.scheduleNotificationAsync),
    );
  });

  it('dismisses the delivered notifications when all are cancelled', async () => {
    await createNotifier().cancelAllNotifications();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('responses', () => {
  it.each([
    [DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['done', 'done'],
    ['snooze', 'snooze'],
  ])('delivers %s as %s', (actionIdentifier, action) => {
    const listener = subscribeListener();

    emitResponse(buildResponse(actionIdentifier));

    expect(listener).toHaveBeenCalledWith({ action, notification });
  });

  it('delivers and clears the response that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse());

    const listener = subscribeListener();

    expect(listener).toHaveBeenCalledWith({ action: 'open', notification });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores the launch response when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse());
    const listener = subscribeListener();

    emitResponse(buildResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers a response to a later notification with the same id', () => {
    const listener = subscribeListener();

    emitResponse(buildResponse('snooze', 1));
    emitResponse(buildResponse('snooze', 2));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('dismisses the notification whose action was pressed', () => {
    subscribeListener();

    emitResponse(buildResponse('done'));

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(notification.id);
  });
});

describe('the exact-alarm setting', () => {
  it('opens on Android 12, and does not exist on iOS', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    await createNotifier().openExactAlarmSettings?.();

    expect(Linking.sendIntent.mock.calls).toEqual(
      isAndroid ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
    );
  });

  it('does not exist before Android 12', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(createNotifier().openExactAlarmSettings).toBeNull();
  });
});
