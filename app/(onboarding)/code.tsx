/** The last sign-in step. The root layout leaves it once the session starts. */
import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { CodeForm } from '@/components/onboarding/CodeForm';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { Screen } from '@/components/ui/Screen';

export default function CodeScreen(): ReactNode {
  const { onboarding } = useAppStores();
  // Read once, because a finished sign-in clears the address while this screen is still mounted.
  const [hasEmail] = useState(() => onboarding.state.getState().email !== '');
  if (!hasEmail) return <Redirect href="/email" />;
  return (
    <Screen header={<OnboardingHeader step="code" />}>
      <CodeForm onVerified={(result) => result === 'consentRequired' && router.push('/disclaimer')} />
    </Screen>
  );
}
