/** The disclaimer that every new member accepts. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { Button } from '@/components/ui/Button';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { StatementList } from '@/components/ui/StatementList';
import { DISCLAIMER_STATEMENTS, ONBOARDING_STRINGS } from '@/constants/strings/onboarding';

const STRINGS = ONBOARDING_STRINGS.disclaimer;

export default function DisclaimerScreen(): ReactNode {
  const { onboarding } = useAppStores();

  function acceptDisclaimer(): void {
    onboarding.acceptDisclaimer();
    router.push('/age');
  }

  return (
    <Screen
      header={<OnboardingHeader step="disclaimer" />}
      footer={<Button label={STRINGS.accept} onPress={acceptDisclaimer} />}
    >
      <PageIntro icon="heart-outline" title={STRINGS.title}>
        {STRINGS.message}
      </PageIntro>
      <StatementList statements={DISCLAIMER_STATEMENTS} />
    </Screen>
  );
}
