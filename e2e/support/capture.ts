/** Writes the screenshots of one state, and checks that state with axe. */
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The morning that the screenshots show. */
export const SCREENSHOT_TIME = '2027-01-14T09:41';

const ANIMATION_DURATION_MS = 450;
const THEME_CHANGE_DURATION_MS = 200;
const VARIANTS = [
  { name: 'small', width: 320, height: 568, colorScheme: 'light', insets: { top: 20, bottom: 0 } },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark', insets: { top: 47, bottom: 28 } },
  { name: 'light', width: 390, height: 844, colorScheme: 'light', insets: { top: 47, bottom: 28 } },
] as const;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return (
    violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      // This rule is about a desktop keyboard. A phone's screen reader scrolls any scroll view.
      .filter(({ id }) => id !== 'scrollable-region-focusable')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
      )
  );
}

/** Writes `screenshots/<stateName>.<variant>.png`. `extraHeight` shows more of a screen that scrolls. */
export async function captureState(page: Page, stateName: string, { extraHeight = 0 } = {}) {
  const devtools = await page.context().newCDPSession(page);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const { name, width, height, colorScheme, insets } of VARIANTS) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height: height + extraHeight });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${stateName}.${name}.png` });
  }
  expect.soft(await listSeriousViolations(page), `axe findings in ${stateName}`).toEqual([]);
}
