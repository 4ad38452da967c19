/** The tasks that are done, by the month in which they were done. */
import { getIsoMonth, type IsoMonth } from '@/lib/app-date';
import { compareStrings, groupBy } from '@/lib/arrays';
import { type Collection, createPartitionedQuery } from '@/lib/records/collection';
import type { Task } from '@/lib/records/types';

export interface CompletedMonth {
  month: IsoMonth;
  tasks: Task[];
}

/** A partition holds the tasks created in one month, so several partitions can add to one result month. */
const queryCompletedMonths = createPartitionedQuery((records: Task[]): CompletedMonth[] => {
  const doneTasks = records.filter(({ deleted, status }) => !deleted && status === 'done');
  const tasksByMonth = groupBy(doneTasks, (task) => getIsoMonth(task.doneDate ?? task.createdAt));
  return Array.from(tasksByMonth, ([month, tasks]) => ({ month, tasks }));
});

/** Newest first. Only the latest `maxMonthCount` months are sorted and returned. */
export function listCompletedMonths(collection: Collection<Task>, maxMonthCount: number): CompletedMonth[] {
  return [...groupBy(queryCompletedMonths(collection), ({ month }) => month)]
    .sort(([leftMonth], [rightMonth]) => compareStrings(rightMonth, leftMonth))
    .slice(0, maxMonthCount)
    .map(([month, groups]) => ({
      month,
      tasks: groups
        .flatMap(({ tasks }) => tasks)
        .sort((left, right) => compareStrings(right.doneAt ?? '', left.doneAt ?? '')),
    }));
}
