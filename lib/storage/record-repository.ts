/** The single path by which records change. Each operation holds one lock from start to end. */
import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { Collections } from '@/lib/records/collection';
import {
  type ConflictRule,
  isLaterVersion,
  selectLatestVersions,
  shouldAcceptServerRecord,
} from '@/lib/records/conflict-rules';
import { getPartitionId, RECORD_TYPE_DEFINITIONS, RECORD_TYPES } from '@/lib/records/registry';
import { reviseRecord } from '@/lib/records/revise-record';
import type { AppRecord, RecordDraft, RecordType } from '@/lib/records/types';
import type { Clock } from '@/lib/services/device';

import type { UserStorage } from './encrypted-storage';
import { Outbox, type OutboxEntry } from './outbox';
import { PartitionStore } from './partition-store';
import { CHECKPOINT_NAME, INITIAL_CHECKPOINT, readCheckpoint, type SyncCheckpoint } from './sync-checkpoint';

/** The most partitions that a lazy load reads before it lets a waiting save take the lock. */
const LOAD_BATCH_SIZE = 6;

export type DraftBuilder = (collections: Collections) => readonly RecordDraft[];

function getOutboxEntry(record: AppRecord): OutboxEntry {
  return { partitionId: getPartitionId(record), recordId: record.id };
}

export class RecordRepository {
  readonly collections: StoreApi<Collections>;
  readonly pendingChangeCount: StoreApi<number>;
  private readonly lock = new Mutex();
  private readonly clock: Clock;
  private readonly partitions: PartitionStore;
  private readonly outbox: Outbox;
  /** A type stays complete once loaded, because every later write passes through this repository. */
  private readonly loadedTypes = new Set<RecordType>();
  private checkpoint: SyncCheckpoint;

  private constructor(storage: UserStorage, clock: Clock, checkpoint: SyncCheckpoint) {
    this.clock = clock;
    this.checkpoint = checkpoint;
    this.partitions = new PartitionStore(storage.records);
    this.outbox = new Outbox(storage.settings);
    this.collections = this.partitions.collections;
    this.pendingChangeCount = this.outbox.entryCount;
  }

  /** Rejects with a `StorageReadError` if any value that it needs is unreadable. */
  static async open(storage: UserStorage, clock: Clock): Promise<RecordRepository> {
    const checkpoint = await readCheckpoint(storage.records);
    const repository = new RecordRepository(storage, clock, checkpoint ?? INITIAL_CHECKPOINT);
    const { outbox, partitions } = repository;
    const eagerTypes = RECORD_TYPES.filter((type) => !RECORD_TYPE_DEFINITIONS[type].isLoadedLazily);
    await repository.loadRecordTypes(eagerTypes, Infinity);
    await outbox.loadEntries(async (partitionId) => {
      await partitions.loadPartitions([partitionId]);
      return [...partitions.getPartition(partitionId).keys()];
    });
    // Without a checkpoint nothing shows which stored records the server has.
    if (!checkpoint) await repository.resetSync();
    return repository;
  }

  /** Quarantines corrupt values and keeps the rest. The next `open` starts a full sync in both directions. */
  static async repairStorage(storage: UserStorage): Promise<void> {
    await storage.records.removeValues([CHECKPOINT_NAME]);
    await storage.records.quarantineCorruptValues();
    await storage.settings.quarantineCorruptValues();
  }

  getCheckpoint(): SyncCheckpoint {
    return this.checkpoint;
  }

  /** The collection of a lazily loaded type is incomplete until this resolves. */
  async loadRecordTypes(types: readonly RecordType[], batchSize = LOAD_BATCH_SIZE): Promise<void> {
    const missingTypes = types.filter((type) => !this.loadedTypes.has(type));
    if (missingTypes.length === 0) return;
    const partitionIds = await this.lock.runExclusive(() => this.partitions.listPartitionIds(missingTypes));
    for (let start = 0; start < partitionIds.length; start += batchSize) {
      const batch = partitionIds.slice(start, start + batchSize);
      await this.lock.runExclusive(() => this.partitions.loadPartitions(batch));
    }
    // Each publication runs every mounted selector, so the batches are published together.
    await this.lock.runExclusive(() => this.partitions.publishPartitions(partitionIds));
    for (const type of missingTypes) this.loadedTypes.add(type);
  }

  /** `buildDrafts` runs under the lock, so it sees the result of every earlier save. */
  saveRecords(buildDrafts: DraftBuilder): Promise<void> {
    return this.lock.runExclusive(async () => {
      const drafts = buildDrafts(this.collections.getState());
      await this.partitions.loadPartitions(drafts.map(getPartitionId));
      const serverTimeMs = this.clock.getTime().getTime() + this.checkpoint.serverClockOffsetMs;
      await this.queueAndWrite(
        drafts.map((draft) => reviseRecord(this.partitions.findStoredVersion(draft), draft, serverTimeMs)),
      );
    });
  }

  /** Adds records that keep their own `updatedAt`. Resolves to the number that it stored and queued. */
  async mergeRecords(records: readonly AppRecord[]): Promise<number> {
    await this.loadRecordTypes(RECORD_TYPES);
    return this.lock.runExclusive(async () => {
      const acceptedRecords = await this.selectAcceptedRecords(records, isLaterVersion);
      await this.queueAndWrite(acceptedRecords);
      return acceptedRecords.length;
    });
  }

  /** Stores records as the server holds them, in one transaction with the checkpoint. */
  applyServerRecords(
    records: readonly AppRecord[],
    checkpointUpdate: Partial<SyncCheckpoint> = {},
  ): Promise<void> {
    return this.lock.runExclusive(async () =>
      this.writeWithCheckpoint(
        await this.selectAcceptedRecords(records, shouldAcceptServerRecord),
        checkpointUpdate,
      ),
    );
  }

  /** Drops each outbox id that has no record, which a kill between the two writes of a save leaves. */
  readPendingRecords(
    maxCount: number,
    isExcluded: (record: AppRecord) => boolean = () => false,
  ): Promise<AppRecord[]> {
    return this.lock.runExclusive(async () => {
      const records: AppRecord[] = [];
      const orphanedEntries: OutboxEntry[] = [];
      for (const entry of this.outbox.iterateEntries()) {
        if (records.length === maxCount) break;
        await this.partitions.loadPartitions([entry.partitionId]);
        const record = this.partitions.getPartition(entry.partitionId).get(entry.recordId);
        if (!record) orphanedEntries.push(entry);
        else if (!isExcluded(record)) records.push(record);
      }
      await this.outbox.removeEntries(orphanedEntries);
      return records;
    });
  }

  /** A record that changed after it was read for the push stays in the outbox. */
  acknowledgeRecords(pushedRecords: readonly AppRecord[]): Promise<void> {
    return this.lock.runExclusive(async () => {
      const unchangedRecords = pushedRecords.filter(
        (record) => this.partitions.findStoredVersion(record)?.updatedAt === record.updatedAt,
      );
      await this.outbox.removeEntries(unchangedRecords.map(getOutboxEntry));
    });
  }

  /** Queues every record before it clears the cursor, so a kill in between only repeats the reset. */
  async resetSync(): Promise<void> {
    await this.loadRecordTypes(RECORD_TYPES);
    await this.lock.runExclusive(async () => {
      await this.outbox.addEntries((await this.partitions.loadAllRecords()).map(getOutboxEntry));
      await this.writeWithCheckpoint([], { cursor: null });
    });
  }

  private async selectAcceptedRecords(
    records: readonly AppRecord[],
    shouldAccept: ConflictRule,
  ): Promise<AppRecord[]> {
    await this.partitions.loadPartitions(records.map(getPartitionId));
    return selectLatestVersions(records).filter((record) => {
      const storedRecord = this.partitions.findStoredVersion(record);
      return !storedRecord || shouldAccept(record, storedRecord);
    });
  }

  /** The outbox is written first, so a stored change is never left unqueued. */
  private async queueAndWrite(records: readonly AppRecord[]): Promise<void> {
    await this.outbox.addEntries(records.map(getOutboxEntry));
    await this.partitions.writeRecords(records);
  }

  private async writeWithCheckpoint(
    records: readonly AppRecord[],
    update: Partial<SyncCheckpoint>,
  ): Promise<void> {
    const checkpoint = { ...this.checkpoint, ...update };
    await this.partitions.writeRecords(records, [[CHECKPOINT_NAME, checkpoint]]);
    this.checkpoint = checkpoint;
  }
}
