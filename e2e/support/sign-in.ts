/** The sign-in steps, as a user takes them. */
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { pressButton } from './app';

export function generateEmail() {
  return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

export async function enterBirthDate(page: Page, year: string) {
  await page.getByRole('textbox', { name: 'Month' }).fill('4');
  await page.getByRole('textbox', { name: 'Year' }).fill(year);
  await pressButton(page, 'Continue');
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send my code');
}

export function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

export async function signInWithEmail(page: Page, email: string) {
  await requestCode(page, email);
  await page.getByText('Check your email').waitFor();
  const apiUrl = await page.evaluate(() => demo.services.transport.baseUrl);
  const response = await page.request.get(`${apiUrl}/dev/sign-in-code`, { params: { email } });
  await enterCode(page, (await response.json()).code);
}

/** Ends on the reminder step. */
export async function signUp(page: Page, email = generateEmail()) {
  await pressButton(page, 'Get started');
  await pressButton(page, 'I understand');
  await enterBirthDate(page, '1994');
  await signInWithEmail(page, email);
  await page.getByText('Want a gentle nudge?').waitFor();
}
