/** One step of a task. A tap on its title opens it for renaming or removal. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tag } from '@/components/ui/Tag';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { SPACING } from '@/constants/tokens';
import type { Task } from '@/lib/records/types';
import { getRenameDraftSetting } from '@/store/task-drafts';
import { removeStep, type TaskStep, updateStep } from '@/store/task-step-actions';

import { RowCheckbox } from './RowCheckbox';
import { useRenameDraft } from './use-title-draft';

const STRINGS = TASK_STRINGS.steps;

interface StepProps {
  task: Task;
  step: TaskStep;
}

function StepEditor({ task, step, onClose }: StepProps & { onClose(): void }): ReactNode {
  const member = useMember();

  async function saveTitle(title: string): Promise<boolean> {
    const isSaved = await updateStep(member, task.id, step.id, { title });
    if (isSaved) onClose();
    return isSaved;
  }

  const { fieldProps, submitTitle } = useRenameDraft(getRenameDraftSetting(step.id), saveTitle, step.title);
  const buttons = (
    <>
      <RoundButton
        icon="trash-outline"
        label={STRINGS.remove}
        variant="plain"
        onPress={() => removeStep(member, task, step)}
      />
      <RoundButton
        icon="checkmark"
        label={COMMON_STRINGS.save}
        variant="tonal"
        size={38}
        onPress={submitTitle}
      />
    </>
  );
  return (
    <TextField
      {...fieldProps}
      label={STRINGS.label}
      isLabelHidden
      autoFocus
      trailing={buttons}
      containerStyle={styles.editor}
    />
  );
}

export function StepRow({ task, step, isNext }: StepProps & { isNext: boolean }): ReactNode {
  const member = useMember();
  const [isEditing, setIsEditing] = useState(
    () => member.localSettings.getValue(getRenameDraftSetting(step.id)) !== null,
  );

  function toggleStep(): void {
    member.services.haptics.playSelection();
    void updateStep(member, task.id, step.id, { done: !step.done });
  }

  if (isEditing) return <StepEditor task={task} step={step} onClose={() => setIsEditing(false)} />;
  return (
    <View style={styles.row}>
      <RowCheckbox label={step.title} isChecked={step.done} onPress={toggleStep} />
      <Touchable
        aria-label={STRINGS.formatEdit(step.title)}
        onPress={() => setIsEditing(true)}
        style={styles.title}
      >
        <AppText
          variant={step.done ? 'body' : 'bodyStrong'}
          color={step.done ? 'onSurfaceVariant' : 'onSurface'}
        >
          {step.title}
        </AppText>
      </Touchable>
      {isNext && (
        <HiddenAtLargeText>
          <Tag label={STRINGS.next} />
        </HiddenAtLargeText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
  editor: { paddingVertical: SPACING.sm },
});
