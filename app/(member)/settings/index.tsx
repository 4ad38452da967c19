/** Settings. */
import type { ReactNode } from 'react';

import { TopBar } from '@/components/navigation/TopBar';
import { ExactAlarmCard } from '@/components/reminders/ExactAlarmCard';
import { MoodReminderSettings } from '@/components/reminders/MoodReminderSettings';
import { NotificationPermissionNotice } from '@/components/reminders/NotificationPermissionNotice';
import { AccountCard } from '@/components/settings/AccountCard';
import { DataRows } from '@/components/settings/DataRows';
import { PersonalizationRows } from '@/components/settings/PersonalizationRows';
import { RejectedRecordsNotice } from '@/components/settings/RejectedRecordsNotice';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { SyncErrorNotice } from '@/components/settings/SyncErrorNotice';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SETTINGS_STRINGS as STRINGS } from '@/constants/strings/settings';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen header={<TopBar title={STRINGS.title} />}>
      <AccountCard />
      <SyncErrorNotice />
      <RejectedRecordsNotice />

      <SectionHeader title={STRINGS.sections.reminders} />
      <NotificationPermissionNotice />
      <MoodReminderSettings />
      <ExactAlarmCard />

      <SectionHeader title={STRINGS.sections.personal} />
      <PersonalizationRows />

      <SectionHeader title={STRINGS.sections.data} />
      <DataRows />

      <SectionHeader title={STRINGS.sections.about} />
      <ListCard>
        <SettingsRow icon="book-outline" tone="support" title={STRINGS.learn} href="/learn" />
        <SettingsRow
          icon="document-text-outline"
          tone="support"
          title={STRINGS.disclaimer.title}
          href="/settings/disclaimer"
        />
      </ListCard>

      <SectionHeader title={STRINGS.sections.account} />
      <ListCard>
        <SignOutRow />
        <SettingsRow
          icon="trash-outline"
          tone="neutral"
          title={STRINGS.deletion.title}
          titleColor="destructive"
          href="/settings/delete-account"
        />
      </ListCard>
    </Screen>
  );
}
