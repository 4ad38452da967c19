import { screen, within } from '@testing-library/react-native';

import { renderApp, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

describe('acceptance check 6: free timer locked', () => {
  it('locks the lengths at 25 and 5 minutes', async () => {
    const { user } = await renderApp({ route: '/focus' });

    await user.press(getButton('Change timer lengths'));

    expect(screen.getByText('25 min')).toBeOnTheScreen();
    expect(screen.getByText('5 min')).toBeOnTheScreen();
    expect(screen.getAllByText('Locked')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Longer focus' })).not.toBeOnTheScreen();
  });

  it('links to the paywall', async () => {
    const { user } = await renderApp({ route: '/focus' });
    await user.press(getButton('Change timer lengths'));

    await user.press(getButton('Upgrade to Premium'));

    expect(screen).toHavePathname('/paywall');
  });
});

describe('acceptance check 7: premium timer', () => {
  async function startOneMinuteFocus() {
    const { user, phone } = await renderApp({ route: '/focus', plan: 'premium' });
    await user.press(getButton('Change timer lengths'));
    await user.press(within(screen.getByLabelText('Focus minutes')).getByRole('radio', { name: '1' }));
    await user.press(getButton('Done'));
    await waitForDuration();
    await user.press(getButton('Start'));
    return phone;
  }

  it('ends the focus phase after 60 seconds', async () => {
    await startOneMinuteFocus();

    await waitForDuration(59_000);
    expect(screen.getByText(/^Focus · ends at/)).toBeOnTheScreen();
    await waitForDuration(1000);
    expect(screen.getByText(/^Break · ends at/)).toBeOnTheScreen();
  });

  it('has a notification come due while the app is in the background', async () => {
    const phone = await startOneMinuteFocus();

    await runAndSettle(() => phone.setLifecycleState('background'), 60_000);

    const [notification] = await phone.services.notifier.listScheduledNotifications();
    expect(notification).toMatchObject({ title: 'Focus done', route: '/focus' });
    expect(notification.fireAt / 1000).toBeCloseTo(Date.now() / 1000, 0);
  });
});
