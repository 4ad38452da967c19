/** The disclaimer that the member accepted. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TopBar } from '@/components/navigation/TopBar';
import { Button } from '@/components/ui/Button';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { StatementList } from '@/components/ui/StatementList';
import { DISCLAIMER_STATEMENTS } from '@/constants/strings/onboarding';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';

const STRINGS = SETTINGS_STRINGS.disclaimer;

export default function DisclaimerReviewScreen(): ReactNode {
  return (
    <Screen
      header={<TopBar title={STRINGS.title} />}
      footer={
        <Button
          label={STRINGS.findHotline}
          variant="support"
          icon="help-buoy"
          onPress={() => router.navigate('/help')}
        />
      }
    >
      <PageIntro icon="heart-outline" title={STRINGS.introTitle}>
        {STRINGS.introMessage}
      </PageIntro>
      <StatementList statements={DISCLAIMER_STATEMENTS} />
    </Screen>
  );
}
