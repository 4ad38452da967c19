/** What every state of the Paywall shares. */
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useMember } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';
import { PAYWALL_STRINGS } from '@/constants/strings/paywall';

import { BenefitList } from './BenefitList';
import { ExpiryNotice } from './ExpiryNotice';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallHero } from './PaywallHero';

/** In a shorter window the plans come before the benefits, so that every price shows without scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

interface PaywallLayoutProps {
  canRestore?: boolean;
  /** Replaces the notice of when Premium ends or ended. */
  notice?: ReactNode;
  planPicker?: ReactNode;
  footer: ReactNode;
}

function RestoreLink(): ReactNode {
  const { billing } = useMember();
  const isRestoring = useStore(billing.state, ({ activeOperation }) => activeOperation === 'restore');
  return (
    <TextLink
      label={isRestoring ? PAYWALL_STRINGS.restoring : PAYWALL_STRINGS.restore}
      color="onPrimaryContainer"
      onPress={billing.restorePurchase}
    />
  );
}

export function PaywallLayout({ canRestore, notice, planPicker, footer }: PaywallLayoutProps): ReactNode {
  const { billing, profile } = useMember();
  const outcome = useStore(billing.state, (state) => state.outcome);
  const hasExpiry = useStore(profile.state, ({ premiumExpiresAt }) => premiumExpiresAt !== null);
  const isShortWindow = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const isSpaceLimited = isShortWindow || hasExpiry || outcome !== null;
  return (
    <Screen
      // A new outcome resets the scroll position, so that its notice is in view.
      key={outcome}
      hasBackdrop
      header={<TopBar leading="close" trailing={canRestore && <RestoreLink />} />}
      footer={footer}
    >
      <PaywallHero hasIllustration={!planPicker || !isSpaceLimited} />
      <OutcomeNotice />
      {notice ?? <ExpiryNotice />}
      {isShortWindow && planPicker}
      <BenefitList />
      {!isShortWindow && planPicker}
    </Screen>
  );
}
