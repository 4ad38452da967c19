/** Shown for a link to a route that does not exist. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HelpBar } from '@/components/navigation/HelpBar';
import { useStartRoute } from '@/components/navigation/use-start-route';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Screen } from '@/components/ui/Screen';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

const STRINGS = RECOVERY_STRINGS.notFound;

export default function NotFoundScreen(): ReactNode {
  const startRoute = useStartRoute();
  return (
    <Screen
      hasBackdrop
      header={<HelpBar />}
      footer={<Button label={STRINGS.action} onPress={() => router.dismissTo(startRoute)} />}
    >
      <IllustratedMessage title={STRINGS.title} message={STRINGS.message} />
    </Screen>
  );
}
