/** The `Billing` of a build with no store integration: it offers no plan. */
import type { Billing } from '@/lib/services/billing';

export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: (planId) => Promise.reject(new Error(`Cannot purchase planId=${planId} without store billing`)),
  restore: async () => null,
  currentEntitlement: async () => null,
};
