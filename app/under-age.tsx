/** The notice for a user under 13, who may read Learn but has no account. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HelpBar } from '@/components/navigation/HelpBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Screen } from '@/components/ui/Screen';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';

const STRINGS = ONBOARDING_STRINGS.underAge;

export default function UnderAgeScreen(): ReactNode {
  return (
    <Screen
      hasBackdrop
      header={<HelpBar />}
      footer={
        <Button label={STRINGS.openLearn} icon="book-outline" onPress={() => router.navigate('/learn')} />
      }
    >
      <IllustratedMessage title={STRINGS.title} message={STRINGS.message} />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {STRINGS.retryHint}
      </AppText>
    </Screen>
  );
}
