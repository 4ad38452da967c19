/** The Paywall, which is also the Plan screen of a Premium member. */
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsPremium, useLocalSetting, useMember } from '@/components/hooks/use-member';
import { useGoBack } from '@/components/navigation/use-go-back';
import { PaywallLayout } from '@/components/paywall/PaywallLayout';
import { PlanOffer } from '@/components/paywall/PlanOffer';
import { PlanPickerPlaceholder } from '@/components/paywall/PlanPicker';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { PAYWALL_STRINGS as STRINGS } from '@/constants/strings/paywall';
import { PENDING_RECEIPT } from '@/store/billing-store';

export default function PaywallScreen(): ReactNode {
  const { billing } = useMember();
  const { activeOperation, planListing } = useStore(billing.state);
  const [pendingReceipt] = useLocalSetting(PENDING_RECEIPT);
  const isPremium = useIsPremium();
  const goBack = useGoBack();

  useEffect(() => {
    void billing.loadPlans();
  }, [billing]);

  const doneButton = <Button label={COMMON_STRINGS.done} onPress={goBack} />;
  if (isPremium) return <PaywallLayout footer={doneButton} />;
  if (pendingReceipt !== null && activeOperation === null) {
    return (
      <PaywallLayout
        notice={<Notice icon="shield-checkmark-outline" tone="success" {...STRINGS.pending} />}
        footer={doneButton}
      />
    );
  }
  if (planListing.status === 'loading') {
    return (
      <PaywallLayout
        footer={<Button label={STRINGS.loadingPlans} isBusy onPress={billing.loadPlans} />}
        planPicker={<PlanPickerPlaceholder />}
      />
    );
  }
  if (planListing.status === 'error') {
    return (
      <PaywallLayout
        canRestore
        notice={<Notice icon="cloud-offline-outline" {...STRINGS.planError} />}
        footer={<Button label={COMMON_STRINGS.tryAgain} onPress={billing.loadPlans} />}
      />
    );
  }

  const [defaultPlan] = planListing.plans;
  if (defaultPlan) return <PlanOffer plans={planListing.plans} defaultPlan={defaultPlan} />;
  return (
    <PaywallLayout
      notice={<Notice icon="storefront-outline" tone="primary" {...STRINGS.unavailable} />}
      footer={doneButton}
    />
  );
}
