/** The interface to the store's billing. */

export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, with its currency. */
  price: string;
}

export interface Entitlement {
  planId: string;
  /** What the server's `PurchaseVerifier` checks. */
  receipt: string;
  /** When access ends, in the format of `toISOString`. A refund moves it to the time of the refund. */
  expiresAt: string;
}

export interface Billing {
  /** Empty when purchases are unavailable. */
  getPlans(): Promise<BillingPlan[]>;
  /** Resolves to null when the user cancels, and rejects when the purchase fails. */
  purchase(planId: string): Promise<Entitlement | null>;
  restore(): Promise<Entitlement | null>;
  /** The latest entitlement, which may have expired. */
  currentEntitlement(): Promise<Entitlement | null>;
}
