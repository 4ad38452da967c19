/** Decides what an import changes. It never deletes, and never replaces a later edit. */
import { groupBy } from '@/lib/arrays';
import type { Collection, Collections } from '@/lib/records/collection';
import { isLaterVersion, selectLatestVersions } from '@/lib/records/conflict-rules';
import { getPartitionId, isLockedRecord } from '@/lib/records/registry';
import type { AppRecord } from '@/lib/records/types';

export interface ImportPlan {
  records: AppRecord[];
  /** How many of `records` replace a version that is not deleted. */
  replacementCount: number;
}

function selectImportedVersion(record: AppRecord, storedRecord: AppRecord | undefined): AppRecord | null {
  if (!storedRecord) return record;
  // Another partition means that the creation date in the file was edited, which would duplicate the id.
  if (record.deleted || getPartitionId(record) !== getPartitionId(storedRecord)) return null;
  if (isLaterVersion(record, storedRecord)) return record;

  const isSameLockedVersion = isLockedRecord(storedRecord) && record.updatedAt === storedRecord.updatedAt;
  if (!storedRecord.deleted && !isSameLockedVersion) return null;
  return { ...record, updatedAt: new Date(Date.parse(storedRecord.updatedAt) + 1).toISOString() };
}

/**
 * Badges go first, or the imported history would earn them again with today's date. The rest go by
 * partition, so that a batch rewrites few stored values.
 */
function orderRecords(records: readonly AppRecord[]): AppRecord[] {
  const badges = records.filter(({ type }) => type === 'badge');
  const otherRecords = records.filter(({ type }) => type !== 'badge');
  return [badges, ...groupBy(otherRecords, getPartitionId).values()].flat();
}

/** `collections` must have every record type loaded. */
export function planImport(fileRecords: readonly AppRecord[], collections: Collections): ImportPlan {
  const records: AppRecord[] = [];
  let replacementCount = 0;
  for (const [type, recordsOfType] of groupBy(selectLatestVersions(fileRecords), (record) => record.type)) {
    const collection: Collection = collections[type];
    const storedRecords = new Map([...collection.values()].flatMap((partition) => [...partition]));
    for (const record of recordsOfType) {
      const storedRecord = storedRecords.get(record.id);
      const importedVersion = selectImportedVersion(record, storedRecord);
      if (!importedVersion) continue;
      records.push(importedVersion);
      if (storedRecord && !storedRecord.deleted) replacementCount += 1;
    }
  }
  return { records: orderRecords(records), replacementCount };
}
