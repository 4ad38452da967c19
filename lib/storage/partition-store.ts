/** Keeps one stored value per record type and month, and publishes them as collections. */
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
  /** Where each loaded record is, by record type and id. Only `setPartition` writes to either map. */
  private readonly partitionIdsByType = new Map<RecordType, Map<string, PartitionId>>();
  private readonly storage: EncryptedStorage;

  constructor(storage: EncryptedStorage) {
    this.storage = storage;
  }

  async listPartitionIds(types: readonly RecordType[]): Promise<PartitionId[]> {
    const partitionIds = await this.storage.listNames(NAME_PREFIX);
    return partitionIds.filter((partitionId) => types.includes(parsePartitionId(partitionId).type));
  }

  /** A loaded partition appears in `collections` once it is published or written. */
  async loadPartitions(partitionIds: Iterable<PartitionId>): Promise<void> {
    const missingIds = [...new Set(partitionIds)].filter(
      (partitionId) => !this.loadedPartitions.has(partitionId),
    );
    const entries = missingIds.map(async (partitionId) => {
      const records = await this.storage.readValue<AppRecord[]>(NAME_PREFIX + partitionId);
      const partition = new Map<string, AppRecord>();
      records?.forEach((record) => partition.set(record.id, record));
      return [partitionId, partition] as const;
    });
    for (const [partitionId, partition] of await Promise.all(entries))
      this.setPartition(partitionId, partition);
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
    const partitionId = this.partitionIdsByType.get(record.type)?.get(record.id);
    return partitionId ? this.getPartition(partitionId).get(record.id) : undefined;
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

    await this.storage.writeValues([
      ...[...copies].map(
        ([partitionId, partition]) => [NAME_PREFIX + partitionId, [...partition.values()]] as const,
      ),
      ...otherEntries,
    ]);
    for (const [partitionId, partition] of copies) this.setPartition(partitionId, partition);
    this.publishPartitions([...copies.keys()]);
  }

  publishPartitions(partitionIds: readonly PartitionId[]): void {
    if (partitionIds.length === 0) return;
    const changedCollections: Partial<Record<RecordType, Map<string, Partition>>> = {};
    for (const partitionId of partitionIds) {
      const { type, month } = parsePartitionId(partitionId);
      const currentCollection: Collection = this.collections.getState()[type];
      changedCollections[type] ??= new Map(currentCollection);
      changedCollections[type].set(month, this.getPartition(partitionId));
    }
    this.collections.setState(changedCollections as Partial<Collections>);
  }

  private setPartition(partitionId: PartitionId, partition: Partition): void {
    const { type } = parsePartitionId(partitionId);
    const partitionIdsByRecordId = this.partitionIdsByType.get(type) ?? new Map<string, PartitionId>();
    for (const recordId of partition.keys()) partitionIdsByRecordId.set(recordId, partitionId);
    this.partitionIdsByType.set(type, partitionIdsByRecordId);
    this.loadedPartitions.set(partitionId, partition);
  }
}
