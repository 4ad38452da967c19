import { buildPreferenceDrafts } from '@/lib/preferences';
import { buildHabit, buildTask } from '@/test/builders';

import { navigateTo, openAsMember, pressButton, saveRecords, setOffline, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

test('Settings and its pages', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await pressButton(page, 'Settings');
  await captureState(page, 'settings/recovery-key-not-saved', { extraHeight: 500 });
  await page.evaluate(() => {
    demo.services.notifier.promptResult = 'denied';
  });
  await page.getByRole('switch', { name: 'Morning reminder' }).click();
  await captureState(page, 'settings/notifications-denied');
  await navigateTo(page, '/settings/theme');
  await captureState(page, 'settings/themes-locked');
  await navigateTo(page, '/settings/privacy');
  await captureState(page, 'settings/privacy', { extraHeight: 900 });
  await navigateTo(page, '/settings/disclaimer');
  await captureState(page, 'settings/disclaimer');
});

test('changes that have not synced', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await pressButton(page, 'Settings');
  await setOffline(page, true);
  const invalidTask = buildTask({
    title: 'Reply to the school about it '.repeat(4).slice(0, 100),
    dueDate: '1899-01-01',
  });
  await saveRecords(page, [buildHabit(), invalidTask]);
  await captureState(page, 'settings/changes-pending');

  await page.route('**/sync', (route) =>
    route.fulfill({ status: 503, json: { code: 'database_unavailable' } }),
  );
  await setOffline(page, false);
  await page.getByText('We couldn’t sync just now').waitFor();
  await captureState(page, 'settings/sync-error');

  await page.unroute('**/sync');
  await page.evaluate(() => demo.getMember().sync.syncRecords());
  await page.getByText('Our server couldn’t take 1 change').waitFor();
  await captureState(page, 'settings/rejected-records');
  await pressButton(page, 'Sign out');
  await captureState(page, 'settings/sign-out-unsent-changes');
});

test('sign-out and account deletion', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0, plan: 'premium' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureState(page, 'settings/sign-out');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Delete account');
  await captureState(page, 'settings/type-delete');
  await page.getByRole('textbox', { name: /^Type DELETE/ }).fill('DELETE');
  await setOffline(page, true);
  await pressButton(page, 'Delete my account');
  await captureState(page, 'settings/deletion-failed', { extraHeight: 60 });
});

test('the Premium themes', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 5, plan: 'premium' });
  for (const theme of ['green', 'violet', 'rose', 'amber']) {
    await saveRecords(page, buildPreferenceDrafts({ theme }));
    await captureState(page, `settings/today-${theme}`);
  }
  await navigateTo(page, '/settings/theme');
  await page.getByRole('radio', { name: 'Moss' }).click();
  await captureState(page, 'settings/themes');
});
