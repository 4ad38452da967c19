import { shiftDate } from '@/lib/app-date';
import { buildHabit, buildHabitCheck, EVERY_DAY, TODAY } from '@/test/builders';
import { buildChecksEndingOn } from '@/test/habit-helpers';

import { navigateTo, openAsMember, pressButton, saveRecords, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

const LONGEST_NAME = 'Put tomorrow’s clothes out before my bed';

function buildChecks(habit, daysAgo, checkCount) {
  return buildChecksEndingOn(habit, shiftDate(TODAY, -daysAgo), checkCount);
}

test('first habits', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await navigateTo(page, '/habits');
  await captureState(page, 'habits/empty');
  await pressButton(page, 'Add Medicine');
  await page.getByRole('switch', { name: 'Midday' }).click();
  await captureState(page, 'habits/medicine');
  await page.evaluate(() => demo.services.notifier.setPermission('denied'));
  await pressButton(page, 'Add 2 habits');
  await captureState(page, 'habits/notifications-denied');
});

test('habit form', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await navigateTo(page, '/habit/edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Short walk');
  for (const name of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await captureState(page, 'habits/form');
  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONGEST_NAME}time`);
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Close');
  await navigateTo(page, '/habit/edit');
  await pressButton(page, 'Add habit');
  await captureState(page, 'habits/form-draft-with-errors');
});

test('habit list and month view', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME });
  await captureState(page, 'habits/today-chips', { extraHeight: 350 });
  await navigateTo(page, '/habits');
  await captureState(page, 'habits/list');
  await pressButton(page, 'More for Short walk');
  await captureState(page, 'habits/menu');
  await pressButton(page, 'Month and total');
  await page.getByText('Recent days').waitFor();
  await captureState(page, 'habits/month', { extraHeight: 250 });
  await pressButton(page, 'More for Short walk');
  await pressButton(page, 'Delete');
  await page.getByText('Delete this habit?').waitFor();
  await captureState(page, 'habits/delete-confirmation');
  await pressButton(page, 'Delete habit');
  await page.getByRole('button', { name: 'Add a habit' }).waitFor();
  await navigateTo(page, '/habit/unknown');
  await captureState(page, 'habits/not-found');
});

test('fresh start, rest day, not due and paused', async ({ page }) => {
  const resetHabit = buildHabit({ name: LONGEST_NAME, icon: 'bed', startDate: '2026-12-01' });
  const restingHabit = buildHabit({ name: 'Stretch', icon: 'barbell', startDate: '2026-12-02' });
  const notDueHabit = buildHabit({ name: 'Call Mum', icon: 'heart', weekdays: [0] });
  const pausedHabit = buildHabit({
    name: 'Piano',
    icon: 'musical-notes',
    archived: true,
    scheduleHistory: [
      { startDate: '2026-12-01', weekdays: EVERY_DAY },
      { startDate: shiftDate(TODAY, -2), weekdays: [] },
    ],
  });
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await saveRecords(page, [
    ...[resetHabit, ...buildChecks(resetHabit, 2, 5)],
    ...[restingHabit, ...buildChecks(restingHabit, 1, 4)],
    buildHabitCheck(restingHabit, TODAY, { done: false, checkedAt: null, isRestDay: true }),
    ...[notDueHabit, ...buildChecks(notDueHabit, 4, 1)],
    ...[pausedHabit, ...buildChecks(pausedHabit, 3, 6)],
  ]);
  await navigateTo(page, '/habits');
  await captureState(page, 'habits/fresh-start-rest-not-due-paused', { extraHeight: 300 });
  await navigateTo(page, `/habit/${resetHabit.id}`);
  await captureState(page, 'habits/month-longest-name');
});

test('a habit checked from its reminder', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await page.evaluate(() => demo.services.notifier.setPermission('granted'));
  await saveRecords(page, [buildHabit({ reminderTime: '12:30', showsNameInReminder: true })]);
  await page.evaluate(async () => {
    await demo.getMember().reminders.reconcileReminders();
    const [notification] = await demo.services.notifier.listScheduledNotifications();
    demo.services.notifier.simulateResponse({ action: 'done', notification });
  });
  await captureState(page, 'habits/done-from-reminder');
});
