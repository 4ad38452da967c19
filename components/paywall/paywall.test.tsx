import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/adapters/unavailable-billing';
import { renderApp, resumeAppAt, runAndSettle } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

function renderPaywall(options = {}) {
  return renderApp({ route: '/paywall', ...options });
}

function queryPurchaseButton() {
  return screen.queryByRole('button', { name: /^Continue with/ });
}

it('states the price and renewal terms of the selected plan', async () => {
  const { user } = await renderPaywall();

  await user.press(screen.getByRole('radio', { name: 'Monthly, $3.99 per month' }));

  expect(screen.getByText(/^Renews at \$3\.99 a month until you cancel/)).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  const { user } = await renderPaywall();
  await user.press(screen.getByRole('radio', { name: /^Monthly/ }));

  await user.press(getButton('Continue with Monthly'));

  expect(screen.getByText('Active until 14 Feb 2027')).toBeOnTheScreen();
});

it.each([
  ['cancel', 'Purchase cancelled'],
  ['failure', 'That purchase didn’t go through'],
])('explains a %s and offers the plans again', async (outcome, expectedTitle) => {
  const { user, phone } = await renderPaywall();
  phone.services.billing.setPurchaseOutcome(outcome);

  await user.press(queryPurchaseButton());

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeEnabled();
});

it('offers no second purchase while a receipt waits for the server', async () => {
  const { user, phone } = await renderPaywall();
  await runAndSettle(() => phone.setOnline(false));

  await user.press(queryPurchaseButton());

  expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeNull();
});

it('restores an earlier purchase', async () => {
  const { user, phone } = await renderPaywall();
  const expiresAt = '2027-06-01T12:00:00.000Z';
  phone.services.billing.restore = async () => ({
    planId: 'yearly',
    expiresAt,
    receipt: `fake-receipt:${expiresAt}`,
  });

  await user.press(getButton('Restore'));

  expect(screen.getByText('Your purchase is restored')).toBeOnTheScreen();
  expect(screen.getByText('Active until 1 Jun 2027')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  const { user } = await renderPaywall();

  await user.press(getButton('Restore'));

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

it('replaces the welcome with the plans once Premium has lapsed', async () => {
  const { user, phone } = await renderPaywall();
  await user.press(queryPurchaseButton());

  await resumeAppAt(phone, '2028-02-01T09:00');

  expect(screen.getByText('Premium ended on 14 Jan 2028')).toBeOnTheScreen();
  expect(screen.queryByText('Welcome to Premium')).toBeNull();
  expect(queryPurchaseButton()).toBeEnabled();
});

it('says that Premium is not on sale with the production billing', async () => {
  await renderPaywall({ services: { billing: unavailableBilling } });

  expect(screen.getByText('Premium isn’t on sale yet')).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeNull();
});

it('loads the prices again after the store did not answer', async () => {
  const getPlans = jest
    .fn(async () => [{ id: 'monthly', period: 'month', price: '€4' }])
    .mockRejectedValueOnce(new Error('Store unreachable'));
  const { user } = await renderPaywall({ services: { billing: { ...unavailableBilling, getPlans } } });

  await user.press(getButton('Try again'));

  expect(screen.getByRole('radio', { name: 'Monthly, €4 per month' })).toBeChecked();
});
