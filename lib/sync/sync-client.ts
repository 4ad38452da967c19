/** Pushes the outbox and pulls changes. No request is made under the repository's lock. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiError, hasErrorCode } from '@/lib/api/api-error';
import type { MemberApi } from '@/lib/api/member-api';
import type { RecordCodec } from '@/lib/records/record-codec';
import { isKnownRecordType } from '@/lib/records/registry';
import type { AppRecord } from '@/lib/records/types';
import type { Clock } from '@/lib/services/device';
import type { RecordRepository } from '@/lib/storage/record-repository';

export const MAX_PUSH_RECORD_COUNT = 500;

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'signInExpired' | 'error';

export interface SyncState {
  status: SyncStatus;
  /** From 0 to 1, through the account's history. */
  pullProgress: number;
  /** Refused with a 422. Each stays in the outbox, and is sent again after an edit or a restart. */
  rejectedRecords: readonly AppRecord[];
}

export interface SyncClient {
  state: StoreApi<SyncState>;
  /** Runs one push and pull after any run in progress. Rejects with the error that stopped it. */
  syncRecords(): Promise<void>;
}

interface SyncDependencies {
  api: Pick<MemberApi, 'pushRecords' | 'pullRecords'>;
  clock: Clock;
  codec: RecordCodec;
  repository: RecordRepository;
}

function getFailureStatus(error: unknown): SyncStatus {
  if (hasErrorCode(error, 'sign_in_expired')) return 'signInExpired';
  return hasErrorCode(error, 'network_unreachable', 'request_timeout') ? 'offline' : 'error';
}

/** A field error's `loc` is `['body', 'records', <index>, …]`. */
function findInvalidRecords(error: ApiError, batch: readonly AppRecord[]): AppRecord[] {
  const invalidIndexes = new Set(error.fieldErrors.map(({ loc }) => loc[2]));
  return batch.filter((_, index) => invalidIndexes.has(index));
}

export function createSyncClient({ api, clock, codec, repository }: SyncDependencies): SyncClient {
  const state = createStore<SyncState>(() => ({ status: 'idle', pullProgress: 0, rejectedRecords: [] }));
  const runLock = new Mutex();
  // Records are immutable, so an edited record is a new object and is no longer in this set.
  const rejectedVersions = new WeakSet<AppRecord>();

  async function pushBatch(batch: readonly AppRecord[]): Promise<void> {
    try {
      await api.pushRecords(await Promise.all(batch.map(codec.encodeRecord)));
      await repository.acknowledgeRecords(batch);
    } catch (error) {
      const invalidRecords = hasErrorCode(error, 'invalid_request') ? findInvalidRecords(error, batch) : [];
      if (invalidRecords.length === 0) throw error;
      for (const record of invalidRecords) rejectedVersions.add(record);
    }
  }

  async function pushChanges(): Promise<void> {
    const isRejected = (record: AppRecord): boolean => rejectedVersions.has(record);
    while (true) {
      const batch = await repository.readPendingRecords(MAX_PUSH_RECORD_COUNT, isRejected);
      if (batch.length === 0) break;
      await pushBatch(batch);
    }
    state.setState({ rejectedRecords: (await repository.readPendingRecords(Infinity)).filter(isRejected) });
  }

  async function pullChanges(): Promise<void> {
    while (true) {
      const checkpoint = repository.getCheckpoint();
      const page = await api.pullRecords(checkpoint.cursor);
      const serverClockOffsetMs = Date.parse(page.serverTime) - clock.getTime().getTime();
      const knownRecords = page.records.filter(({ type }) => isKnownRecordType(type));
      await repository.applyServerRecords(await Promise.all(knownRecords.map(codec.decodeRecord)), {
        cursor: page.cursor,
        hasCompletedFirstPull: checkpoint.hasCompletedFirstPull || !page.hasMore,
        serverClockOffsetMs,
      });
      state.setState({ pullProgress: page.progress });
      if (!page.hasMore) return;
    }
  }

  async function exchangeChanges(): Promise<void> {
    await pushChanges();
    try {
      await pullChanges();
    } catch (error) {
      if (!hasErrorCode(error, 'sync_epoch_changed')) throw error;
      await repository.resetSync();
      await exchangeChanges();
    }
  }

  return {
    state,
    syncRecords: () =>
      runLock.runExclusive(async () => {
        // A failure status stays until a run succeeds, so its notice does not flicker on each retry.
        if (state.getState().status === 'idle') state.setState({ status: 'syncing' });
        try {
          await exchangeChanges();
          state.setState({ status: 'idle' });
        } catch (error) {
          state.setState({ status: getFailureStatus(error) });
          throw error;
        }
      }),
  };
}
