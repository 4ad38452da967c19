/** The tasks that are still to do. */
import { compareStrings } from '@/lib/arrays';
import { memoizeByReference } from '@/lib/memoize';
import { type Collection, createPartitionedQuery } from '@/lib/records/collection';
import type { Task } from '@/lib/records/types';

const queryOpenTasks = createPartitionedQuery((tasks: Task[]) =>
  tasks.filter(({ deleted, status }) => !deleted && status === 'open'),
);

/** The id breaks a tie, so every phone shows the same order. */
function compareOpenTasks(left: Task, right: Task): number {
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
