/** Points are computed from the records, so an undo or a sync conflict cannot make them drift. */
import { getIsoMonth, type IsoDate } from '@/lib/app-date';
import { sumBy } from '@/lib/arrays';
import { memoizeByReference } from '@/lib/memoize';
import type { Collection, Collections, Partition } from '@/lib/records/collection';
import type { AppRecord, RecordType } from '@/lib/records/types';

export const POINTS_BY_ACTION = { mood: 5, habit: 3, task: 5, focus: 10, firstStep: 10 } as const;

export type ActionKind = keyof typeof POINTS_BY_ACTION;

const ACTION_KINDS = Object.keys(POINTS_BY_ACTION) as ActionKind[];

const RECORD_TYPE_BY_ACTION: Record<ActionKind, RecordType> = {
  mood: 'moodEntry',
  habit: 'habitCheck',
  task: 'task',
  focus: 'focusSession',
  firstStep: 'dayPlan',
};

/** A deleted task keeps its status, and so its points. */
function countRecordActions(record: AppRecord): number {
  if (record.type === 'task') return record.status === 'done' ? 1 : 0;
  if (record.deleted) return 0;
  switch (record.type) {
    case 'habitCheck':
      return record.done ? 1 : 0;
    case 'moodEntry':
      return 1;
    case 'focusSession':
      return record.cyclesCompleted;
    case 'dayPlan':
      return record.firstStepDone ? 1 : 0;
    default:
      return 0;
  }
}

function getActionDate(record: AppRecord): IsoDate | null {
  if (record.type === 'task') return record.doneDate;
  return 'date' in record ? record.date : null;
}

const countPartitionActions = memoizeByReference((partition: Partition) =>
  sumBy(partition.values(), countRecordActions),
);

const countCollectionActions = memoizeByReference((collection: Collection) =>
  sumBy(collection.values(), countPartitionActions),
);

const countPartitionActionsByDate = memoizeByReference((partition: Partition) => {
  const countsByDate = new Map<IsoDate | null, number>();
  for (const record of partition.values()) {
    const date = getActionDate(record);
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + countRecordActions(record));
  }
  return countsByDate;
});

/** A task is partitioned by its creation date, so any of its partitions can hold one done on `date`. */
function listPartitionsForDate(collections: Collections, type: RecordType, date: IsoDate): Partition[] {
  if (type === 'task') return [...collections.task.values()];
  const partition = collections[type].get(getIsoMonth(date));
  return partition ? [partition] : [];
}

export function countActions(collections: Collections, kind: ActionKind): number {
  return countCollectionActions(collections[RECORD_TYPE_BY_ACTION[kind]]);
}

export function countAllActions(collections: Collections): number {
  return sumBy(ACTION_KINDS, (kind) => countActions(collections, kind));
}

export function countActionsOnDate(collections: Collections, date: IsoDate): number {
  return sumBy(Object.values(RECORD_TYPE_BY_ACTION), (type) =>
    sumBy(
      listPartitionsForDate(collections, type, date),
      (partition) => countPartitionActionsByDate(partition).get(date) ?? 0,
    ),
  );
}

export function computeTotalPoints(collections: Collections): number {
  return sumBy(ACTION_KINDS, (kind) => countActions(collections, kind) * POINTS_BY_ACTION[kind]);
}
