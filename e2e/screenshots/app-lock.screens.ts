import { navigateTo, openAsMember, pressButton, test } from '../support/app';
import { lockApp } from '../support/app-lock';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

test('the lock screen', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await lockApp(page);
  await captureState(page, 'app-lock/locked');
  await pressButton(page, 'Help');
  await captureState(page, 'app-lock/hotlines');
});

test('a phone without a passcode', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await page.evaluate(() => {
    demo.services.deviceLock.isEnrolled = false;
  });
  await navigateTo(page, '/settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await captureState(page, 'app-lock/no-passcode');
});
