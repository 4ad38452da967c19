/** Adds a task without leaving the timer. */
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useMember } from '@/components/hooks/use-member';
import { useTitleDraft } from '@/components/tasks/use-title-draft';
import { RoundButton } from '@/components/ui/RoundButton';
import { TextField } from '@/components/ui/TextField';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { createTask } from '@/store/task-actions';
import { getNewTaskDraftSetting } from '@/store/task-drafts';

const STRINGS = FOCUS_STRINGS.quickTask;

export function QuickTaskInput(): ReactNode {
  const member = useMember();
  const hasLargeText = useHasLargeText();
  const { fieldProps, submitTitle } = useTitleDraft(getNewTaskDraftSetting('focus'), async (title) => {
    if (!(await createTask(member, title))) return false;
    member.toasts.showToast({ message: STRINGS.added });
    Keyboard.dismiss();
    return true;
  });

  return (
    <TextField
      {...fieldProps}
      label={STRINGS.label}
      isLabelHidden
      placeholder={hasLargeText ? STRINGS.shortLabel : STRINGS.label}
      shape="pill"
      leadingIcon="bulb-outline"
      submitBehavior="submit"
      trailing={
        fieldProps.value !== '' && (
          <RoundButton icon="add" label={TASK_STRINGS.add} variant="primary" onPress={submitTitle} />
        )
      }
    />
  );
}
