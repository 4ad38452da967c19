/** The form that adds or edits a habit. Unsaved changes are kept as a draft. */
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useMember } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { useGoBack } from '@/components/navigation/use-go-back';
import { NotificationPermissionNotice } from '@/components/reminders/NotificationPermissionNotice';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import {
  DEFAULT_HABIT_INPUT,
  getNameError,
  getWeekdaysError,
  type HabitInput,
} from '@/lib/habits/habit-input';
import type { Habit } from '@/lib/records/types';
import { getHabitDraftSetting, saveHabit } from '@/store/habit-actions';

import { IconPicker } from './IconPicker';
import { ReminderNameRow } from './ReminderNameRow';
import { WeekdayPicker } from './WeekdayPicker';

const STRINGS = HABIT_STRINGS.form;
const DEFAULT_REMINDER_TIME = '09:00';

export function HabitForm({ habit }: { habit?: Habit }): ReactNode {
  const member = useMember();
  const goBack = useGoBack();
  const nameInputRef = useRef<TextInput>(null);
  const draftSetting = getHabitDraftSetting(habit?.id);
  const [habitId] = useState(() => habit?.id ?? member.services.idGenerator.generateUuid());
  // A copy of the stored draft, so the fields keep their values while the saved form slides away.
  const [changes, setChanges] = useState(() => member.localSettings.getValue(draftSetting));
  const [isDraftRestored, setIsDraftRestored] = useState(Object.keys(changes).length > 0);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const input: HabitInput = { ...DEFAULT_HABIT_INPUT, ...habit, ...changes };
  const nameError = getNameError(input.name);
  const weekdaysError = getWeekdaysError(input.weekdays);

  function storeDraft(draft: Partial<HabitInput>): void {
    setChanges(draft);
    void member.localSettings.setValue(draftSetting, draft);
  }

  function updateFields(fields: Partial<HabitInput>): void {
    storeDraft({ ...changes, ...fields });
  }

  function discardDraft(): void {
    storeDraft({});
    setIsDraftRestored(false);
  }

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (nameError) return nameInputRef.current?.focus();
    Keyboard.dismiss();
    if (weekdaysError || !(await saveHabit(member, habitId, changes))) return;
    void member.localSettings.setValue(draftSetting, {});
    goBack();
  }

  return (
    <Screen
      header={<TopBar title={habit ? STRINGS.editTitle : STRINGS.newTitle} leading="close" />}
      footer={<Button label={habit ? COMMON_STRINGS.save : STRINGS.submitNew} onPress={submitForm} />}
    >
      {isDraftRestored && (
        <Notice
          icon="create-outline"
          tone="primary"
          title={STRINGS.draftRestored}
          action={{ label: STRINGS.discardDraft, onPress: discardDraft }}
        />
      )}
      <TextField
        ref={nameInputRef}
        label={STRINGS.name}
        placeholder={STRINGS.namePlaceholder}
        value={input.name}
        errorMessage={hasSubmitted || input.name.trim() ? nameError : null}
        autoFocus={!habit}
        returnKeyType="done"
        onChangeText={(name) => updateFields({ name })}
      />
      <IconPicker selectedIcon={input.icon} onChange={(icon) => updateFields({ icon })} />
      <WeekdayPicker
        weekdays={input.weekdays}
        errorMessage={weekdaysError}
        onChange={(weekdays) => updateFields({ weekdays })}
      />
      <ListCard>
        <ReminderRow
          label={STRINGS.reminder}
          icon="notifications-outline"
          tone="warning"
          time={input.reminderTime}
          defaultTime={habit?.reminderTime ?? DEFAULT_REMINDER_TIME}
          onChange={(reminderTime) => updateFields({ reminderTime })}
        />
        {input.reminderTime !== null && (
          <ReminderNameRow
            isOn={input.showsNameInReminder}
            onChange={(showsNameInReminder) => updateFields({ showsNameInReminder })}
          />
        )}
      </ListCard>
      {input.reminderTime !== null && <NotificationPermissionNotice />}
    </Screen>
  );
}
