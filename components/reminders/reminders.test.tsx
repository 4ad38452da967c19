import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { buildPreferenceDrafts } from '@/lib/preferences';
import { IS_REMINDER_SETUP_PENDING } from '@/store/session-store';
import { buildHabit } from '@/test/builders';
import { enableSwitch, renderApp, renderPhone, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

const medicine = buildHabit({ name: 'Medicine', reminderTime: '12:00', showsNameInReminder: true });
const timerNotification = {
  id: 'timer:1',
  channel: 'timer',
  title: 'Break',
  body: '',
  fireAt: 0,
  route: '/focus',
};

async function launchFromFirstReminder(records, action) {
  const phone = await createMemberPhone({ records });
  const { notifier } = phone.services;
  await notifier.requestPermission();
  await advanceTime();
  const [notification] = await notifier.listScheduledNotifications();
  jest.setSystemTime(notification.fireAt);
  notifier.simulateResponse({ action, notification });
  return renderPhone(phone);
}

describe('a notification response', () => {
  it('opens the check-in for its slot from a cold start', async () => {
    await launchFromFirstReminder(buildPreferenceDrafts({ eveningReminder: '21:00' }), 'open');

    expect(screen).toHavePathnameWithParams('/mood/log?date=2027-01-14&slot=evening');
  });

  it('checks the habit on Done from a cold start', async () => {
    await launchFromFirstReminder([medicine], 'done');

    expect(screen.getByRole('checkbox', { name: /^Medicine, .* at 12:00$/ })).toBeChecked();
  });

  it.each(['Add a habit', 'Help'])(
    'returns to the existing tabs from the screen behind "%s"',
    async (name) => {
      const { phone, user } = await renderApp({ route: '/habits' });
      await user.press(getButton(name));

      await runAndSettle(() =>
        phone.services.notifier.simulateResponse({ action: 'open', notification: timerNotification }),
      );

      expect(screen).toHavePathname('/focus');
      expect(router.canDismiss()).toBe(false);
    },
  );

  it('switches tabs for a timer notification', async () => {
    const { phone } = await renderApp();

    await runAndSettle(() =>
      phone.services.notifier.simulateResponse({ action: 'open', notification: timerNotification }),
    );

    expect(screen).toHavePathname('/focus');
  });
});

describe('when reminders cannot fire', () => {
  it('links to the phone’s settings after the prompt is declined in onboarding', async () => {
    const phone = await createMemberPhone();
    await phone.member.localSettings.setValue(IS_REMINDER_SETUP_PENDING, true);
    phone.services.notifier.promptResult = 'denied';
    const { user } = await renderPhone(phone);

    await enableSwitch('Morning reminder');
    await user.press(getButton('Open settings'));

    expect(phone.services.notifier.settingsOpenCount).toBe(1);
  });

  it('offers the prompt for reminders that arrived by sync', async () => {
    const { user, phone } = await renderApp({ route: '/habits', records: [medicine] });

    await user.press(getButton('Allow notifications'));
    await waitForDuration();

    expect(await phone.services.notifier.listScheduledNotifications()).toHaveLength(14);
  });

  it('offers a retry after the phone refuses to schedule', async () => {
    const { user, phone } = await renderApp({ route: '/habits', records: [medicine] });
    const { notifier } = phone.services;
    jest.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('Failed to schedule'));
    await runAndSettle(() => notifier.requestPermission(), 1000);

    await user.press(getButton('Try again'));

    expect(await notifier.listScheduledNotifications()).toHaveLength(14);
  });
});
