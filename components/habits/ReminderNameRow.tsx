/** Chooses whether a reminder shows the habit's name. */
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { HABIT_STRINGS } from '@/constants/strings/habits';

interface ReminderNameRowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ReminderNameRow({ isOn, onChange }: ReminderNameRowProps): ReactNode {
  const { showName, showNameHint } = HABIT_STRINGS.form;
  return (
    <ListRow
      leading={<IconTile icon={isOn ? 'eye-outline' : 'eye-off-outline'} />}
      title={showName}
      subtitle={showNameHint}
      trailing={<Toggle label={showName} isOn={isOn} onChange={onChange} />}
    />
  );
}
