/** One user's opened storage and sync client. Feature stores and actions are built on it. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import type { MemberApi } from '@/lib/api/member-api';
import type { Profile } from '@/lib/api/types';
import type { Keyring } from '@/lib/keys/keyring';
import { createRecordCodec, type RecordCodec } from '@/lib/records/record-codec';
import type { Unsubscribe } from '@/lib/services/device';
import { createUserStorage } from '@/lib/storage/encrypted-storage';
import { type DraftBuilder, RecordRepository } from '@/lib/storage/record-repository';
import { StorageReadError, StorageWriteError } from '@/lib/storage/storage-errors';
import { createSyncClient, type SyncClient } from '@/lib/sync/sync-client';

import type { Environment } from './environment';
import { loadLocalSettingsStore, type LocalSettingsStore } from './local-settings-store';
import { loadProfileStore, type ProfileStore } from './profile-store';

/** A signed-in user whose storage is not open yet. */
export interface Identity {
  userId: string;
  api: MemberApi;
  keyring: Keyring;
  /** Null on an ordinary launch. */
  signInProfile: Profile | null;
}

export interface Account extends Environment, Identity {
  codec: RecordCodec;
  localSettings: LocalSettingsStore;
  profile: ProfileStore;
  repository: RecordRepository;
  sync: SyncClient;
  /** Resolves to false if nothing was stored, after showing the failure to the user. */
  saveRecords(buildDrafts: DraftBuilder): Promise<boolean>;
  /** Shows a storage error to the user, and rethrows any other error. */
  reportStorageError(error: unknown): void;
  /** Registers a function that stops a subscription or timer when the account closes. */
  addCleanup(cleanup: Unsubscribe): void;
  close(): Promise<void>;
}

export async function openAccount(
  environment: Environment,
  identity: Identity,
  onUnreadableStorage: () => void,
): Promise<Account> {
  const { services, toasts } = environment;
  const { userId, api, keyring, signInProfile } = identity;
  const cleanups: Unsubscribe[] = [];
  let isClosed = false;

  function reportStorageError(error: unknown): void {
    if (isClosed) return;
    if (error instanceof StorageReadError) onUnreadableStorage();
    else if (error instanceof StorageWriteError) toasts.showToast({ message: COMMON_STRINGS.saveError });
    else throw error;
  }

  const storage = createUserStorage(services, userId, keyring.getPrimaryKey());
  const profile = await loadProfileStore(storage.settings, async () => signInProfile ?? api.getProfile());
  const localSettings = await loadLocalSettingsStore(storage.settings, reportStorageError);
  const repository = await RecordRepository.open(storage, services.clock);
  const codec = createRecordCodec(userId, keyring, () => profile.state.getState().keyId);
  const sync = createSyncClient({ api, clock: services.clock, codec, repository });

  return {
    ...environment,
    ...identity,
    codec,
    localSettings,
    profile,
    repository,
    sync,
    reportStorageError,
    async saveRecords(buildDrafts) {
      try {
        await repository.saveRecords(buildDrafts);
        return true;
      } catch (error) {
        reportStorageError(error);
        return false;
      }
    },
    addCleanup(cleanup) {
      cleanups.push(cleanup);
    },
    async close() {
      isClosed = true;
      sync.stop();
      for (const cleanup of cleanups.splice(0)) cleanup();
      await Promise.all([storage.records.close(), storage.settings.close()]);
    },
  };
}
