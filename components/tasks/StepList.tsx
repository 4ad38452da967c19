/** The small steps of a task. */
import { type ReactNode, useState } from 'react';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import type { Task } from '@/lib/records/types';
import { MAX_STEP_COUNT } from '@/lib/tasks/task-input';
import { getNewStepDraftSetting } from '@/store/task-drafts';
import { appendStep } from '@/store/task-step-actions';

import { AddRow } from './AddRow';
import { StepRow } from './StepRow';

const STRINGS = TASK_STRINGS.steps;

export function StepList({ task }: { task: Task }): ReactNode {
  const member = useMember();
  const [isAdding, setIsAdding] = useState(false);
  const nextStep = task.steps.find(({ done }) => !done);
  const isAtLimit = task.steps.length >= MAX_STEP_COUNT;
  if (isAtLimit && isAdding) setIsAdding(false);

  return (
    <>
      <SectionHeader title={STRINGS.title} />
      <ListCard>
        {task.steps.map((step) => (
          <StepRow key={step.id} task={task} step={step} isNext={step === nextStep} />
        ))}
        {!isAtLimit && (
          <AddRow
            label={STRINGS.add}
            draftSetting={getNewStepDraftSetting(task.id)}
            isEditing={isAdding}
            onEditingChange={setIsAdding}
            onSave={(title) => appendStep(member, task.id, title)}
          />
        )}
      </ListCard>
      {(task.steps.length === 0 || isAtLimit) && (
        <AppText variant="caption" color="onSurfaceVariant">
          {isAtLimit ? STRINGS.limit : STRINGS.hint}
        </AppText>
      )}
    </>
  );
}
