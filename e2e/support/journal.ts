/** Journal chat steps, as a user takes them. */
import type { Page } from '@playwright/test';

import { pressButton } from './app';

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

/** Returns once the server's reply is on screen. */
export async function sendMessage(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await Promise.all([page.waitForResponse('**/journal/reply'), pressButton(page, 'Send')]);
  await page.getByText('Writing a reply…').waitFor({ state: 'hidden' });
}
