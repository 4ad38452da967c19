import { expect } from '@playwright/test';

import { buildHabit, NOW } from '@/test/builders';

import { openAsMember, pressButton, pullServerRecords, saveRecords, test } from './support/app';

test('acceptance check 10: a habit and Learn work offline, and the check reaches the server afterwards', async ({
  page,
  context,
}) => {
  const habit = buildHabit({ name: 'Short walk' });
  await openAsMember(page, { now: NOW, dayCount: 0 });
  await saveRecords(page, [habit]);
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Habits' }).click();
  const checkbox = page.getByRole('checkbox', { name: /^Short walk,/ });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await page.getByRole('tab', { name: 'Today' }).click();
  await pressButton(page, 'All articles');
  await pressButton(page, /^Getting assessed/);
  await expect(page.getByRole('heading', { name: 'One thing to try' })).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => pullServerRecords(page))
    .toContainEqual(expect.objectContaining({ type: 'habitCheck', habitId: habit.id, done: true }));
});
