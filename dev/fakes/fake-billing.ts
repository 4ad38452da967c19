/** A store with two plans. The development server accepts its receipts. */

import type { Billing, BillingPlan, Entitlement } from '@/lib/services/billing';
import type { Clock } from '@/lib/services/device';
import { addMonths } from 'date-fns/addMonths';

const PLANS: BillingPlan[] = [
  { id: 'yearly', period: 'year', price: '$29.99' },
  { id: 'monthly', period: 'month', price: '$3.99' },
];

export type PurchaseOutcome = 'success' | 'cancel' | 'failure';

function createEntitlement(planId: string, expiry: Date): Entitlement {
  const expiresAt = expiry.toISOString();
  return { planId, expiresAt, receipt: `fake-receipt:${expiresAt}` };
}

export class FakeBilling implements Billing {
  purchaseOutcome: PurchaseOutcome = 'success';
  private entitlement: Entitlement | null = null;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getPlans(): Promise<BillingPlan[]> {
    return PLANS;
  }

  async purchase(planId: string): Promise<Entitlement | null> {
    if (this.purchaseOutcome === 'failure') throw new Error(`The purchase of planId=${planId} was declined`);
    return this.purchaseOutcome === 'cancel' ? null : this.grantEntitlement(planId);
  }

  async restore(): Promise<Entitlement | null> {
    return this.entitlement;
  }

  async currentEntitlement(): Promise<Entitlement | null> {
    return this.entitlement;
  }

  grantEntitlement(planId: string): Entitlement {
    this.entitlement = createEntitlement(
      planId,
      addMonths(this.clock.getTime(), planId === 'yearly' ? 12 : 1),
    );
    return this.entitlement;
  }

  resetAccount(): void {
    this.entitlement = null;
  }
}
