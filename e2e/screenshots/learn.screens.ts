import { navigateTo, openApp, openAsMember, pressButton, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

test('Learn as a member', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await captureState(page, 'learn/today-suggestion', { extraHeight: 420 });
  await pressButton(page, 'All articles');
  await captureState(page, 'learn/list');
  await page.getByRole('checkbox', { name: 'Coping' }).click();
  await captureState(page, 'learn/category');
  await pressButton(page, /^When starting is the hardest part/);
  await captureState(page, 'learn/article');
  await page.getByRole('heading', { name: 'Read next' }).scrollIntoViewIfNeeded();
  await captureState(page, 'learn/article-end');
  await navigateTo(page, '/learn/worried-about-someone');
  await page.getByRole('button', { name: 'My safety plan' }).scrollIntoViewIfNeeded();
  await captureState(page, 'learn/crisis-card-for-member');
});

test('Learn while just browsing', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Just browsing/);
  await captureState(page, 'learn/just-browsing');
  const searchField = page.getByRole('textbox', { name: 'Search articles' });
  await searchField.fill('sleep');
  await captureState(page, 'learn/search');
  await searchField.fill('zeppelins '.repeat(10));
  await captureState(page, 'learn/no-search-result');
  await navigateTo(page, '/learn/when-things-feel-unsafe');
  await captureState(page, 'learn/article-with-crisis-card');
  await navigateTo(page, '/learn/unknown');
  await captureState(page, 'learn/unknown-article');
});
