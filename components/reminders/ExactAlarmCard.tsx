/** Links to Android's exact-alarm setting. The app cannot read that setting, so the link always shows. */
import type { ReactNode } from 'react';

import { useMember } from '@/components/hooks/use-member';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { REMINDER_STRINGS } from '@/constants/strings/reminders';

export function ExactAlarmCard(): ReactNode {
  const { reminders, services } = useMember();
  if (!services.notifier.openExactAlarmSettings) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="alarm-outline" tone="warning" />}
        title={REMINDER_STRINGS.exactAlarm.title}
        subtitle={REMINDER_STRINGS.exactAlarm.message}
        trailing={<Icon name="open-outline" color="outline" />}
        onPress={reminders.openExactAlarmSettings}
      />
    </ListCard>
  );
}
