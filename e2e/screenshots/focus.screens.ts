import { MINUTE_MS } from '@/lib/durations';
import { buildTask } from '@/test/builders';

import { navigateTo, openAsMember, pressButton, saveRecords, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

function advanceMinutes(page, minutes) {
  return page.evaluate((durationMs) => demo.moveClock(durationMs), minutes * MINUTE_MS);
}

test('one cycle', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME });
  await page.getByRole('tab', { name: 'Focus' }).click();
  await captureState(page, 'focus/idle');
  await pressButton(page, 'Choose a task');
  await captureState(page, 'focus/task-picker');
  await pressButton(page, 'Reply to school');
  await pressButton(page, 'Start');
  await advanceMinutes(page, 7.3);
  await captureState(page, 'focus/running');
  await pressButton(page, 'Pause');
  await page.getByRole('textbox', { name: 'Park a thought for later' }).fill('Buy stamps');
  await captureState(page, 'focus/paused');
  await pressButton(page, 'Add');
  await pressButton(page, 'Resume');
  await advanceMinutes(page, 19);
  await captureState(page, 'focus/break');
  await advanceMinutes(page, 5);
  await page.evaluate(() => demo.stores.toasts.dismissToast());
  await captureState(page, 'focus/finished');
  await pressButton(page, 'Start focus');
  await advanceMinutes(page, 12);
  await pressButton(page, 'Stop');
  await captureState(page, 'focus/stopped');
  await pressButton(page, 'Change timer lengths');
  await captureState(page, 'focus/settings-locked');
});

test('two minutes, then Premium lengths without notifications', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, plan: 'premium', dayCount: 0 });
  const title =
    'Write back to the school office about the trip, the packed lunch and the form that needs a signature';
  await saveRecords(page, [
    buildTask({ id: 'longest', title, steps: [{ id: 'step', title: 'Find a pen', done: false }] }),
  ]);
  await navigateTo(page, '/task/longest');
  await pressButton(page, 'Just two minutes');
  await advanceMinutes(page, 0.5);
  await captureState(page, 'focus/two-minutes');
  await advanceMinutes(page, 2);
  await captureState(page, 'focus/keep-going');
  await pressButton(page, 'Change timer lengths');
  await page.getByRole('radio', { name: '90' }).click();
  await captureState(page, 'focus/settings-premium');
  await pressButton(page, 'Done');
  await page.evaluate(() => demo.services.notifier.setPermission('denied'));
  await pressButton(page, 'Keep going');
  await captureState(page, 'focus/notifications-denied');
});
