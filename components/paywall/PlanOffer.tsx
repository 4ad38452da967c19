/** The Paywall while there are plans to buy. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextLink } from '@/components/ui/TextLink';
import { PAYWALL_STRINGS as STRINGS } from '@/constants/strings/paywall';
import { SPACING } from '@/constants/tokens';
import type { BillingPlan } from '@/lib/services/billing';

import { PaywallLayout } from './PaywallLayout';
import { PlanPicker } from './PlanPicker';

interface PlanOfferProps {
  plans: readonly BillingPlan[];
  defaultPlan: BillingPlan;
}

export function PlanOffer({ plans, defaultPlan }: PlanOfferProps): ReactNode {
  const { billing } = useMember();
  const isPurchasing = useStore(billing.state, ({ activeOperation }) => activeOperation === 'purchase');
  const [{ id, period, price }, setSelectedPlan] = useState(defaultPlan);
  return (
    <PaywallLayout
      canRestore
      footer={
        <>
          <Button
            label={isPurchasing ? STRINGS.purchasing : STRINGS.formatPurchase(STRINGS.periodNames[period])}
            isBusy={isPurchasing}
            onPress={() => billing.purchasePlan(id)}
          />
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {STRINGS.formatRenewalTerms(price, period)}
          </AppText>
        </>
      }
      planPicker={
        <>
          <PlanPicker plans={plans} selectedPlanId={id} onSelect={setSelectedPlan} />
          <TextLink
            label={STRINGS.privacy}
            onPress={() => router.navigate('/settings/privacy')}
            style={styles.privacyLink}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ privacyLink: { marginVertical: -SPACING.md } });
