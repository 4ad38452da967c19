import { screen } from '@testing-library/react-native';

import { buildHabit, buildMoodEntry, buildTask } from '@/test/builders';
import { renderApp, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

async function openDeletionScreen() {
  const app = await renderApp({ route: '/settings', records: [buildMoodEntry(), buildHabit(), buildTask()] });
  await waitForDuration();
  await app.user.press(getButton('Delete account'));
  return app;
}

async function confirmDeletion(user, confirmationText = 'DELETE') {
  await user.paste(screen.getByLabelText(/^Type DELETE/), confirmationText);
  await user.press(getButton('Delete my account'));
  await waitForDuration();
}

describe('acceptance check 12: account deletion', () => {
  it('signs the user out', async () => {
    const { user } = await openDeletionScreen();

    await confirmDeletion(user);

    expect(getButton('Get started')).toBeOnTheScreen();
    expect(screen.getByText('Your account has been deleted. Take care.')).toBeOnTheScreen();
  });

  it('empties the local store, with the key and the tokens', async () => {
    const { user, phone } = await openDeletionScreen();

    await confirmDeletion(user);

    expect([...phone.getStoredValues().keys(), ...phone.services.secretStorage.values.keys()]).toEqual([]);
  });

  it('leaves no record on the server', async () => {
    const { user, server } = await openDeletionScreen();

    await confirmDeletion(user);

    expect(server.listRecords()).toEqual([]);
  });

  it('cancels scheduled notifications', async () => {
    const { user, phone } = await openDeletionScreen();
    await phone.services.notifier.scheduleNotification({ id: 'snooze:1', fireAt: Date.now() + 600_000 });

    await confirmDeletion(user);

    expect(await phone.services.notifier.listScheduledNotifications()).toEqual([]);
  });

  it('does nothing until DELETE is typed in full', async () => {
    const { user, server } = await openDeletionScreen();

    await confirmDeletion(user, 'DELET');

    expect(server.isAccountDeleted).toBe(false);
  });

  it('says so and erases nothing when the server is unreachable', async () => {
    const { user, phone } = await openDeletionScreen();
    await runAndSettle(() => phone.setOnline(false));
    const storedValues = phone.getStoredValues();

    await confirmDeletion(user);

    expect(screen.getByText('We couldn’t reach Pebblestep')).toBeOnTheScreen();
    expect(phone.getStoredValues()).toEqual(storedValues);
  });

  it('asks for a new sign-in when the sign-in has expired', async () => {
    const { user, server } = await openDeletionScreen();
    server.revokeTokens();

    await confirmDeletion(user);

    expect(screen.getByText('Please sign in first')).toBeOnTheScreen();
  });

  it('finishes on a second try when the first response was lost', async () => {
    const { user, phone, server } = await openDeletionScreen();
    server.routeOverrides['DELETE /me'] = ({ respondNormally }) => {
      respondNormally();
      throw new TypeError('Network request failed');
    };
    await confirmDeletion(user);
    server.routeOverrides = {};

    await user.press(getButton('Delete my account'));

    expect(phone.getStoredValues().size).toBe(0);
  });
});
