import { expect } from '@playwright/test';

import { NOW, TODAY } from '@/test/builders';

import { openAsMember, pressButton, pullServerRecords, test } from './support/app';

test.describe('acceptance check 1: mood save', () => {
  test.beforeEach(async ({ page }) => {
    await openAsMember(page, { now: NOW, dayCount: 0 });
    await page.getByRole('radio', { name: 'Low' }).click();
  });

  test('shows the morning check and 5 points on Today', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Morning check-in/ })).toBeVisible();
    await expect(page.getByRole('button', { name: '5 points', exact: true })).toBeVisible();
  });

  test('puts one point on the chart', async ({ page }) => {
    await pressButton(page, 'History');

    await expect(
      page.getByRole('img', { name: 'Mood chart. Today morning: Low', exact: true }),
    ).toBeVisible();
  });

  test('stores one entry on the server', async ({ page }) => {
    await expect
      .poll(async () => (await pullServerRecords(page)).filter(({ type }) => type === 'moodEntry'))
      .toMatchObject([{ date: TODAY, slot: 'morning' }]);
  });
});
