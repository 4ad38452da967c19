import { listDatesEndingOn } from '@/lib/app-date';
import { buildMoodEntry, TODAY } from '@/test/builders';

import { navigateTo, openAsMember, pressButton, saveRecords, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

test('a first check-in', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await pressButton(page, 'History');
  await captureState(page, 'mood/history-empty');
  await pressButton(page, 'Check in');
  await captureState(page, 'mood/new');
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Slept through for once. Coffee on the balcony.');
  await pressButton(page, 'Save');
  await page.getByText(/^New badge/).waitFor();
  await page.getByText(/^New badge/).waitFor({ state: 'hidden' });
  await captureState(page, 'mood/history-one-point');
  await pressButton(page, /^Today · morning/);
  await captureState(page, 'mood/edit');
  await pressButton(page, 'Add feeling words');
  await page.getByRole('checkbox', { name: 'rested' }).click();
  await page.getByRole('checkbox', { name: 'Sleep' }).click();
  await page.getByRole('radio', { name: 'Good sleep' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('A long and winding thought. '.repeat(10));
  await captureState(page, 'mood/feelings-and-note-limit', { extraHeight: 320 });
  await pressButton(page, 'Today');
  await captureState(page, 'mood/day-picker');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await captureState(page, 'mood/back-fill');
});

test('a long history', async ({ page }) => {
  await openAsMember(page, { now: `${TODAY}T20:00`, dayCount: 300 });
  await navigateTo(page, '/mood/history');
  await captureState(page, 'mood/history-week');
  const entries = listDatesEndingOn(TODAY, 30).flatMap((date, index) => [
    buildMoodEntry({ date, slot: 'morning', score: Math.round(3 + Math.sin(index / 2)) }),
    buildMoodEntry({ date, slot: 'evening', score: Math.round(3.5 + 1.4 * Math.cos(index / 3)) }),
  ]);
  await saveRecords(page, entries);
  await page.getByRole('radio', { name: '30 days' }).click();
  await captureState(page, 'mood/history-60-points');
  await page.getByRole('radio', { name: 'Year' }).click();
  await pressButton(page, 'Previous year');
  await captureState(page, 'mood/history-year');
});
