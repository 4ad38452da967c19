/** Pushes the outbox and pulls changes. No request is made under the repository's lock. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, isConnectionError } from '@/lib/api/api-error';
import type { MemberApi } from '@/lib/api/member-api';
import type { WireRecord } from '@/lib/api/types';
import { listLockedRecords } from '@/lib/records/locked-records';
import type { RecordCodec } from '@/lib/records/record-codec';
import { isSupportedRecord, RECORD_TYPES } from '@/lib/records/registry';
import type { AppRecord } from '@/lib/records/types';
import type { Clock } from '@/lib/services/device';
import type { RecordRepository } from '@/lib/storage/record-repository';
import type { SyncCheckpoint } from '@/lib/storage/sync-checkpoint';

import { createOutboxPusher } from './outbox-pusher';
import { enforceRetryAfter } from './retry-after';

type SyncStatus = 'idle' | 'syncing' | 'offline' | 'signInExpired' | 'error';

export interface SyncState {
  status: SyncStatus;
  /** From 0 to 1, through the account's history. */
  pullProgress: number;
  /** Invalid or over a limit. Each stays in the outbox, and is sent again after an edit or a restart. */
  rejectedRecords: readonly AppRecord[];
}

export interface SyncClient {
  state: StoreApi<SyncState>;
  /** Runs one push and pull after any run in progress. Rejects with the error that stopped it. */
  syncRecords(): Promise<void>;
  /** Decodes every locked record again, with the keys that the keyring has now. */
  decryptLockedRecords(): Promise<void>;
  /** Refuses every later request, also of a run in progress. */
  stop(): void;
}

interface SyncDependencies {
  api: Pick<MemberApi, 'pushRecords' | 'pullRecords'>;
  clock: Clock;
  codec: RecordCodec;
  repository: RecordRepository;
}

function getFailureStatus(error: unknown): SyncStatus {
  if (hasErrorCode(error, 'sign_in_expired')) return 'signInExpired';
  return isConnectionError(error) ? 'offline' : 'error';
}

export function createSyncClient({ api, clock, codec, repository }: SyncDependencies): SyncClient {
  const state = createStore<SyncState>(() => ({ status: 'idle', pullProgress: 0, rejectedRecords: [] }));
  const runLock = new Mutex();
  /** Keeps an unlock from missing a page that is decoded but not stored yet. */
  const decodeLock = new Mutex();
  const pushRecords = enforceRetryAfter(clock, api.pushRecords);
  const pullRecords = enforceRetryAfter(clock, api.pullRecords);
  let isStopped = false;

  function throwIfStopped(): void {
    if (isStopped) throw new Error('The sync client is stopped');
  }

  const pusher = createOutboxPusher(repository, async (batch) => {
    const wireRecords = await Promise.all(batch.map(codec.encodeRecord));
    throwIfStopped();
    await pushRecords(wireRecords);
  });

  async function applyWireRecords(records: WireRecord[], update?: Partial<SyncCheckpoint>): Promise<void> {
    await repository.applyServerRecords(await Promise.all(records.map(codec.decodeRecord)), update);
  }

  async function pullChanges(): Promise<void> {
    while (true) {
      throwIfStopped();
      const checkpoint = repository.getCheckpoint();
      const page = await pullRecords(checkpoint.cursor);
      const update = {
        cursor: page.cursor,
        hasCompletedFirstPull: checkpoint.hasCompletedFirstPull || !page.hasMore,
        serverClockOffsetMs: Date.parse(page.serverTime) - clock.getTime().getTime(),
      };
      await decodeLock.runExclusive(() => applyWireRecords(page.records.filter(isSupportedRecord), update));
      state.setState({ pullProgress: page.progress });
      if (!page.hasMore) return;
    }
  }

  /** Pulls after a failed push too, then rejects with the push's error. */
  async function pushAndPull(): Promise<void> {
    try {
      state.setState({ rejectedRecords: await pusher.pushOutbox() });
    } catch (pushError) {
      await pullChanges();
      // The server is reachable, so a push with no response may have been too large for the connection.
      if (isConnectionError(pushError)) pusher.halveBatchSize();
      throw pushError;
    }
    await pullChanges();
  }

  async function exchangeChanges(): Promise<void> {
    try {
      // Only a cursor's epoch reveals that a restore has undone a push, so a cursor comes first.
      if (repository.getCheckpoint().cursor === null) await pullChanges();
      await pushAndPull();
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
    decryptLockedRecords: () =>
      decodeLock.runExclusive(async () => {
        await repository.loadRecordTypes(RECORD_TYPES);
        const lockedRecords = listLockedRecords(repository.collections.getState());
        await applyWireRecords(await Promise.all(lockedRecords.map(codec.encodeRecord)));
      }),
    stop() {
      isStopped = true;
    },
  };
}
