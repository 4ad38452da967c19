/** The open tasks as a list shows them. A checked task is saved at once, and stays while its row animates. */
import { useCallback, useMemo, useState } from 'react';

import { useMember, useRecords } from '@/components/hooks/use-member';
import type { Task } from '@/lib/records/types';
import { compareOpenTasks, listOpenTasks } from '@/lib/tasks/open-tasks';
import { completeTask } from '@/store/task-actions';

import { EXIT_DURATION_MS } from './RowExitAnimation';

export function useOpenTasks(): { tasks: readonly Task[]; checkTask(task: Task): Promise<void> } {
  const member = useMember();
  const openTasks = useRecords(({ task }) => listOpenTasks(task));
  const [exitingTasks, setExitingTasks] = useState<Record<string, Task>>({});

  const checkTask = useCallback(
    async (task: Task) => {
      setExitingTasks((tasksById) => ({ ...tasksById, [task.id]: { ...task, status: 'done' } }));
      const isSaved = await completeTask(member, task.id);
      const removeRow = (): void =>
        setExitingTasks(({ [task.id]: removedTask, ...otherTasks }) => otherTasks);
      if (isSaved) setTimeout(removeRow, EXIT_DURATION_MS);
      else removeRow();
    },
    [member],
  );

  const tasks = useMemo(
    () =>
      [...openTasks.filter(({ id }) => !exitingTasks[id]), ...Object.values(exitingTasks)].sort(
        compareOpenTasks,
      ),
    [exitingTasks, openTasks],
  );
  return { tasks, checkTask };
}
