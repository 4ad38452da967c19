/** The task that the timer is for, while that task is open. */
import { useLocalSetting, useRecords } from '@/components/hooks/use-member';
import type { Task } from '@/lib/records/types';
import { findOpenTask } from '@/lib/tasks/open-tasks';
import { LINKED_TASK_ID } from '@/store/focus-store';

export function useLinkedTask(): Task | undefined {
  const [taskId] = useLocalSetting(LINKED_TASK_ID);
  return useRecords(({ task }) => findOpenTask(task, taskId));
}
