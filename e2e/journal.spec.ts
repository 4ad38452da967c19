import { expect } from '@playwright/test';

import { openAsMember, pressButton, pullServerRecords, test, waitForEmptyOutbox } from './support/app';
import { getMessageInput, sendMessage } from './support/journal';

// The server keeps the real time. These zones show the same hour on consecutive dates.
const TIME_ZONE = 'Pacific/Honolulu';
const NEXT_DAY_TIME_ZONE = 'Pacific/Kiritimati';

// Chromium allows one time zone override, so Playwright must not set its own.
test.use({ timezoneId: '' });

async function openChat(page) {
  await openAsMember(page, { dayCount: 0 });
  await page.getByRole('tab', { name: 'Journal' }).click();
  await pressButton(page, 'I agree, let’s chat');
}

test('acceptance check 8: the input is disabled after 10 messages and enabled the next day', async ({
  page,
}) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: TIME_ZONE });
  await openChat(page);

  for (let count = 1; count <= 10; count += 1) await sendMessage(page, `Thought number ${count}`);

  await expect(getMessageInput(page)).not.toBeEditable();
  await expect(page.getByText('That’s today’s 10 free messages')).toBeVisible();

  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: NEXT_DAY_TIME_ZONE });
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    page.reload(),
  ]);
  await sendMessage(page, 'A new day');

  await expect(page.getByText('9 messages left today')).toBeVisible();
});

test('a saved chat and its summary reach the server only as ciphertext', async ({ page }) => {
  await openChat(page);
  await sendMessage(page, 'My homework about giraffes is late.');
  const [summaryResponse] = await Promise.all([
    page.waitForResponse('**/journal/summary'),
    pressButton(page, 'End and save'),
  ]);
  const summary = (await summaryResponse.json()).text;
  await page.getByText(summary).waitFor();
  await waitForEmptyOutbox(page);

  const records = (await pullServerRecords(page)).filter(({ type }) => type.startsWith('journal'));

  expect(records).toHaveLength(3);
  expect(JSON.stringify(records)).not.toContain('giraffes');
  expect(JSON.stringify(records)).not.toContain(summary);
});

test('the reply does not push the crisis card off a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openChat(page);

  await sendMessage(page, 'I don’t want to be here anymore.');

  await expect(page.getByText('You can talk to someone now')).toBeInViewport({ ratio: 1 });
});
