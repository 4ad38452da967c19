/** Writes the screenshots of one state, and checks the layout and accessibility of each. */
import { expect, type Page } from '@playwright/test';

import { COLOR_RULES, listSeriousViolations, WCAG_RULES } from './axe-checks';
import { emulateFontScale } from './font-scale';
import { listLayoutProblems } from './layout-checks';

/** The morning that the screenshots show. */
export const SCREENSHOT_TIME = '2027-01-14T09:41';

const ANIMATION_DURATION_MS = 450;
const LAYOUT_DURATION_MS = 150;
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const STANDARD_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 28 } };
const MAX_LARGE_TEXT_HEIGHT = 1400;
/** Three lines of body text at 200%. */
const MIN_SCROLL_VIEW_HEIGHT = 132;

/** The test continues in the last variant. */
const VARIANTS = [
  { name: 'small', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'large-text', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: 'dark', phone: STANDARD_PHONE, colorScheme: 'dark', fontScale: 1, axeRules: COLOR_RULES },
  { name: 'light', phone: STANDARD_PHONE, colorScheme: 'light', fontScale: 1, axeRules: WCAG_RULES },
];

/** Measures the topmost scroll view, such as that of an open sheet. */
function measureScrollView(page: Page) {
  return page.evaluate(() => {
    const { clientHeight, scrollHeight } =
      [...document.querySelectorAll('div')].findLast(
        (element) =>
          getComputedStyle(element).overflowY === 'auto' &&
          element.checkVisibility() &&
          !element.closest('[aria-hidden=true]'),
      ) ?? document.body;
    return { visibleHeight: clientHeight, overflowHeight: scrollHeight - clientHeight };
  });
}

/** Lengthens the viewport by the content that is scrolled out of it, and reports too little room for that. */
async function expandViewport(page: Page, maxHeight: number) {
  const { visibleHeight, overflowHeight } = await measureScrollView(page);
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + overflowHeight, maxHeight) });
  const isTooShort = overflowHeight > 0 && visibleHeight < MIN_SCROLL_VIEW_HEIGHT;
  return isTooShort ? [`header and footer leave ${visibleHeight} pt to scroll in`] : [];
}

/** Writes `screenshots/<stateName>.<variant>.png`. `extraHeight` shows more of a screen that scrolls. */
export async function captureState(page: Page, stateName: string, { extraHeight = 0 } = {}) {
  const devtools = await page.context().newCDPSession(page);
  const problems = [];
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const { name, phone, colorScheme, fontScale, axeRules } of VARIANTS) {
    const variantProblems = [];
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await page.setViewportSize({
      width: phone.width,
      height: phone.height + (fontScale === 1 ? extraHeight : 0),
    });
    await page.emulateMedia({ colorScheme });
    await emulateFontScale(page, fontScale);
    if (fontScale > 1) {
      // Some layouts depend on the window height, so the real height is checked too.
      variantProblems.push(...(await listLayoutProblems(page)));
      variantProblems.push(...(await expandViewport(page, MAX_LARGE_TEXT_HEIGHT + extraHeight * fontScale)));
      // A virtualised list renders more rows in the longer viewport.
      await emulateFontScale(page, fontScale);
    }
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({ path: `screenshots/${stateName}.${name}.png` });

    variantProblems.push(...(await listLayoutProblems(page)));
    if (axeRules) variantProblems.push(...(await listSeriousViolations(page, axeRules)));
    problems.push(...variantProblems.map((problem) => `${stateName}.${name}: ${problem}`));
  }
  expect.soft(problems).toEqual([]);
}
