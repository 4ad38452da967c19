import { Buffer } from 'node:buffer';

import { expect } from '@playwright/test';

import {
  navigateTo,
  openApp,
  openAsMember,
  pressButton,
  pullServerRecords,
  readStoredValues,
  setOffline,
  test,
  waitForEmptyOutbox,
} from './support/app';
import { getRecoveryKey, signInOnNewPhone, submitRecoveryKey } from './support/recovery';
import { signUp } from './support/sign-in';

const NOTE = 'Coffee on the balcony';
const PLAINTEXT_PATTERN = new RegExp(`${NOTE}|"score`);

async function logMood(page) {
  await navigateTo(page, '/mood/log');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await page.getByRole('radio', { name: 'Good' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeHidden();
}

function decodeBase64(text) {
  return Buffer.from(text, 'base64').toString();
}

test('a mood logged offline survives a restart and reaches the server, readable nowhere', async ({
  page,
}) => {
  await openApp(page);
  await signUp(page);
  await pressButton(page, 'Go to Today');
  await pressButton(page, 'Done');
  await setOffline(page, true);
  await logMood(page);

  await page.reload();
  await page.waitForFunction(() => globalThis.demo?.stores.session.state.getState().status === 'ready');
  expect(
    await page.evaluate(() => demo.getMember().repository.pendingChangeCount.getState()),
  ).toBeGreaterThan(0);
  await setOffline(page, false);
  await waitForEmptyOutbox(page);

  const serverRecords = await pullServerRecords(page);
  const { ciphertext } = serverRecords.find(({ type }) => type === 'moodEntry');
  const storedValues = await readStoredValues(page);
  expect(serverRecords).toContainEqual(expect.objectContaining({ type: 'dayPlan', firstStepDone: true }));
  expect(storedValues).toContainEqual(
    expect.objectContaining({ key: expect.stringContaining('records/moodEntry') }),
  );
  for (const text of [
    JSON.stringify(serverRecords),
    decodeBase64(ciphertext.split('.')[2]),
    ...storedValues.flatMap(({ key, value }) => [key, value, decodeBase64(value)]),
  ]) {
    expect(text).not.toMatch(PLAINTEXT_PATTERN);
  }
});

test('a second phone with the recovery key receives a change as it happens', async ({ browser, page }) => {
  const firstPage = await browser.newPage();
  await openAsMember(firstPage, { dayCount: 0 });
  await signInOnNewPhone(page, firstPage);
  await submitRecoveryKey(page, (await getRecoveryKey(firstPage)).toLowerCase());
  await pressButton(page, 'History');

  await logMood(firstPage);

  await expect(page.getByRole('button', { name: NOTE })).toBeVisible();
  await firstPage.close();
});
