import { expect } from '@playwright/test';

import { navigateTo, openAsMember, pickFile, pressButton, pullServerRecords, test } from './support/app';

test('the server accepts an imported record of every type', async ({ page }) => {
  await openAsMember(page, { dayCount: 0 });
  await navigateTo(page, '/export');

  await pickFile(page, /^Import from a file/, 'test/fixtures/export-v1.json');
  await pressButton(page, 'Import');

  await expect
    .poll(async () => new Set((await pullServerRecords(page)).map(({ type }) => type)).size)
    .toBe(11);
});
