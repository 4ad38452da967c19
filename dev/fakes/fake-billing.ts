/** A store with two plans. The development server accepts its receipts. */

import { addMonths } from 'date-fns/addMonths';

import type { Billing, BillingPlan, Entitlement } from '@/lib/services/billing';
import type { Clock } from '@/lib/services/device';

const PLANS: BillingPlan[] = [
  { id: 'yearly', period: 'year', price: '$29.99' },
  { id: 'monthly', period: 'month', price: '$3.99' },
];

/** `unavailable` offers no plan, as the production build does. */
export type PurchaseOutcome = 'success' | 'cancel' | 'failure' | 'unavailable';

export class FakeBilling implements Billing {
  purchaseOutcome: PurchaseOutcome = 'success';
  private entitlement: Entitlement | null = null;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getPlans(): Promise<BillingPlan[]> {
    return this.purchaseOutcome === 'unavailable' ? [] : PLANS;
  }

  async purchase(planId: string): Promise<Entitlement | null> {
    if (this.purchaseOutcome === 'success') return this.grantEntitlement(planId);
    if (this.purchaseOutcome === 'cancel') return null;
    throw new Error(`The purchase of planId=${planId} was declined`);
  }

  async restore(): Promise<Entitlement | null> {
    return this.entitlement;
  }

  async currentEntitlement(): Promise<Entitlement | null> {
    return this.entitlement;
  }

  setPurchaseOutcome(purchaseOutcome: PurchaseOutcome): void {
    this.purchaseOutcome = purchaseOutcome;
  }

  /** Starts a new period now, as a purchase or a renewal does. */
  grantEntitlement(planId: string): Entitlement {
    const expiresAt = addMonths(this.clock.getTime(), planId === 'yearly' ? 12 : 1).toISOString();
    this.entitlement = { planId, expiresAt, receipt: `fake-receipt:${expiresAt}` };
    return this.entitlement;
  }

  /**
   * Ends now the period that was paid until `periodEndsAt`, as a refund does. The caller passes that time
   * because this fake forgets its entitlement on a reload.
   */
  lapseEntitlement(periodEndsAt: string): void {
    const revokedAt = this.clock.getTime().toISOString();
    this.entitlement = {
      planId: this.entitlement?.planId ?? 'yearly',
      expiresAt: revokedAt,
      receipt: `fake-receipt:${periodEndsAt}/${revokedAt}`,
    };
  }

  resetAccount(): void {
    this.entitlement = null;
  }
}
