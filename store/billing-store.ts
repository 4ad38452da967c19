/** Buys and restores Premium, and delivers the store's receipts to the server, which decides the plan. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/api/api-error';
import { isPremiumActive } from '@/lib/plan';
import type { BillingPlan, Entitlement } from '@/lib/services/billing';
import { createRetryingScheduler } from '@/lib/sync/retrying-scheduler';

import type { Account } from './account';
import { type DeviceState, hasReconnected, hasResumed } from './device-store';
import type { LocalSetting } from './local-settings-store';

/** The receipt of a purchase that the server has not answered yet. */
export const PENDING_RECEIPT: LocalSetting<string | null> = { name: 'pendingReceipt', defaultValue: null };

type BillingOperation = 'purchase' | 'restore';

/** `deferred`: the store has charged, and the receipt waits in `PENDING_RECEIPT`. */
export type BillingOutcome =
  | `${BillingOperation}Succeeded`
  | `${BillingOperation}Failed`
  | 'cancelled'
  | 'nothingToRestore'
  | 'deferred'
  | 'receiptRejected';

type PlanListing = { status: 'loading' } | { status: 'error' } | { status: 'loaded'; plans: BillingPlan[] };

interface BillingState {
  planListing: PlanListing;
  activeOperation: BillingOperation | null;
  outcome: BillingOutcome | null;
}

export interface BillingStore {
  state: StoreApi<BillingState>;
  /** Also clears the outcome of the previous operation. */
  loadPlans(): Promise<void>;
  purchasePlan(planId: string): Promise<void>;
  restorePurchase(): Promise<void>;
  /** Reports a renewal or a lapse to the server, and retries until the server answers. */
  refreshEntitlement(): void;
}

export function createBillingStore(account: Account): BillingStore {
  const { api, device, localSettings, profile, services } = account;
  const { billing, clock } = services;
  const state = createStore<BillingState>(() => ({
    planListing: { status: 'loading' },
    activeOperation: null,
    outcome: null,
  }));
  const scheduler = createRetryingScheduler(syncEntitlement);

  /** Resolves to whether the server accepted `receipt`, and rejects if it gave no verdict. */
  async function sendReceipt(receipt: string): Promise<boolean> {
    try {
      await profile.updateProfile(() => api.updateEntitlement(receipt));
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_receipt', 'invalid_request', 'purchases_unavailable')) return false;
      throw error;
    }
  }

  async function sendPendingReceipt(receipt: string): Promise<boolean> {
    const isAccepted = await sendReceipt(receipt);
    // A newer purchase may have replaced it during the request.
    if (localSettings.getValue(PENDING_RECEIPT) === receipt)
      await localSettings.setValue(PENDING_RECEIPT, null);
    return isAccepted;
  }

  async function syncEntitlement(): Promise<void> {
    const pendingReceipt = localSettings.getValue(PENDING_RECEIPT);
    if (pendingReceipt && !(await sendPendingReceipt(pendingReceipt))) {
      state.setState({ outcome: 'receiptRejected' });
    }
    const entitlement = await billing.currentEntitlement();
    if (entitlement && entitlement.expiresAt !== profile.state.getState().premiumExpiresAt) {
      await sendReceipt(entitlement.receipt);
    }
  }

  async function deliverEntitlement(
    { receipt }: Entitlement,
    operation: BillingOperation,
  ): Promise<BillingOutcome> {
    await localSettings.setValue(PENDING_RECEIPT, receipt);
    try {
      return (await sendPendingReceipt(receipt)) ? `${operation}Succeeded` : 'receiptRejected';
    } catch {
      scheduler.requestRun();
      return 'deferred';
    }
  }

  async function runOperation(
    operation: BillingOperation,
    executeOperation: () => Promise<BillingOutcome>,
  ): Promise<void> {
    if (state.getState().activeOperation) return;
    state.setState({ activeOperation: operation, outcome: null });
    const outcome = await executeOperation().catch((): BillingOutcome => `${operation}Failed`);
    state.setState({ activeOperation: null, outcome });
  }

  function hasPremiumExpired(current: DeviceState, previous: DeviceState): boolean {
    const currentProfile = profile.state.getState();
    return isPremiumActive(currentProfile, previous.now) && !isPremiumActive(currentProfile, current.now);
  }

  const unsubscribeFromDevice = device.state.subscribe((current, previous) => {
    if (
      hasResumed(current, previous) ||
      hasReconnected(current, previous) ||
      hasPremiumExpired(current, previous)
    ) {
      scheduler.requestRun();
    }
  });
  account.addCleanup(unsubscribeFromDevice);
  account.addCleanup(scheduler.stop);
  scheduler.requestRun();

  return {
    state,
    refreshEntitlement: () => scheduler.requestRun(),

    async loadPlans() {
      state.setState({ planListing: { status: 'loading' }, outcome: null });
      try {
        state.setState({ planListing: { status: 'loaded', plans: await billing.getPlans() } });
      } catch {
        state.setState({ planListing: { status: 'error' } });
      }
    },

    purchasePlan: (planId) =>
      runOperation('purchase', async () => {
        const entitlement = await billing.purchase(planId);
        return entitlement ? deliverEntitlement(entitlement, 'purchase') : 'cancelled';
      }),

    restorePurchase: () =>
      runOperation('restore', async () => {
        const entitlement = await billing.restore();
        const isActive = entitlement && new Date(entitlement.expiresAt) > clock.getTime();
        return isActive ? deliverEntitlement(entitlement, 'restore') : 'nothingToRestore';
      }),
  };
}
