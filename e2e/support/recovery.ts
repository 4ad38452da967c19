/** Signs in on a second phone, and reads and submits the recovery key. */
import type { Page } from '@playwright/test';

import { formatRecoveryKeys } from '@/lib/keys/recovery-key';

import { openApp, pressButton } from './app';
import { signInWithEmail } from './sign-in';

export async function getRecoveryKey(page: Page) {
  const { id, bytes } = await page.evaluate(() => {
    const key = demo.getMember().keyring.getPrimaryKey();
    return { id: key.id, bytes: [...key.bytes] };
  });
  return formatRecoveryKeys([{ id, bytes: Uint8Array.from(bytes) }]);
}

/** Ends on the screen that asks for the recovery key. */
export async function signInOnNewPhone(page: Page, firstPage: Page, launchOptions = {}) {
  await firstPage.evaluate(() => demo.getMember().sync.syncRecords());
  const email = await firstPage.evaluate(() => demo.getMember().profile.state.getState().email);
  await openApp(page, launchOptions);
  await pressButton(page, 'I already have an account');
  await signInWithEmail(page, email);
  await page.getByText('Enter your recovery key').waitFor();
}

export async function submitRecoveryKey(page: Page, recoveryKey: string) {
  await page.getByRole('textbox', { name: 'Recovery key' }).fill(recoveryKey);
  await pressButton(page, 'Unlock');
}
