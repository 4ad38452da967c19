import { expect } from '@playwright/test';

import { DAY_MS } from '@/lib/durations';
import { buildDoneTask, buildTask } from '@/test/builders';

import { navigateTo, openAsMember, pressButton, saveRecords, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

const LONGEST_TITLE =
  'Write back to the school office about the trip, the packed lunch and the form that needs a signature';

async function swipeLeft(page, title, distance) {
  const { x, y, width, height } = await page.getByRole('button', { name: title, exact: true }).boundingBox();
  await page.mouse.move(x + width - 1, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - distance, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('a first task', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await captureState(page, 'tasks/today-empty', { extraHeight: 120 });
  await pressButton(page, 'Add a task');
  await page.keyboard.type('Reply to school');
  await captureState(page, 'tasks/today-adding', { extraHeight: 120 });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await captureState(page, 'tasks/empty');
  await page.getByRole('textbox', { name: 'Add a task' }).fill(`${LONGEST_TITLE} too`);
  await pressButton(page, 'Due date');
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await captureState(page, 'tasks/title-too-long');
  await pressButton(page, 'Pick a date');
  await captureState(page, 'tasks/date-picker');
  await pressButton(page, 'Done');
  await pressButton(page, 'More');
  await captureState(page, 'tasks/menu');
  await pressButton(page, /^Completed/);
  await page.getByText('Room for small wins').waitFor();
  await captureState(page, 'tasks/completed-empty');
  await navigateTo(page, '/task/unknown');
  await captureState(page, 'tasks/missing');
});

test('a full list', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME });
  await captureState(page, 'tasks/today-top-three', { extraHeight: 620 });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await captureState(page, 'tasks/list');
  await swipeLeft(page, 'Reply to school', 120);
  await captureState(page, 'tasks/swipe');
  await swipeLeft(page, 'Sort the post', 280);
  await expect(page.getByText('Task deleted')).toBeVisible();
  await pressButton(page, 'Undo');
  await page.getByRole('checkbox', { name: 'Sort the post' }).click();
  await page.getByRole('checkbox', { name: 'Sort the post' }).waitFor({ state: 'detached' });
  await captureState(page, 'tasks/undo');
  await pressButton(page, /^Book the dentist/);
  await page.evaluate(() => demo.stores.toasts.dismissToast());
  await captureState(page, 'tasks/edit');
  await pressButton(page, 'Edit Make the call');
  await captureState(page, 'tasks/edit-step');
  await navigateTo(page, '/task/completed');
  await captureState(page, 'tasks/completed');
});

test('waiting tasks and the longest text', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  const steps = [LONGEST_TITLE, 'Find a pen', 'Sign it', 'Take a photo', 'Send it'].map((title, index) => ({
    id: `step-${index}`,
    title,
    done: false,
  }));
  await saveRecords(page, [
    buildTask({ title: 'Return library books', dueDate: '2027-01-11' }),
    buildTask({ title: 'Book the dentist', dueDate: '2026-12-20' }),
    buildTask({ id: 'longest', title: LONGEST_TITLE, dueDate: '2027-01-13', steps }),
  ]);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await captureState(page, 'tasks/waiting-since');
  await navigateTo(page, '/task/longest');
  await captureState(page, 'tasks/edit-longest');
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Today' }).click();
  // Records carry the server's time, so the clock moves to ten days after both it and the screenshot time.
  await page.evaluate(
    (durationMs) => demo.moveClock(Math.max(0, Date.now() - demo.services.clock.getTime()) + durationMs),
    10 * DAY_MS,
  );
  await page.getByText('Good to see you').waitFor();
  await captureState(page, 'tasks/return-prompt');
  await pressButton(page, 'Pick one');
  await captureState(page, 'tasks/return-picker');
});

test('the menu of a completed task with the longest title', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await saveRecords(page, [buildDoneTask({ title: LONGEST_TITLE })]);
  await navigateTo(page, '/task/completed');
  await pressButton(page, /^Write back/);
  await captureState(page, 'tasks/completed-menu');
});
