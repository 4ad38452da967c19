/** Switches the morning and evening reminders on and off, and sets their times. */
import type { ReactNode } from 'react';

import { usePreferences } from '@/components/hooks/use-member';
import { ListCard } from '@/components/ui/ListCard';
import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import { DEFAULT_REMINDER_TIMES } from '@/lib/preferences';

import { ReminderRow } from './ReminderRow';

const REMINDERS = [
  { name: 'morningReminder', icon: 'sunny-outline', tone: 'warning' },
  { name: 'eveningReminder', icon: 'moon-outline', tone: 'support' },
] as const;

export function MoodReminderSettings(): ReactNode {
  const [preferences, savePreferences] = usePreferences();
  return (
    <ListCard>
      {REMINDERS.map(({ name, icon, tone }) => (
        <ReminderRow
          key={name}
          label={REMINDER_STRINGS[name]}
          icon={icon}
          tone={tone}
          time={preferences[name]}
          defaultTime={DEFAULT_REMINDER_TIMES[name]}
          onChange={(time) => savePreferences({ [name]: time })}
        />
      ))}
    </ListCard>
  );
}
