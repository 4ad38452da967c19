/** Finds controls that are too small, and text or controls that do not fit. */
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/constants/tokens';

const LIMITS = {
  minTargetSize: MIN_TOUCH_TARGET,
  /** A longer word, such as an email address, may have to wrap. */
  maxUnbrokenWordLength: 13,
  /** Absorbs subpixel rounding. */
  tolerance: 1,
};

/** Runs in the page. */
function findLayoutProblems({ minTargetSize, maxUnbrokenWordLength, tolerance }: typeof LIMITS) {
  // A switch is the platform's own control, which the web draws smaller than a phone does.
  const CONTROL_SELECTOR =
    '[role=button], [role=link], [role=checkbox], [role=radio], [role=tab], input:not([role=switch]), textarea';
  const problems = new Set<string>();

  function listVisibleElements(selector) {
    return [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    );
  }

  function reportProblem(problem, element) {
    problems.add(`${problem}: "${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`);
  }

  /** True inside a horizontal scroll view or a swiped row. */
  function isHorizontallyMovable(element) {
    if (!element) return false;
    const { overflowX, overflowY, transform } = getComputedStyle(element);
    const isMovable = (overflowX === 'auto' && overflowY === 'hidden') || new DOMMatrix(transform).e !== 0;
    return isMovable || isHorizontallyMovable(element.parentElement);
  }

  function checkScreenBounds(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -tolerance || right > window.innerWidth + tolerance;
    if (isOutside && !isHorizontallyMovable(element)) reportProblem('outside the screen', element);
  }

  function checkTargetSize(control) {
    const { offsetWidth, offsetHeight } = control;
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
      reportProblem(`target of ${offsetWidth} x ${offsetHeight}`, control);
    }
  }

  function checkParentBounds(text) {
    const parent = text.parentElement;
    const overflow = Math.max(text.offsetWidth - parent.offsetWidth, text.offsetHeight - parent.offsetHeight);
    if (overflow > tolerance) reportProblem('larger than its parent', text);
  }

  function checkWordBreaks(text) {
    const textNodes = [...text.childNodes].filter((node) => node instanceof Text);
    for (const node of textNodes) {
      for (const { 0: word, index } of node.data.matchAll(/[^\s\-–/]+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        if (lineCount > 1 && word.length <= maxUnbrokenWordLength) {
          reportProblem(`line break inside "${word}"`, text);
        }
      }
    }
  }

  for (const control of listVisibleElements(CONTROL_SELECTOR)) {
    checkTargetSize(control);
    checkScreenBounds(control);
  }
  // An icon is text too, but its glyph is neither a letter nor a digit.
  const texts = listVisibleElements('[dir=auto]').filter((text) => /[\p{L}\d]/u.test(text.textContent));
  for (const text of texts) {
    checkScreenBounds(text);
    checkParentBounds(text);
    checkWordBreaks(text);
  }
  return [...problems];
}

export function listLayoutProblems(page: Page) {
  return page.evaluate(findLayoutProblems, LIMITS);
}
