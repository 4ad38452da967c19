/** One open task. Each change is saved as it is made. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { TYPOGRAPHY } from '@/constants/tokens';
import { isFocusActive } from '@/lib/focus/timer';
import type { Task } from '@/lib/records/types';
import { FOCUS_TIMER } from '@/store/focus-store';
import { updateTask } from '@/store/task-actions';
import { getRenameDraftSetting } from '@/store/task-drafts';

import { DueDatePicker } from './DueDatePicker';
import { StepList } from './StepList';
import { TrialCard } from './TrialCard';
import { useRenameDraft } from './use-title-draft';

const STRINGS = TASK_STRINGS.form;

interface TaskFormProps {
  task: Task;
  onComplete(): void;
  onDelete(): void;
}

export function TaskForm({ task, onComplete, onDelete }: TaskFormProps): ReactNode {
  const member = useMember();
  const [timer] = useLocalSetting(FOCUS_TIMER);
  const { fieldProps } = useRenameDraft(
    getRenameDraftSetting(task.id),
    (title) => updateTask(member, task.id, () => ({ title })),
    task.title,
  );
  const areAllStepsDone = task.steps.length > 0 && task.steps.every(({ done }) => done);

  function openTimer(startTimer: (taskId: string) => Promise<void>): void {
    void startTimer(task.id);
    router.dismissTo('/focus');
  }

  const deleteButton = <RoundButton icon="trash-outline" label={STRINGS.delete} onPress={onDelete} />;
  return (
    <Screen
      header={<TopBar title={STRINGS.title} leading="close" trailing={deleteButton} />}
      footer={
        <Button
          label={FOCUS_STRINGS.startFocus}
          icon="timer-outline"
          onPress={() => openTimer(member.focus.startFocus)}
        />
      }
    >
      <TextField {...fieldProps} label={STRINGS.titleLabel} style={TYPOGRAPHY.bodyStrong} />
      <DueDatePicker
        dueDate={task.dueDate}
        onChange={(dueDate) => updateTask(member, task.id, () => ({ dueDate }))}
      />
      <StepList task={task} />
      {areAllStepsDone && (
        <Button label={TASK_STRINGS.markDone} icon="checkmark" variant="tonal" onPress={onComplete} />
      )}
      {!areAllStepsDone && !isFocusActive(timer) && (
        <TrialCard onPress={() => openTimer(member.focus.startTrial)} />
      )}
    </Screen>
  );
}
