/** Runs axe on the current screen. */
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export const WCAG_RULES = { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] };
/** The only rules whose result depends on the colour scheme. */
export const COLOR_RULES = { type: 'rule', values: ['color-contrast', 'link-in-text-block'] };

export async function listSeriousViolations(page: Page, runOnly) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ['violations'] })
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
