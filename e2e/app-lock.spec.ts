import { expect } from '@playwright/test';

import { navigateTo, openAsMember, pressButton, test } from './support/app';
import { lockApp } from './support/app-lock';

// Under Jest a modal inherits its parent's hidden state. In the browser, as on a phone, it does not.
test('the app lock hides an open sheet, and hotlines stay reachable above it', async ({ page }) => {
  await openAsMember(page, { dayCount: 0 });
  await navigateTo(page, '/safety-plan');
  await pressButton(page, 'Add a warning sign');
  await page.getByRole('textbox').fill('I’m still awake at 3');

  await lockApp(page);

  await expect(page.getByRole('textbox')).toHaveCount(0);
  await page.getByRole('dialog').getByRole('button', { name: 'Help' }).click();
  await page.getByRole('button', { name: 'Call 988' }).click({ trial: true });
});
