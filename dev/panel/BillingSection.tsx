/** Chooses how the fake store answers, and ends the signed-in member's Premium. */

import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useDeviceState, useSessionState } from '@/components/hooks/use-app-stores';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { DemoControls } from '@/dev/demo-controls';
import type { PurchaseOutcome } from '@/dev/fakes/fake-billing';
import { isPremiumActive } from '@/lib/plan';
import type { Member } from '@/store/member';

const OUTCOME_OPTIONS: { value: PurchaseOutcome; label: string }[] = [
  { value: 'success', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'failure', label: 'Fail' },
  { value: 'unavailable', label: 'Unavailable' },
];

function LapseButton({ controls, member }: { controls: DemoControls; member: Member }): ReactNode {
  const profile = useStore(member.profile.state);
  const isPremium = useDeviceState(({ now }) => isPremiumActive(profile, now));
  const { premiumExpiresAt } = profile;
  if (!isPremium || premiumExpiresAt === null) return null;

  function lapsePremium(periodEndsAt: string): void {
    controls.services.billing.lapseEntitlement(periodEndsAt);
    member.device.refreshTime();
    member.billing.refreshEntitlement();
  }

  return (
    <Button
      label="Lapse Premium now"
      variant="tonal"
      isCompact
      onPress={() => lapsePremium(premiumExpiresAt)}
    />
  );
}

export function BillingSection({ controls }: { controls: DemoControls }): ReactNode {
  const session = useSessionState();
  const [outcome, setOutcome] = useState(controls.services.billing.purchaseOutcome);

  function selectOutcome(purchaseOutcome: PurchaseOutcome): void {
    controls.services.billing.setPurchaseOutcome(purchaseOutcome);
    setOutcome(purchaseOutcome);
  }

  return (
    <>
      <SectionHeader title="Purchases" />
      <ChipGroup role="radiogroup" aria-label="Purchases">
        {OUTCOME_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === outcome}
            onPress={() => selectOutcome(value)}
          />
        ))}
      </ChipGroup>
      {session.status === 'ready' && <LapseButton controls={controls} member={session.member} />}
    </>
  );
}
