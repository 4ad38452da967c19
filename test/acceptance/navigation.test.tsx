import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHabit } from '@/test/builders';
import { renderApp, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

async function openSafetyPlan(user) {
  await user.press(getButton('Help'));
  await user.press(getButton(/^My safety plan/));
}

it('closes an open sheet when a link opens another screen', async () => {
  const { user } = await renderApp({ route: '/habits', records: [buildHabit({ name: 'Stretch' })] });
  await user.press(getButton('More for Stretch'));

  await runAndSettle(() => router.navigate('/focus'));
  await waitForDuration();

  expect(screen.queryByText('Month and total', { includeHiddenElements: true })).toBeNull();
});

describe('the safety plan, opened from the Desk', () => {
  it('adds no second notification listener', async () => {
    const { user, phone } = await renderApp();
    const subscribeToResponses = jest.spyOn(phone.services.notifier, 'subscribeToResponses');

    await openSafetyPlan(user);

    expect(subscribeToResponses).not.toHaveBeenCalled();
  });

  it('stays two steps from Today after a second visit', async () => {
    const { user } = await renderApp();
    await openSafetyPlan(user);
    await openSafetyPlan(user);

    await user.press(getButton('Back'));
    await user.press(getButton('Back'));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('is hidden by the app lock', async () => {
    const { user, phone } = await renderApp();
    await runAndSettle(() => phone.member.appLock.setLockEnabled(true));
    await openSafetyPlan(user);

    await runAndSettle(() => phone.setLifecycleState('background'));

    expect(screen.queryByText('My warning signs')).toBeNull();
    expect(getButton(/^Unlock/)).toBeOnTheScreen();
  });
});
