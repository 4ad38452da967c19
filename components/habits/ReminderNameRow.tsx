/** Chooses whether a reminder shows the habit's name. */
import type { ReactNode } from 'react';

import { ToggleRow } from '@/components/ui/ToggleRow';
import { HABIT_STRINGS } from '@/constants/strings/habits';

interface ReminderNameRowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ReminderNameRow({ isOn, onChange }: ReminderNameRowProps): ReactNode {
  const { showName, showNameHint } = HABIT_STRINGS.form;
  return (
    <ToggleRow
      icon={isOn ? 'eye-outline' : 'eye-off-outline'}
      title={showName}
      subtitle={showNameHint}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
