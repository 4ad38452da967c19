/** The ids of records that the server has not acknowledged, in one stored value per partition. */
import { createStore } from 'zustand/vanilla';

import { groupBy, sumBy } from '@/lib/arrays';
import type { PartitionId } from '@/lib/records/registry';

import type { EncryptedStorage } from './encrypted-storage';

const NAME_PREFIX = 'outbox/';
/** About 700 KB when encrypted. Android caps AsyncStorage at 6 MB. */
const MAX_STORED_ID_COUNT = 10_000;
/**
 * Stored in place of a partition's ids while the outbox exceeds `MAX_STORED_ID_COUNT`. A restart then
 * queues the whole partition, which is safe because a repeated push changes nothing.
 */
const WHOLE_PARTITION = '*';

type StoredIds = string[] | typeof WHOLE_PARTITION;

export interface OutboxEntry {
  partitionId: PartitionId;
  recordId: string;
}

/** Not safe for concurrent use: `RecordRepository` calls it under its lock. */
export class Outbox {
  readonly entryCount = createStore<number>(() => 0);
  private readonly idsByPartition = new Map<PartitionId, ReadonlySet<string>>();
  private readonly storage: EncryptedStorage;

  constructor(storage: EncryptedStorage) {
    this.storage = storage;
  }

  async loadEntries(listRecordIds: (partitionId: PartitionId) => Promise<string[]>): Promise<void> {
    const partitions = (await this.storage.listNames(NAME_PREFIX)).map(async (partitionId) => {
      const storedIds = await this.storage.readValue<StoredIds>(NAME_PREFIX + partitionId);
      const recordIds = storedIds === WHOLE_PARTITION ? await listRecordIds(partitionId) : storedIds;
      return [partitionId, new Set(recordIds)] as const;
    });
    this.publishPartitions(await Promise.all(partitions));
  }

  *iterateEntries(): Generator<OutboxEntry> {
    for (const [partitionId, recordIds] of this.idsByPartition) {
      for (const recordId of recordIds) yield { partitionId, recordId };
    }
  }

  addEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.updateEntries(entries, 'add');
  }

  removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.updateEntries(entries, 'delete');
  }

  private async updateEntries(entries: readonly OutboxEntry[], operation: 'add' | 'delete'): Promise<void> {
    const partitions = [...groupBy(entries, ({ partitionId }) => partitionId)].map(([partitionId, group]) => {
      const recordIds = new Set(this.idsByPartition.get(partitionId));
      for (const { recordId } of group) recordIds[operation](recordId);
      return [partitionId, recordIds] as const;
    });
    const addedCount = sumBy(
      partitions,
      ([partitionId, ids]) => ids.size - (this.idsByPartition.get(partitionId)?.size ?? 0),
    );
    const isOverLimit = this.entryCount.getState() + addedCount > MAX_STORED_ID_COUNT;
    await this.storage.writeValues(
      partitions
        .filter(([, ids]) => ids.size > 0)
        .map(([partitionId, ids]) => [NAME_PREFIX + partitionId, isOverLimit ? WHOLE_PARTITION : [...ids]]),
    );
    await this.storage.removeValues(
      partitions.filter(([, ids]) => ids.size === 0).map(([partitionId]) => NAME_PREFIX + partitionId),
    );
    this.publishPartitions(partitions);
  }

  private publishPartitions(partitions: readonly (readonly [PartitionId, ReadonlySet<string>])[]): void {
    for (const [partitionId, recordIds] of partitions) {
      if (recordIds.size > 0) this.idsByPartition.set(partitionId, recordIds);
      else this.idsByPartition.delete(partitionId);
    }
    this.entryCount.setState(sumBy(this.idsByPartition.values(), ({ size }) => size));
  }
}
