/** Emulates the phone's text size setting, which react-native-web does not implement. */
import type { Page } from '@playwright/test';

/** Runs in the page. Makes `useWindowDimensions` report `fontScale`, which is always 1 on the web. */
function overrideDimensions(fontScale: number) {
  if (window.emulatedFontScale === undefined) {
    // `__r` is Metro's module registry.
    const Dimensions = [...__r.getModules().values()].find(({ verboseName }) =>
      verboseName?.endsWith('react-native-web/dist/exports/Dimensions/index.js'),
    ).publicModule.exports.default;
    Dimensions.addEventListener('change', (dimensions) => {
      dimensions.window.fontScale = window.emulatedFontScale;
    });
  }
  window.emulatedFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Runs in the page. Scales each `Text` and `TextInput` on screen, up to its `maxFontSizeMultiplier`. */
function scaleTextElements(fontScale: number) {
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    // A nested `Text` inherits the limit, so the search ends at the closest `View`.
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.type === 'div' && !fiber.memoizedProps.dir) break;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  document.querySelector('#font-scale')?.remove();
  if (fontScale === 1) return;
  const elements = document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea');
  const rules = [...elements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = getMultiplier(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${multiplier}) !important;
      line-height: calc(${lineHeight} * ${multiplier}) !important;
    }`;
  });
  document.head.insertAdjacentHTML('beforeend', `<style id="font-scale">${rules.join('')}</style>`);
}

/** Applies to the text that is on screen now. A `fontScale` of 1 restores it. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.evaluate(overrideDimensions, fontScale);
  await page.evaluate(scaleTextElements, fontScale);
}
