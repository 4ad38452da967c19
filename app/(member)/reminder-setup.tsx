/** The optional last step of onboarding, for a new account only. */
import type { ReactNode } from 'react';

import { useLocalSetting } from '@/components/hooks/use-member';
import { HelpBar } from '@/components/navigation/HelpBar';
import { MoodReminderSettings } from '@/components/reminders/MoodReminderSettings';
import { NotificationPermissionNotice } from '@/components/reminders/NotificationPermissionNotice';
import { Button } from '@/components/ui/Button';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { IS_REMINDER_SETUP_PENDING } from '@/store/session-store';

const STRINGS = ONBOARDING_STRINGS.reminders;

export default function ReminderSetupScreen(): ReactNode {
  const [, setIsPending] = useLocalSetting(IS_REMINDER_SETUP_PENDING);
  return (
    <Screen
      header={<HelpBar />}
      footer={<Button label={STRINGS.finish} onPress={() => setIsPending(false)} />}
    >
      <PageIntro icon="notifications-outline" tone="warning" title={STRINGS.title}>
        {STRINGS.message}
      </PageIntro>
      <MoodReminderSettings />
      <NotificationPermissionNotice />
    </Screen>
  );
}
