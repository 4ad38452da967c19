/** What every state of the Paywall shares. */
import type { PropsWithChildren, ReactNode } from 'react';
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

interface PaywallLayoutProps extends PropsWithChildren {
  canRestore?: boolean;
  /** Replaces the notice of when Premium ends or ended. */
  notice?: ReactNode;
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

export function PaywallLayout({ canRestore, notice, footer, children }: PaywallLayoutProps): ReactNode {
  return (
    <Screen
      hasBackdrop
      header={<TopBar leading="close" trailing={canRestore && <RestoreLink />} />}
      footer={
        <>
          <OutcomeNotice />
          {footer}
        </>
      }
    >
      <PaywallHero />
      {notice ?? <ExpiryNotice />}
      <BenefitList />
      {children}
    </Screen>
  );
}
