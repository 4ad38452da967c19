import { buildDoneTask, TODAY } from '@/test/builders';

import { openAsMember, pressButton, saveRecords, setOffline, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

test('an ordinary day', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME });
  await captureState(page, 'today/ordinary');
  await page.getByRole('radio', { name: 'Good' }).click();
  await captureState(page, 'today/slot-logged', { extraHeight: 600 });
});

test('the longest greeting and date', async ({ page }) => {
  await openAsMember(page, { now: '2027-09-29T13:00', dayCount: 0 });
  await captureState(page, 'today/afternoon');
});

test('a new member', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await captureState(page, 'today/empty', { extraHeight: 160 });
  await page.getByRole('radio', { name: 'Rough' }).click();
  await captureState(page, 'today/low-mood');
  await pressButton(page, 'Swap · 2 left');
  await pressButton(page, 'Swap · 1 left');
  await pressButton(page, /minute countdown$/);
  await captureState(page, 'today/no-swaps-left-and-countdown');
  await pressButton(page, 'Done');
  await captureState(page, 'today/step-done');
});

test('a full day', async ({ page }) => {
  await openAsMember(page, { now: `${TODAY}T19:00`, dayCount: 0 });
  await saveRecords(
    page,
    Array.from({ length: 13 }, () => buildDoneTask()),
  );
  await page.getByRole('radio', { name: 'Great' }).click();
  await pressButton(page, 'Done');
  await page.getByText(/^New badge/).waitFor({ state: 'hidden' });
  await captureState(page, 'today/15-wins-all-done');
});

test('after midnight and offline', async ({ page }) => {
  await openAsMember(page, { now: '2027-01-15T01:30' });
  await captureState(page, 'today/after-midnight');
  await setOffline(page, true);
  await captureState(page, 'today/offline');
});
