import { MINUTE_MS } from '@/lib/durations';
import { isPremiumActive } from '@/lib/plan';
import { createErrorResponse } from '@/test/fakes/fake-server';
import { listRequests } from '@/test/phone-queries';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { PENDING_RECEIPT } from './billing-store';

const ENTITLEMENT_ROUTE = 'PUT /me/entitlement';

function isPremium(phone) {
  return isPremiumActive(phone.member.profile.state.getState(), new Date());
}

function getOutcome(phone) {
  return phone.member.billing.state.getState().outcome;
}

async function createSettledPhone(options) {
  const phone = await createMemberPhone(options);
  await advanceTime();
  return phone;
}

describe('a purchase', () => {
  it('turns Premium on once the server accepts the receipt', async () => {
    const phone = await createSettledPhone();

    await phone.member.billing.purchasePlan('monthly');

    expect(phone.server.profile.plan).toBe('premium');
    expect(isPremium(phone)).toBe(true);
  });

  it('charges once for a double tap', async () => {
    const phone = await createSettledPhone();
    const purchase = jest.spyOn(phone.services.billing, 'purchase');

    await Promise.all([
      phone.member.billing.purchasePlan('monthly'),
      phone.member.billing.purchasePlan('monthly'),
    ]);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('is delivered when the phone reconnects', async () => {
    const phone = await createSettledPhone();
    phone.setOnline(false);
    await phone.member.billing.purchasePlan('monthly');

    phone.setOnline(true);
    await advanceTime();

    expect(isPremium(phone)).toBe(true);
    expect(phone.member.localSettings.getValue(PENDING_RECEIPT)).toBeNull();
  });

  it('is retried while the server answers 503', async () => {
    const phone = await createSettledPhone();
    phone.server.routeOverrides[ENTITLEMENT_ROUTE] = () => createErrorResponse(503, 'database_unavailable');
    await phone.member.billing.purchasePlan('monthly');
    await advanceTime();

    phone.server.routeOverrides = {};
    await advanceTime(MINUTE_MS);

    expect(isPremium(phone)).toBe(true);
  });

  it('is delivered after a restart, even while the store is unreachable', async () => {
    const phone = await createSettledPhone();
    phone.setOnline(false);
    await phone.member.billing.purchasePlan('monthly');
    phone.killApp();
    jest
      .spyOn(phone.services.billing, 'currentEntitlement')
      .mockRejectedValue(new Error('Store unreachable'));

    phone.setOnline(true);
    await phone.launchApp();
    await advanceTime();

    expect(isPremium(phone)).toBe(true);
  });

  it('grants nothing and is not retried when the server rejects the receipt', async () => {
    const phone = await createSettledPhone();
    phone.server.routeOverrides[ENTITLEMENT_ROUTE] = () => createErrorResponse(422, 'invalid_receipt');

    await phone.member.billing.purchasePlan('monthly');
    await advanceTime(5 * MINUTE_MS);

    expect(isPremium(phone)).toBe(false);
    expect(listRequests(phone.server, ENTITLEMENT_ROUTE)).toHaveLength(1);
  });

  it('reports a receipt that the server rejects on a later delivery', async () => {
    const phone = await createSettledPhone();
    phone.server.routeOverrides[ENTITLEMENT_ROUTE] = () => createErrorResponse(422, 'invalid_receipt');
    phone.setOnline(false);
    await phone.member.billing.purchasePlan('monthly');

    phone.setOnline(true);
    await advanceTime();

    expect(getOutcome(phone)).toBe('receiptRejected');
  });
});

describe('a restore', () => {
  it('finds nothing in an expired subscription', async () => {
    const phone = await createSettledPhone({ plan: 'premium' });
    jest.setSystemTime(new Date('2027-03-01T09:00'));

    await phone.member.billing.restorePurchase();

    expect(getOutcome(phone)).toBe('nothingToRestore');
  });

  it('reports an unreachable store', async () => {
    const phone = await createSettledPhone();
    jest.spyOn(phone.services.billing, 'restore').mockRejectedValue(new Error('Store unreachable'));

    await phone.member.billing.restorePurchase();

    expect(getOutcome(phone)).toBe('restoreFailed');
  });
});

describe('the current entitlement', () => {
  it('is not sent while the server has the same expiry', async () => {
    const phone = await createSettledPhone({ plan: 'premium' });

    phone.resumeApp();
    await advanceTime();

    expect(listRequests(phone.server, ENTITLEMENT_ROUTE)).toHaveLength(0);
  });

  it('carries a renewal to the server on resume', async () => {
    const phone = await createSettledPhone({ plan: 'premium' });
    const { expiresAt } = phone.services.billing.grantEntitlement('yearly');

    phone.resumeApp();
    await advanceTime();

    expect(phone.server.profile.premiumExpiresAt).toBe(expiresAt);
  });

  it('carries a renewal to the server when the period ends with the app open', async () => {
    const phone = await createSettledPhone({ plan: 'premium' });
    jest.setSystemTime(new Date(phone.server.profile.premiumExpiresAt));
    phone.services.billing.grantEntitlement('monthly');

    await advanceTime(MINUTE_MS);

    expect(isPremium(phone)).toBe(true);
  });

  it('carries a lapse to the server on resume', async () => {
    const phone = await createSettledPhone({ plan: 'premium' });
    phone.services.billing.lapseEntitlement(phone.server.profile.premiumExpiresAt);

    phone.resumeApp();
    await advanceTime();

    expect(phone.server.profile.plan).toBe('free');
    expect(isPremium(phone)).toBe(false);
  });
});
