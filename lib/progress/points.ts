/** Points are computed from the records, so an undo or a sync conflict cannot make them drift. */
import type { IsoDate } from '@/lib/app-date';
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
function getCompletedActions(record: AppRecord): { date: IsoDate | null; count: number } | null {
  if (record.type === 'task') return { date: record.doneDate, count: Number(record.status === 'done') };
  if (record.deleted) return null;
  switch (record.type) {
    case 'moodEntry':
      return { date: record.date, count: 1 };
    case 'habitCheck':
      return { date: record.date, count: Number(record.done) };
    case 'focusSession':
      return { date: record.date, count: record.cyclesCompleted };
    case 'dayPlan':
      return { date: record.date, count: Number(record.firstStepDone) };
    default:
      return null;
  }
}

interface ActionCounts {
  totalCount: number;
  countsByDate: ReadonlyMap<IsoDate, number>;
}

const countPartitionActions = memoizeByReference((partition: Partition): ActionCounts => {
  const countsByDate = new Map<IsoDate, number>();
  let totalCount = 0;
  for (const record of partition.values()) {
    const actions = getCompletedActions(record);
    if (!actions) continue;
    totalCount += actions.count;
    if (actions.date) countsByDate.set(actions.date, (countsByDate.get(actions.date) ?? 0) + actions.count);
  }
  return { totalCount, countsByDate };
});

const listActionCounts = memoizeByReference((collection: Collection): ActionCounts[] =>
  Array.from(collection.values(), countPartitionActions),
);

export function countActions(collections: Collections, kind: ActionKind): number {
  return sumBy(listActionCounts(collections[RECORD_TYPE_BY_ACTION[kind]]), ({ totalCount }) => totalCount);
}

export function countAllActions(collections: Collections): number {
  return sumBy(ACTION_KINDS, (kind) => countActions(collections, kind));
}

export function countActionsOnDate(collections: Collections, date: IsoDate): number {
  return sumBy(Object.values(RECORD_TYPE_BY_ACTION), (type) =>
    sumBy(listActionCounts(collections[type]), ({ countsByDate }) => countsByDate.get(date) ?? 0),
  );
}

export function computeTotalPoints(collections: Collections): number {
  return sumBy(ACTION_KINDS, (kind) => countActions(collections, kind) * POINTS_BY_ACTION[kind]);
}
