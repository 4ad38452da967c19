/** One open task. */
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useMember, useRecords } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { useGoBack } from '@/components/navigation/use-go-back';
import { TaskForm } from '@/components/tasks/TaskForm';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { Screen } from '@/components/ui/Screen';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import type { Task } from '@/lib/records/types';
import { findOpenTask } from '@/lib/tasks/open-tasks';
import { completeTask, deleteTask } from '@/store/task-actions';

const STRINGS = TASK_STRINGS.form;

export default function TaskScreen(): ReactNode {
  const member = useMember();
  const goBack = useGoBack();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Keeps the form on screen while it slides away after its task has left the list.
  const [closingTask, setClosingTask] = useState<Task | null>(null);
  const task = useRecords((collections) => findOpenTask(collections.task, id)) ?? closingTask;

  async function saveAndClose(saveChange: () => Promise<boolean>): Promise<void> {
    setClosingTask(task);
    if (await saveChange()) goBack();
    else setClosingTask(null);
  }

  if (!task) {
    return (
      <Screen
        header={<TopBar title={STRINGS.title} leading="close" />}
        footer={<Button label={STRINGS.seeTasks} onPress={() => router.dismissTo('/tasks')} />}
      >
        <IllustratedMessage title={STRINGS.missingTitle} message={STRINGS.missingMessage} />
      </Screen>
    );
  }
  return (
    <TaskForm
      key={task.id}
      task={task}
      onComplete={() => saveAndClose(() => completeTask(member, task.id))}
      onDelete={() => saveAndClose(() => deleteTask(member, task))}
    />
  );
}
