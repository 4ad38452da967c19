/**
 * Reads the immutable, month-partitioned records of one type. A change replaces one partition, so a
 * result that is memoized per partition is computed again for one month only.
 */
import { getIsoMonth, type IsoDate } from '@/lib/app-date';
import { memoizeByReference } from '@/lib/memoize';

import type { AppRecord, RecordOfType, RecordType } from './types';

/** Records by id, deleted ones included. */
export type Partition<Item = AppRecord> = ReadonlyMap<string, Item>;
/** Partitions by month, in no particular order. */
export type Collection<Item = AppRecord> = ReadonlyMap<string, Partition<Item>>;
export type Collections = { readonly [Type in RecordType]: Collection<RecordOfType<Type>> };

/** Ignores a deleted record. */
export function findRecord<Item extends AppRecord>(
  collection: Collection<Item>,
  id: string,
): Item | undefined {
  for (const partition of collection.values()) {
    const record = partition.get(id);
    if (record) return record.deleted ? undefined : record;
  }
  return undefined;
}

/** Finds a record of a type that is partitioned by `date`, in constant time. Ignores a deleted record. */
export function findRecordOnDate<Item extends AppRecord & { date: IsoDate }>(
  collection: Collection<Item>,
  date: IsoDate,
  id: string,
): Item | undefined {
  const record = collection.get(getIsoMonth(date))?.get(id);
  return record?.deleted ? undefined : record;
}

/** Returns a query that runs `selectItems` once per partition version and joins the results. */
export function createPartitionedQuery<Item, Result>(
  selectItems: (records: Item[]) => Result[],
): (collection: Collection<Item>) => readonly Result[] {
  const queryPartition = memoizeByReference((partition: Partition<Item>) =>
    selectItems([...partition.values()]),
  );
  return memoizeByReference((collection: Collection<Item>) =>
    [...collection.values()].flatMap((partition) => queryPartition(partition)),
  );
}

/** Lists every record that is not deleted. Its cost grows with the history, so keep it off the tap path. */
export function listRecords<Item extends AppRecord>(collection: Collection<Item>): Item[] {
  return [...collection.values()].flatMap((partition) =>
    [...partition.values()].filter(({ deleted }) => !deleted),
  );
}
