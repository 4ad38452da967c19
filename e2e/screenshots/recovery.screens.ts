import { DAY_MS } from '@/lib/durations';

import { navigateTo, openApp, openAsMember, pressButton, setOffline, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';
import { getRecoveryKey, signInOnNewPhone, submitRecoveryKey } from '../support/recovery';
import { enterBirthDate, generateEmail, signInWithEmail } from '../support/sign-in';

test('saving the key', async ({ page }) => {
  await openAsMember(page, { dayCount: 0 });
  await page.evaluate((durationMs) => demo.moveClock(durationMs), 2 * DAY_MS);
  await captureState(page, 'recovery/prompt', { extraHeight: 700 });
  await pressButton(page, 'Show my key');
  await captureState(page, 'recovery/save-key');
  await pressButton(page, 'Copy');
  await captureState(page, 'recovery/key-copied');
});

test('a new phone', async ({ browser, page }) => {
  const firstPage = await browser.newPage();
  await openAsMember(firstPage, { now: SCREENSHOT_TIME, dayCount: 10 });
  const recoveryKey = await getRecoveryKey(firstPage);
  await signInOnNewPhone(page, firstPage, { now: SCREENSHOT_TIME });
  await firstPage.close();
  await captureState(page, 'recovery/enter-key');
  await submitRecoveryKey(page, `U${recoveryKey.slice(1)}`);
  await captureState(page, 'recovery/wrong-key');
  await pressButton(page, 'Continue without it');
  await captureState(page, 'recovery/continue-without');

  // The first page claims that more follow, and the request for the second stays unanswered.
  const secondPageRoute = new Promise((resolve) => page.route('**/sync?since=*', resolve, { times: 1 }));
  await page.route(
    '**/sync',
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), hasMore: true, progress: 0.6 } });
    },
    { times: 1 },
  );
  await pressButton(page, 'Continue');
  const unansweredRoute = await secondPageRoute;
  await captureState(page, 'recovery/restore-progress');
  await setOffline(page, true);
  await unansweredRoute.abort();
  await captureState(page, 'recovery/restore-interrupted');
  await setOffline(page, false);

  await pressButton(page, 'History');
  await captureState(page, 'recovery/locked-entries');
  await pressButton(page, 'Enter recovery key');
  await captureState(page, 'recovery/unlock');
  await submitRecoveryKey(page, recoveryKey);
  await page.getByText('Enter your recovery key').waitFor({ state: 'hidden' });
  await navigateTo(page, '/recovery-key');
  await captureState(page, 'recovery/two-keys');
});

test('an expired sign-in', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await page.evaluate(() => demo.getMember().api.revokeTokens());
  await page.getByText('Please sign in again').waitFor();
  await captureState(page, 'recovery/sign-in-expired');
  await pressButton(page, 'Sign in');
  await captureState(page, 'recovery/sign-in-again');
});

test('entries from an earlier account', async ({ browser, page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  const { email } = await page.evaluate(() => demo.getMember().profile.state.getState());
  const otherPage = await browser.newPage();
  await signInOnNewPhone(otherPage, page);
  await page.evaluate(() => demo.stores.session.leaveAccount());
  await otherPage.evaluate(() => demo.stores.session.deleteAccount());
  await otherPage.close();
  await captureState(page, 'recovery/stored-entries');
  await pressButton(page, 'Sign in again');
  await signInWithEmail(page, email);
  await pressButton(page, 'I understand');
  await enterBirthDate(page, '1994');
  await pressButton(page, 'Go to Today');
  await captureState(page, 'recovery/previous-account');
  await pressButton(page, 'Choose what to do');
  await captureState(page, 'recovery/previous-account-choice');
});

test('unreadable storage', async ({ page }) => {
  await openAsMember(page, { dayCount: 10 });
  await page.evaluate(async () => {
    await demo.stores.session.closeAccount();
    const { recordStorage } = demo.services;
    const key = (await recordStorage.getAllKeys()).find((name) => name.includes('records/moodEntry'));
    await recordStorage.multiSet([[key, 'AAAA']]);
  });
  await page.reload();
  await page.getByText('We couldn’t open your entries').waitFor();
  await captureState(page, 'recovery/unreadable-storage');
  await pressButton(page, 'Try again');
  await captureState(page, 'recovery/unreadable-storage-retried');
});

test('a full disk', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    demo.services.recordStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));
  });
  await pressButton(page, 'Get started');
  await pressButton(page, 'I understand');
  await enterBirthDate(page, '1994');
  await signInWithEmail(page, generateEmail());
  await page.getByText('Your phone needs a little room').waitFor();
  await captureState(page, 'recovery/full-disk');
});

test('an unknown route', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/nowhere');
  await captureState(page, 'recovery/unknown-route');
});
