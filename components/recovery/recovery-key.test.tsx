import { screen } from '@testing-library/react-native';

import { buildMoodEntry, buildTask } from '@/test/builders';
import otherAccount from '@/test/fixtures/ciphertext-v1.json';
import { renderApp, renderPhone, resumeAppAt, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';
import { addPhoneWithoutKey, getRecoveryKey, syncPhones } from '@/test/sync-helpers';
import { createMemberPhone, TestPhone } from '@/test/test-phone';

const ENTRY = buildMoodEntry({ note: 'Coffee on the balcony' });

const queryPrompt = () => screen.queryByRole('button', { name: 'Show my key' });

async function submitKey(user, input) {
  await user.paste(screen.getByLabelText('Recovery key'), input);
  await user.press(getButton('Unlock'));
}

describe('saving the key', () => {
  async function openKeyFromPrompt() {
    const app = await renderApp();
    await resumeAppAt(app.phone, '2027-01-15T09:00');
    await app.user.press(queryPrompt());
    return app;
  }

  it('is suggested from the second day', async () => {
    const { phone } = await renderApp({ now: '2027-01-14T09:00' });
    expect(queryPrompt()).not.toBeOnTheScreen();

    await resumeAppAt(phone, '2027-01-15T09:00');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('is suggested again a week after "Not now"', async () => {
    const { phone, user } = await renderApp();
    await resumeAppAt(phone, '2027-01-15T09:00');
    await user.press(getButton(/^Not now/));

    await resumeAppAt(phone, '2027-01-21T09:00');
    expect(queryPrompt()).not.toBeOnTheScreen();
    await resumeAppAt(phone, '2027-01-22T09:00');
    expect(queryPrompt()).toBeOnTheScreen();
  });

  it('passes the key to the share sheet', async () => {
    const { phone, user } = await openKeyFromPrompt();

    await user.press(getButton('Save it somewhere'));

    expect(phone.services.textSharing.shareText).toHaveBeenCalledWith(getRecoveryKey(phone));
  });

  it('is no longer suggested once the key was shared', async () => {
    const { user } = await openKeyFromPrompt();

    await user.press(getButton('Save it somewhere'));
    await user.press(getButton('Back'));

    expect(queryPrompt()).not.toBeOnTheScreen();
  });

  it('asks when the platform cannot confirm the share', async () => {
    const { phone, user } = await openKeyFromPrompt();
    phone.services.textSharing.shareText.mockResolvedValue(false);

    await user.press(getButton('Save it somewhere'));
    await user.press(getButton('Yes, it’s saved'));

    expect(screen.getByText('Saved. Future you says thanks.')).toBeOnTheScreen();
  });

  it('says so when sharing fails', async () => {
    const { phone, user } = await openKeyFromPrompt();
    phone.services.textSharing.shareText.mockRejectedValue(new Error('No activity found'));

    await user.press(getButton('Save it somewhere'));

    expect(screen.getByText(/You can also write the key down/)).toBeOnTheScreen();
  });

  it('copies the key to the clipboard', async () => {
    const { phone, user } = await openKeyFromPrompt();

    await user.press(getButton('Copy'));

    expect(phone.services.textSharing.copyText).toHaveBeenCalledWith(getRecoveryKey(phone));
  });

  it('counts a copy only once the user confirms it', async () => {
    const { user } = await openKeyFromPrompt();

    await user.press(getButton('Copy'));
    expect(screen.queryByText('Saved. Future you says thanks.')).not.toBeOnTheScreen();
    await user.press(getButton('I’ve saved it'));

    expect(screen.getByText('Saved. Future you says thanks.')).toBeOnTheScreen();
  });
});

describe('a new phone', () => {
  async function renderNewPhone(records = [ENTRY]) {
    const firstPhone = await createMemberPhone({ records });
    await syncPhones(firstPhone);
    const recoveryKey = getRecoveryKey(firstPhone);
    firstPhone.killApp();
    const app = await renderPhone(new TestPhone({ server: firstPhone.server }));
    await runAndSettle(() => app.phone.signIn());
    return { ...app, recoveryKey };
  }

  /** Loses the connection after the first of four pages. */
  async function renderInterruptedRestore() {
    const app = await renderNewPhone(Array.from({ length: 4 }, () => buildTask()));
    app.server.pageSize = 1;
    app.server.routeOverrides['GET /sync'] = jest
      .fn()
      .mockImplementationOnce(() => app.phone.setOnline(false));
    await submitKey(app.user, app.recoveryKey);
    return app;
  }

  it('takes the key in lower case with spaces', async () => {
    const { user, recoveryKey } = await renderNewPhone();

    await submitKey(user, recoveryKey.toLowerCase().replaceAll('-', ' '));
    await user.press(getButton('History'));

    expect(screen.getByText(/Coffee on the balcony/)).toBeOnTheScreen();
  });

  it.each([
    ['ABCD-EFGH', /has 54 letters and numbers/],
    [`Z${otherAccount.recoveryKey.slice(1)}`, /One of the characters looks different/],
    [otherAccount.recoveryKey, /belongs to a different account/],
  ])('explains the wrong key %s and keeps it in the field', async (input, message) => {
    const { user } = await renderNewPhone();

    await submitKey(user, input);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(input)).toBeOnTheScreen();
  });

  it('continues without the key and unlocks later', async () => {
    const { user, recoveryKey } = await renderNewPhone();
    await user.press(getButton('Continue without it'));
    await user.press(getButton('Continue'));
    await user.press(getButton('History'));

    await user.press(getButton('Enter recovery key'));
    await submitKey(user, recoveryKey);

    expect(screen.getByText(/Coffee on the balcony/)).toBeOnTheScreen();
  });

  it('can use another account instead of entering a key', async () => {
    const { user } = await renderNewPhone();

    await user.press(getButton('Use another account'));

    expect(getButton('I already have an account')).toBeOnTheScreen();
  });

  it('shows how much history has arrived', async () => {
    await renderInterruptedRestore();

    expect(screen.getByRole('progressbar', { name: 'Download progress' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('reports a connection lost during the download', async () => {
    await renderInterruptedRestore();

    expect(screen.getByText('We couldn’t reach Pebblestep')).toBeOnTheScreen();
  });

  it('finishes the download by itself on reconnection', async () => {
    const { phone } = await renderInterruptedRestore();

    await runAndSettle(() => phone.setOnline(true));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('can use another account during the download', async () => {
    const { user } = await renderInterruptedRestore();

    await user.press(getButton('Use another account'));

    expect(getButton('Sign in again')).toBeOnTheScreen();
  });

  it('offers a new sign-in when its sign-in expires during the download', async () => {
    const { phone, server, user } = await renderInterruptedRestore();
    server.revokeTokens();
    await runAndSettle(() => phone.setOnline(true));

    await user.press(getButton('Sign in'));
    await runAndSettle(() => phone.signIn());
    await waitForDuration();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

it('offers the first phone an unlock for entries under a second phone’s key', async () => {
  const firstPhone = await createMemberPhone();
  const secondPhone = await addPhoneWithoutKey(firstPhone);
  await secondPhone.member.saveRecords(() => [ENTRY]);
  await syncPhones(secondPhone, secondPhone, firstPhone);

  await renderPhone(firstPhone, '/recovery-key');

  expect(getButton('Enter recovery key')).toBeOnTheScreen();
});
