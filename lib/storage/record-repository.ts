/** The single path by which records change. Each operation holds one lock from start to end. */
import { Mutex } from 'async-mutex';
import { dequal } from 'dequal/lite';
import type { StoreApi } from 'zustand/vanilla';

import type { Collections } from '@/lib/records/collection';
import { getPartitionId, RECORD_TYPE_DEFINITIONS, RECORD_TYPES } from '@/lib/records/registry';
import { reviseRecord } from '@/lib/records/revise-record';
import type { AppRecord, RecordDraft, RecordType } from '@/lib/records/types';
import type { Clock } from '@/lib/services/device';

import type { UserStorage } from './encrypted-storage';
import { Outbox, type OutboxEntry } from './outbox';
import { PartitionStore } from './partition-store';
import { CHECKPOINT_NAME, INITIAL_CHECKPOINT, readCheckpoint, type SyncCheckpoint } from './sync-checkpoint';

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
    await repository.outbox.loadEntries();
    await repository.loadRecordTypes(
      RECORD_TYPES.filter((type) => !RECORD_TYPE_DEFINITIONS[type].isLoadedLazily),
    );
    // Without a checkpoint nothing shows which stored records the server has.
    if (!checkpoint) await repository.resetSync();
    return repository;
  }

  /** Sets corrupt values aside and keeps the rest. The next `open` starts a full sync in both directions. */
  static async repairStorage(storage: UserStorage): Promise<void> {
    await storage.records.removeValues([CHECKPOINT_NAME]);
    await storage.records.quarantineCorruptValues();
    await storage.settings.quarantineCorruptValues();
  }

  getCheckpoint(): SyncCheckpoint {
    return this.checkpoint;
  }

  /** The collection of a lazily loaded type is incomplete until this resolves. */
  loadRecordTypes(types: readonly RecordType[]): Promise<void> {
    return this.lock.runExclusive(async () => {
      await this.partitions.loadPartitions(await this.partitions.listPartitionIds(types));
    });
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

  /** Adds records that keep their own `updatedAt`, and queues those that win. */
  mergeRecords(records: readonly AppRecord[]): Promise<void> {
    return this.lock.runExclusive(async () => this.queueAndWrite(await this.selectWinners(records)));
  }

  /** Stores records as the server holds them, in one transaction with the checkpoint. */
  applyServerRecords(
    records: readonly AppRecord[],
    checkpointUpdate: Partial<SyncCheckpoint> = {},
  ): Promise<void> {
    return this.lock.runExclusive(async () =>
      this.writeWithCheckpoint(await this.selectWinners(records), checkpointUpdate),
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
  resetSync(): Promise<void> {
    return this.lock.runExclusive(async () => {
      const partitionIds = await this.partitions.listPartitionIds(RECORD_TYPES);
      await this.partitions.loadPartitions(partitionIds);
      const records = partitionIds.flatMap((partitionId) => [
        ...this.partitions.getPartition(partitionId).values(),
      ]);
      await this.outbox.addEntries(records.map(getOutboxEntry));
      await this.writeWithCheckpoint([], { cursor: null });
    });
  }

  /** An incoming record wins a tie, because the server has already kept that version. */
  private async selectWinners(records: readonly AppRecord[]): Promise<AppRecord[]> {
    await this.partitions.loadPartitions(records.map(getPartitionId));
    return records.filter((record) => {
      const storedRecord = this.partitions.findStoredVersion(record);
      return !storedRecord || (record.updatedAt >= storedRecord.updatedAt && !dequal(record, storedRecord));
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
