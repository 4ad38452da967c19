/** Keeps one stored value per record type and month, and publishes the loaded ones. */
import { createStore } from 'zustand/vanilla';

import type { Collection, Collections, Partition } from '@/lib/records/collection';
import { getPartitionId, parsePartitionId, type PartitionId, RECORD_TYPES } from '@/lib/records/registry';
import type { AppRecord, RecordDraft, RecordType } from '@/lib/records/types';

import type { EncryptedStorage, StorageEntry } from './encrypted-storage';

const NAME_PREFIX = 'records/';

function createEmptyCollections(): Collections {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()])) as Record<
    RecordType,
    Map<string, never>
  >;
}

/** Not safe for concurrent use: `RecordRepository` calls it under its lock. */
export class PartitionStore {
  readonly collections = createStore<Collections>(createEmptyCollections);
  private readonly loadedPartitions = new Map<PartitionId, Partition>();
  private readonly storage: EncryptedStorage;

  constructor(storage: EncryptedStorage) {
    this.storage = storage;
  }

  async listPartitionIds(types: readonly RecordType[]): Promise<PartitionId[]> {
    const partitionIds = await this.storage.listNames(NAME_PREFIX);
    return partitionIds.filter((partitionId) => types.includes(parsePartitionId(partitionId).type));
  }

  async loadPartitions(partitionIds: Iterable<PartitionId>): Promise<void> {
    const missingIds = [...new Set(partitionIds)].filter(
      (partitionId) => !this.loadedPartitions.has(partitionId),
    );
    const entries = missingIds.map(async (partitionId) => {
      const records = await this.storage.readValue<AppRecord[]>(NAME_PREFIX + partitionId);
      return [partitionId, new Map(records?.map((record) => [record.id, record]))] as const;
    });
    this.publishPartitions(await Promise.all(entries));
  }

  /** Throws for a partition that is not loaded, because treating it as empty would overwrite it. */
  getPartition(partitionId: PartitionId): Partition {
    const partition = this.loadedPartitions.get(partitionId);
    if (!partition) throw new Error(`partitionId=${partitionId} is not loaded`);
    return partition;
  }

  async loadAllRecords(): Promise<AppRecord[]> {
    const partitionIds = await this.listPartitionIds(RECORD_TYPES);
    await this.loadPartitions(partitionIds);
    return partitionIds.flatMap((partitionId) => [...this.getPartition(partitionId).values()]);
  }

  /** Also searches the other loaded months, because nothing stops an import from changing a record's date. */
  findStoredVersion(record: RecordDraft): AppRecord | undefined {
    const storedRecord = this.getPartition(getPartitionId(record)).get(record.id);
    if (storedRecord) return storedRecord;
    for (const partition of this.collections.getState()[record.type].values()) {
      if (partition.has(record.id)) return partition.get(record.id);
    }
    return undefined;
  }

  /** Writes `records` and `otherEntries` in one transaction, then publishes the change. */
  async writeRecords(records: readonly AppRecord[], otherEntries: StorageEntry[] = []): Promise<void> {
    const copies = new Map<PartitionId, Map<string, AppRecord>>();
    const getPartitionCopy = (partitionId: PartitionId): Map<string, AppRecord> => {
      const copy = copies.get(partitionId) ?? new Map(this.getPartition(partitionId));
      copies.set(partitionId, copy);
      return copy;
    };
    for (const record of records) {
      const partitionId = getPartitionId(record);
      const previousPartitionId = getPartitionId(this.findStoredVersion(record) ?? record);
      if (previousPartitionId !== partitionId) getPartitionCopy(previousPartitionId).delete(record.id);
      getPartitionCopy(partitionId).set(record.id, record);
    }

    const partitions = [...copies];
    await this.storage.writeValues([
      ...partitions.map(
        ([partitionId, partition]) => [NAME_PREFIX + partitionId, [...partition.values()]] as const,
      ),
      ...otherEntries,
    ]);
    this.publishPartitions(partitions);
  }

  private publishPartitions(partitions: readonly (readonly [PartitionId, Partition])[]): void {
    if (partitions.length === 0) return;
    const changedCollections: Partial<Record<RecordType, Map<string, Partition>>> = {};
    for (const [partitionId, partition] of partitions) {
      this.loadedPartitions.set(partitionId, partition);
      const { type, month } = parsePartitionId(partitionId);
      const currentCollection: Collection = this.collections.getState()[type];
      changedCollections[type] ??= new Map(currentCollection);
      changedCollections[type].set(month, partition);
    }
    this.collections.setState(changedCollections as Partial<Collections>);
  }
}
