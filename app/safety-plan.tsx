/** The member's safety plan. It is a root route like the Desk, which would otherwise push a second member stack. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MemberProvider } from '@/components/app/MemberProvider';
import { useRecords } from '@/components/hooks/use-member';
import { HelpButton } from '@/components/navigation/HelpButton';
import { TopBar } from '@/components/navigation/TopBar';
import { LockedEntriesNotice } from '@/components/recovery/LockedEntriesNotice';
import { CrisisLineFooter } from '@/components/safety-plan/CrisisLineFooter';
import { SafetyPlanSectionCard } from '@/components/safety-plan/SafetyPlanSectionCard';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { SAFETY_PLAN_STRINGS as STRINGS } from '@/constants/strings/safety-plan';
import { readSafetyPlan, SAFETY_PLAN_SECTIONS } from '@/lib/safety-plan/safety-plan';

function SafetyPlan(): ReactNode {
  const { items, hasLockedItems } = useRecords(({ safetyPlanItem }) => readSafetyPlan(safetyPlanItem));
  return (
    <Screen
      header={
        <TopBar title={STRINGS.title} trailing={<HelpButton onPress={() => router.dismissTo('/help')} />} />
      }
      footer={<CrisisLineFooter />}
    >
      <AppText color="onSurfaceVariant">{STRINGS.intro}</AppText>
      {hasLockedItems && <LockedEntriesNotice title={STRINGS.lockedTitle} />}
      {SAFETY_PLAN_SECTIONS.map((section) => (
        <SafetyPlanSectionCard
          key={section}
          section={section}
          items={items.filter(({ content }) => content.section === section)}
        />
      ))}
    </Screen>
  );
}

export default function SafetyPlanScreen(): ReactNode {
  return (
    <MemberProvider>
      <SafetyPlan />
    </MemberProvider>
  );
}
