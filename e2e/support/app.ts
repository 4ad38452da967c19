/** Opens the preview and drives it through the Demo controls, which `dev/index.ts` exposes as `demo`. */
import { test as baseTest, expect, type Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/tokens';
import type { SampleMemberOptions } from '@/dev/demo-controls';

/** Chromium logs every refused or non-2xx request, including those that a test provokes. */
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

/** A `test` that fails on any uncaught error or console warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem =
        ['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
      if (isProblem) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

interface LaunchOptions {
  /** The phone's local time. The server keeps the real time. */
  now?: string;
}

export async function openApp(page: Page, { now }: LaunchOptions = {}) {
  // Keeps Metro from reloading the page when a source file changes during a test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  await page.addInitScript((localTime) => {
    const clockOffsetMs = localTime ? new Date(localTime).getTime() - Date.now() : 0;
    const state = { clockOffsetMs, isPanelHidden: true };
    sessionStorage.demo ??= JSON.stringify({ version: 0, state });
  }, now);
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).waitFor();
}

export async function openAsMember(
  page: Page,
  { plan, dayCount, ...options }: LaunchOptions & SampleMemberOptions = {},
) {
  await openApp(page, options);
  await page.evaluate((memberOptions) => demo.signInAsSampleMember(memberOptions), { plan, dayCount });
  await page.getByRole('tab', { name: 'Today' }).waitFor();
}

export function navigateTo(page: Page, route: string) {
  return page.evaluate((href) => demo.router.navigate(href), route);
}

/** Saves drafts, such as those of `test/builders.ts`, as the signed-in member. */
export function saveRecords(page: Page, drafts: object[]) {
  return page.evaluate((records) => demo.getMember().saveRecords(() => records), drafts);
}

/** Returns the wire records that the real server holds for the signed-in member. */
export function pullServerRecords(page: Page) {
  return page.evaluate(async () => (await demo.getMember().api.pullRecords(null)).records);
}

/** Returns every value outside secure storage. */
export function readStoredValues(page: Page) {
  return page.evaluate(async () => {
    const values = [];
    for (const storage of [demo.services.recordStorage, demo.services.settingsStorage]) {
      for (const key of await storage.getAllKeys()) values.push({ key, value: await storage.getItem(key) });
    }
    return values;
  });
}

export function setOffline(page: Page, isOffline: boolean) {
  return page.evaluate((value) => demo.setOffline(value), isOffline);
}

export function waitForEmptyOutbox(page: Page) {
  return page.waitForFunction(() => demo.getMember().repository.pendingChangeCount.getState() === 0);
}

let lastPressTimeMs = 0;

/** Waits after the previous press, so that the app does not take the two for a double tap. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.waitForTimeout(Math.max(0, lastPressTimeMs + DOUBLE_TAP_INTERVAL_MS - Date.now()));
  await page.getByRole('button', { name, exact: true }).click();
  lastPressTimeMs = Date.now();
}

export async function pickFile(page: Page, buttonName: RegExp, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(file);
}
