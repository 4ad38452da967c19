import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHabit } from '@/test/builders';
import { renderApp, runAndSettle, waitForDuration } from '@/test/render-app';

async function openSafetyPlan(user) {
  await user.press(screen.getByRole('button', { name: 'Help' }));
  await user.press(screen.getByRole('button', { name: /^My safety plan/ }));
}

it('closes an open sheet when a link opens another screen', async () => {
  const { user } = await renderApp({ route: '/habits', records: [buildHabit({ name: 'Stretch' })] });
  await user.press(screen.getByRole('button', { name: 'More for Stretch' }));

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

    await user.press(screen.getByRole('button', { name: 'Back' }));
    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('is hidden by the app lock', async () => {
    const { user, phone } = await renderApp();
    await runAndSettle(() => phone.stores.session.state.getState().member.appLock.setLockEnabled(true));
    await openSafetyPlan(user);

    await runAndSettle(() => phone.setLifecycleState('background'));

    expect(screen.queryByText('My warning signs')).toBeNull();
    expect(screen.getByRole('button', { name: /^Unlock/ })).toBeOnTheScreen();
  });
});
