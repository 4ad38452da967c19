import { listDatesEndingOn } from '@/lib/app-date';
import { buildDayPlan, buildHabit, buildHabitCheck, buildMoodEntry, TODAY } from '@/test/builders';

import { navigateTo, openAsMember, pressButton, saveRecords, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

test('a new member', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await navigateTo(page, '/report');
  await captureState(page, 'report/new-member', { extraHeight: 850 });
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Good' }).click();
  await captureState(page, 'report/badge-celebration');
});

test('a free member', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME });
  await navigateTo(page, '/report');
  await captureState(page, 'report/free', { extraHeight: 1200 });
  await pressButton(page, /^7-day streak/);
  await captureState(page, 'report/badge-earned');
  await pressButton(page, 'Close');
  await pressButton(page, /^50 tasks/);
  await captureState(page, 'report/badge-locked');
});

test('Premium with much data', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, plan: 'premium' });
  await navigateTo(page, '/report');
  await pressButton(page, 'Previous month');
  await captureState(page, 'report/premium', { extraHeight: 1700 });
});

test('Premium with little data and the longest text', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, plan: 'premium', dayCount: 3 });
  await navigateTo(page, '/report');
  await captureState(page, 'report/premium-little-data', { extraHeight: 1450 });
  const habit = buildHabit({ name: 'Take the afternoon medicine with a snack', startDate: '2026-01-01' });
  await saveRecords(page, [
    habit,
    ...listDatesEndingOn(TODAY, 365).map((date) => buildHabitCheck(habit, date)),
    ...listDatesEndingOn('2027-01-08', 12).flatMap((date, index) => [
      buildDayPlan({ date, mode: index % 2 ? 'chores_childcare' : 'study' }),
      buildMoodEntry({ date, score: index % 2 ? 5 : 2 }),
    ]),
  ]);
  await captureState(page, 'report/long-text', { extraHeight: 2100 });
});

test('the appointment summary', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME });
  await navigateTo(page, '/appointment');
  await captureState(page, 'report/appointment', { extraHeight: 260 });
  const questionsField = page.getByRole('textbox', { name: 'Your questions' });
  await questionsField.fill('Could the dose be affecting my sleep?\n'.repeat(11));
  await captureState(page, 'report/appointment-too-many-questions', { extraHeight: 260 });
  await questionsField.fill('Could the dose be affecting my sleep?\nIs the afternoon dip normal?');
  await page.evaluate(() => {
    demo.services.pdfSharing.sharePdf = () => Promise.reject(new Error('No space left on device'));
  });
  await pressButton(page, 'Share PDF');
  await captureState(page, 'report/appointment-error');
});
