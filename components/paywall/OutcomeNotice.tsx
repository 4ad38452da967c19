/** Says how the latest purchase or restore ended. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsPremium, useMember } from '@/components/hooks/use-member';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { PAYWALL_STRINGS } from '@/constants/strings/paywall';
import type { BillingOutcome } from '@/store/billing-store';

const OUTCOME_APPEARANCES: Record<Exclude<BillingOutcome, 'deferred'>, Pick<NoticeProps, 'icon' | 'tone'>> = {
  purchaseSucceeded: { icon: 'sparkles', tone: 'success' },
  restoreSucceeded: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'arrow-undo-outline', tone: 'neutral' },
  nothingToRestore: { icon: 'receipt-outline', tone: 'neutral' },
  purchaseFailed: { icon: 'card-outline', tone: 'warning' },
  restoreFailed: { icon: 'cloud-offline-outline', tone: 'warning' },
  receiptRejected: { icon: 'receipt-outline', tone: 'warning' },
};

export function OutcomeNotice(): ReactNode {
  const outcome = useStore(useMember().billing.state, (state) => state.outcome);
  const isPremium = useIsPremium();
  // A deferred purchase has its own notice, which lasts until the receipt is delivered.
  if (outcome === null || outcome === 'deferred') return null;
  // The plan can change after the operation, which makes its outcome obsolete.
  const isSuccess = outcome === 'purchaseSucceeded' || outcome === 'restoreSucceeded';
  if (isSuccess !== isPremium) return null;
  return <Notice {...OUTCOME_APPEARANCES[outcome]} {...PAYWALL_STRINGS.outcomes[outcome]} />;
}
