import { expect } from '@playwright/test';

import { navigateTo, openAsMember, pressButton, pullServerRecords, test } from './support/app';
import { signUp } from './support/sign-in';

/** Signs in with three days of records, and waits until the server has them. */
async function openSyncedAccount(page) {
  await openAsMember(page, { dayCount: 3 });
  await page.evaluate(() => demo.getMember().sync.syncRecords());
  expect(await pullServerRecords(page)).not.toEqual([]);
  return page.evaluate(() => ({
    accessToken: demo.getMember().api.getAccessToken(),
    apiUrl: demo.services.transport.baseUrl,
    email: demo.getMember().profile.state.getState().email,
  }));
}

async function submitDeletion(page) {
  await navigateTo(page, '/settings');
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox', { name: /^Type DELETE/ }).fill('DELETE');
  await pressButton(page, 'Delete my account');
}

async function deleteAccount(page) {
  await submitDeletion(page);
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
}

/** Lists everything in localStorage and IndexedDB, where the preview also keeps its secrets. */
async function listStoredEntries(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return origins.flatMap(({ localStorage, indexedDB }) => [
    ...localStorage,
    ...indexedDB.flatMap(({ stores }) => stores.flatMap(({ records }) => records)),
  ]);
}

test.describe('acceptance check 12: account deletion', () => {
  test('signs out and empties the local store', async ({ page }) => {
    await openSyncedAccount(page);
    expect(await listStoredEntries(page)).not.toEqual([]);

    await deleteAccount(page);

    expect(await listStoredEntries(page)).toEqual([]);
  });

  test('makes the server answer 410 for that id', async ({ page }) => {
    const { accessToken, apiUrl } = await openSyncedAccount(page);

    await deleteAccount(page);

    const response = await page.request.get(`${apiUrl}/sync`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    expect(response.status()).toBe(410);
  });

  test('leaves no record for a new account with the same address', async ({ page }) => {
    const { email } = await openSyncedAccount(page);
    await deleteAccount(page);

    await signUp(page, email);

    expect(await pullServerRecords(page)).toEqual([]);
  });

  test('keeps the account when the server is unreachable', async ({ page }) => {
    await openSyncedAccount(page);
    await page.route('**/me', (route) => route.abort());

    await submitDeletion(page);

    await expect(page.getByText('We couldn’t reach Pebblestep')).toBeVisible();
    expect(await pullServerRecords(page)).not.toEqual([]);
  });
});
