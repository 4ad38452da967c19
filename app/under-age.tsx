/** The notice for a user under 13, who may read Learn but has no account. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HelplineCard } from '@/components/help/HelplineCard';
import { HelpBar } from '@/components/navigation/HelpBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Pebble } from '@/components/ui/Pebble';
import { Screen } from '@/components/ui/Screen';
import { HELP_STRINGS } from '@/constants/strings/help';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { findChildHelpline } from '@/lib/help/hotlines';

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
      <IllustratedMessage
        title={STRINGS.title}
        message={STRINGS.message}
        illustration={<Pebble gradient="mood5" face="calm" width={84} />}
      />
      <HelplineCard
        title={HELP_STRINGS.childHelpline.title}
        unlistedMessage={HELP_STRINGS.childHelpline.unlisted}
        findHotline={findChildHelpline}
      />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {STRINGS.retryHint}
      </AppText>
    </Screen>
  );
}
