/** The screens before sign-in. */
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/components/navigation/use-stack-options';

export default function OnboardingLayout(): ReactNode {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
