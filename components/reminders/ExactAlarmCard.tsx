/** Links to Android's exact-alarm setting. The app cannot read that setting, so the link always shows. */
import type { ReactNode } from 'react';

import { useServices } from '@/components/hooks/use-app-stores';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { REMINDER_STRINGS } from '@/constants/strings/reminders';

export function ExactAlarmCard(): ReactNode {
  const { openExactAlarmSettings } = useServices().notifier;
  if (!openExactAlarmSettings) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="alarm-outline" tone="warning" />}
        title={REMINDER_STRINGS.exactAlarm.title}
        subtitle={REMINDER_STRINGS.exactAlarm.message}
        trailing={<Icon name="open-outline" color="outline" />}
        onPress={openExactAlarmSettings}
      />
    </ListCard>
  );
}
