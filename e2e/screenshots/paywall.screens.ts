import { navigateTo, openAsMember, pressButton, setOffline, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

test.beforeEach(({ page }) => openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 }));

function setPurchaseOutcome(page, outcome) {
  return page.evaluate((value) => demo.services.billing.setPurchaseOutcome(value), outcome);
}

test('a purchase that does not complete', async ({ page }) => {
  await navigateTo(page, '/paywall');
  await captureState(page, 'paywall/plans');
  await setPurchaseOutcome(page, 'cancel');
  await pressButton(page, 'Continue with Yearly');
  await captureState(page, 'paywall/cancelled');
  await setPurchaseOutcome(page, 'failure');
  await pressButton(page, 'Continue with Yearly');
  await captureState(page, 'paywall/failed');
  await pressButton(page, 'Restore');
  await captureState(page, 'paywall/nothing-to-restore');
  await page.evaluate(() => {
    demo.services.billing.purchase = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Continue with Yearly');
  await captureState(page, 'paywall/purchasing');
});

test('a purchase made offline, and its lapse', async ({ page }) => {
  await navigateTo(page, '/paywall');
  await setOffline(page, true);
  await pressButton(page, 'Continue with Yearly');
  await captureState(page, 'paywall/delivery-pending');
  await setOffline(page, false);
  await page.getByText('You have Premium').waitFor();
  await captureState(page, 'paywall/active');
  await page.evaluate(() => {
    const { billing, device, profile } = demo.getMember();
    demo.services.billing.lapseEntitlement(profile.state.getState().premiumExpiresAt);
    device.refreshTime();
    billing.refreshEntitlement();
  });
  await page.getByText('Premium ended on Jan 14, 2027').waitFor();
  await captureState(page, 'paywall/lapsed');
});

test('a restored purchase', async ({ page }) => {
  await navigateTo(page, '/paywall');
  await page.getByRole('radio', { name: /^Yearly/ }).waitFor();
  await page.evaluate(() => demo.services.billing.grantEntitlement('monthly'));
  await pressButton(page, 'Restore');
  await page.getByText('Your purchase is restored').waitFor();
  await captureState(page, 'paywall/restored');
});

test('no plans to show', async ({ page }) => {
  await setPurchaseOutcome(page, 'unavailable');
  await navigateTo(page, '/paywall');
  await captureState(page, 'paywall/unavailable');
  await pressButton(page, 'Close');
  await page.evaluate(() => {
    demo.services.billing.getPlans = () => Promise.reject(new Error('The store is unreachable'));
  });
  await navigateTo(page, '/paywall');
  await captureState(page, 'paywall/plans-error');
  await page.evaluate(() => {
    demo.services.billing.getPlans = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Try again');
  await captureState(page, 'paywall/loading');
});
