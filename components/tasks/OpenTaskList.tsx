/** Every open task, grouped by when it is due. */
import { type ReactNode, useMemo } from 'react';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { groupBy } from '@/lib/arrays';
import { getDueGroup } from '@/lib/tasks/open-tasks';

import { SwipeableTaskList } from './SwipeableTaskList';
import { TaskRow } from './TaskRow';
import { useOpenTasks } from './use-open-tasks';

export function OpenTaskList(): ReactNode {
  const today = useAppDate();
  const { tasks, checkTask } = useOpenTasks();
  const sections = useMemo(() => {
    const tasksByGroup = groupBy(tasks, (task) => getDueGroup(task, today));
    return Array.from(tasksByGroup, ([key, data]) => ({ key, title: TASK_STRINGS.sections[key], data }));
  }, [tasks, today]);

  return (
    <SwipeableTaskList
      sections={sections}
      renderTask={(task) => <TaskRow task={task} isTodayLabelHidden onCheck={checkTask} />}
      emptyState={<IllustratedMessage title={TASK_STRINGS.emptyTitle} message={TASK_STRINGS.emptyMessage} />}
    />
  );
}
