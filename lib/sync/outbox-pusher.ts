/** Sends the outbox in batches, and works around the records and batch sizes that the server refuses. */
import { hasErrorCode } from '@/lib/api/api-error';
import type { AppRecord } from '@/lib/records/types';
import type { RecordRepository } from '@/lib/storage/record-repository';

const MAX_PUSH_RECORD_COUNT = 500;

export interface OutboxPusher {
  /** Resolves to the records that the server refused, which stay in the outbox. */
  pushOutbox(): Promise<AppRecord[]>;
  /** Holds until the outbox has been sent. */
  halveBatchSize(): void;
}

function findRejectedRecords(error: unknown, batch: AppRecord[]): AppRecord[] {
  if (hasErrorCode(error, 'body_too_large') && batch.length === 1) return batch;
  if (!hasErrorCode(error, 'invalid_request', 'record_limit_reached')) return [];
  // A field error's `loc` is `['body', 'records', <index>, …]`.
  const invalidIndexes = new Set(error.fieldErrors.map(({ loc }) => loc[2]));
  return batch.filter((_, index) => invalidIndexes.has(index));
}

export function createOutboxPusher(
  repository: RecordRepository,
  sendBatch: (batch: AppRecord[]) => Promise<void>,
): OutboxPusher {
  // Records are immutable, so an edited record is a new object and is no longer in this set.
  const rejectedVersions = new WeakSet<AppRecord>();
  const isRejected = (record: AppRecord): boolean => rejectedVersions.has(record);
  let batchSize = MAX_PUSH_RECORD_COUNT;

  async function pushBatch(batch: AppRecord[]): Promise<void> {
    try {
      await sendBatch(batch);
      await repository.acknowledgeRecords(batch);
    } catch (error) {
      const rejectedRecords = findRejectedRecords(error, batch);
      if (rejectedRecords.length > 0) rejectedRecords.forEach((record) => rejectedVersions.add(record));
      else if (hasErrorCode(error, 'body_too_large')) batchSize = Math.ceil(batch.length / 2);
      else throw error;
    }
  }

  return {
    async pushOutbox() {
      while (true) {
        const batch = await repository.readPendingRecords(batchSize, isRejected);
        if (batch.length === 0) break;
        await pushBatch(batch);
      }
      batchSize = MAX_PUSH_RECORD_COUNT;
      return (await repository.readPendingRecords(Infinity)).filter(isRejected);
    },
    halveBatchSize() {
      batchSize = Math.ceil(batchSize / 2);
    },
  };
}
