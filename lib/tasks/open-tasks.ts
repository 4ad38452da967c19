/** The tasks that are still to do. */
import type { IsoDate } from '@/lib/app-date';
import { compareStrings } from '@/lib/arrays';
import { memoizeByReference } from '@/lib/memoize';
import { type Collection, createPartitionedQuery } from '@/lib/records/collection';
import type { Task } from '@/lib/records/types';

const queryOpenTasks = createPartitionedQuery((tasks: Task[]) =>
  tasks.filter(({ deleted, status }) => !deleted && status === 'open'),
);

/** The id breaks a tie, so every phone shows the same order. */
export function compareOpenTasks(left: Task, right: Task): number {
  return (
    Number(left.dueDate === null) - Number(right.dueDate === null) ||
    compareStrings(left.dueDate ?? '', right.dueDate ?? '') ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

/** Earliest due date first, then undated tasks, oldest first. */
export const listOpenTasks = memoizeByReference((tasks: Collection<Task>): readonly Task[] =>
  [...queryOpenTasks(tasks)].sort(compareOpenTasks),
);

export function getDueGroup({ dueDate }: Task, today: IsoDate): 'due' | 'upcoming' | 'undated' {
  if (dueDate === null) return 'undated';
  return dueDate <= today ? 'due' : 'upcoming';
}

export function listPastDueTasks(tasks: Collection<Task>, today: IsoDate): Task[] {
  return listOpenTasks(tasks).filter(({ dueDate }) => dueDate !== null && dueDate < today);
}

export function findOpenTask(tasks: Collection<Task>, taskId: string | null): Task | undefined {
  return listOpenTasks(tasks).find(({ id }) => id === taskId);
}
