/** After a period of inactivity, offers to keep one past-due task and clear the dates of the rest. */
import { type ReactNode, useEffect, useState } from 'react';

import { useAppDate, useDeviceState } from '@/components/hooks/use-app-stores';
import { useLocalSetting, useMember, useRecords } from '@/components/hooks/use-member';
import { SuggestionCard } from '@/components/ui/SuggestionCard';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { listPastDueTasks } from '@/lib/tasks/open-tasks';
import {
  MIN_PAST_DUE_TASK_COUNT,
  recordVisit,
  reschedulePastDueTasks,
  RETURN_PROMPT_DATE,
} from '@/store/task-return-actions';

import { TaskPickerSheet } from './TaskPickerSheet';

const STRINGS = TASK_STRINGS.returnPrompt;

export function ReturnPrompt(): ReactNode {
  const member = useMember();
  const today = useAppDate();
  const isAppActive = useDeviceState(({ lifecycleState }) => lifecycleState === 'active');
  const collection = useRecords(({ task }) => task);
  const [promptDate, setPromptDate] = useLocalSetting(RETURN_PROMPT_DATE);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  useEffect(() => {
    if (isAppActive) void recordVisit(member, today);
  }, [isAppActive, member, today]);

  const tasks = promptDate === today ? listPastDueTasks(collection, today) : [];
  if (tasks.length < MIN_PAST_DUE_TASK_COUNT) return null;
  return (
    <>
      <SuggestionCard
        title={STRINGS.title}
        message={STRINGS.message}
        acceptLabel={STRINGS.accept}
        onAccept={() => setIsPickerOpen(true)}
        onDismiss={() => setPromptDate(null)}
      />
      <TaskPickerSheet
        isOpen={isPickerOpen}
        title={STRINGS.pickerTitle}
        tasks={tasks}
        onSelect={(taskId) => reschedulePastDueTasks(member, taskId, today)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
