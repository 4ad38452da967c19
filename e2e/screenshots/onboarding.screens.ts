import { openApp, pressButton, test } from '../support/app';
import { captureState } from '../support/capture';
import { enterBirthDate, enterCode, generateEmail, requestCode, signUp } from '../support/sign-in';

test('sign-up steps', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'onboarding/welcome');
  await pressButton(page, 'Get started');
  await captureState(page, 'onboarding/disclaimer');
  await pressButton(page, 'I understand');
  await captureState(page, 'onboarding/age');
  await enterBirthDate(page, '1994');
  await captureState(page, 'onboarding/email');
  await requestCode(page, 'sam@example');
  await captureState(page, 'onboarding/invalid-email');
});

test('code errors', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'I already have an account');
  await requestCode(page, generateEmail());
  await page.getByText('Check your email').waitFor();
  await captureState(page, 'onboarding/code');

  await page.route('**/auth/verify', () => undefined, { times: 1 });
  await enterCode(page, '481502');
  await page.getByText('We couldn’t reach Pebblestep').waitFor();
  await captureState(page, 'onboarding/timeout');

  await pressButton(page, 'Try again');
  await captureState(page, 'onboarding/wrong-code');
  for (let attempt = 0; attempt < 5; attempt += 1) await pressButton(page, 'Sign in');
  await page.getByText('Let’s take a short pause').waitFor();
  await captureState(page, 'onboarding/locked');
});

test('under 13', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Get started');
  await pressButton(page, 'I understand');
  await enterBirthDate(page, String(new Date().getFullYear() - 10));
  await captureState(page, 'onboarding/under-13');
});

test('reminder step', async ({ page }) => {
  await openApp(page);
  await signUp(page);
  await captureState(page, 'onboarding/reminders');
  await page.evaluate(() => (demo.services.notifier.promptResult = 'denied'));
  await page.getByRole('switch', { name: 'Morning reminder' }).click();
  await captureState(page, 'onboarding/permission-denied');
});
