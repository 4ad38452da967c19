/** The field at the bottom of Tasks. The keyboard stays open, so several tasks can be added in a row. */
import { type ReactNode, useState } from 'react';

import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { RoundButton } from '@/components/ui/RoundButton';
import { TextField } from '@/components/ui/TextField';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { createTask } from '@/store/task-actions';
import { getNewTaskDraftSetting, NEW_TASK_DUE_DATE } from '@/store/task-drafts';

import { DueDatePicker } from './DueDatePicker';
import { useTitleDraft } from './use-title-draft';

export function NewTaskForm(): ReactNode {
  const member = useMember();
  const [dueDate, setDueDate] = useLocalSetting(NEW_TASK_DUE_DATE);
  const [isDateRequested, setIsDateRequested] = useState(false);
  const isDateShown = isDateRequested || dueDate !== null;

  function clearDate(): void {
    setDueDate(null);
    setIsDateRequested(false);
  }

  const { fieldProps, submitTitle } = useTitleDraft(getNewTaskDraftSetting('tasks'), async (title) => {
    if (!(await createTask(member, title, dueDate))) return false;
    member.toasts.showToast({ message: TASK_STRINGS.added });
    clearDate();
    return true;
  });

  const buttons = (
    <>
      <RoundButton
        icon={isDateShown ? 'calendar' : 'calendar-outline'}
        label={TASK_STRINGS.dueDate.label}
        aria-expanded={isDateShown}
        variant="plain"
        onPress={isDateShown ? clearDate : () => setIsDateRequested(true)}
      />
      <RoundButton icon="add" label={TASK_STRINGS.add} variant="primary" onPress={submitTitle} />
    </>
  );
  return (
    <>
      {isDateShown && <DueDatePicker dueDate={dueDate} onChange={setDueDate} />}
      <TextField
        {...fieldProps}
        label={TASK_STRINGS.addTask}
        isLabelHidden
        placeholder={TASK_STRINGS.addTask}
        shape="pill"
        submitBehavior="submit"
        trailing={buttons}
      />
    </>
  );
}
