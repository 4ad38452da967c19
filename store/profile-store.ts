/** The server's profile of the member, kept on the phone for offline launches. */
import { Mutex } from 'async-mutex';
import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Profile } from '@/lib/api/types';
import type { EncryptedStorage } from '@/lib/storage/encrypted-storage';

const STORAGE_NAME = 'profile';

export interface ProfileStore {
  state: StoreApi<Profile>;
  /** Stores the profile that `request` returns. Requests run in turn, so an older response cannot win. */
  updateProfile(request: () => Promise<Profile>): Promise<void>;
}

export function readStoredProfile(storage: EncryptedStorage): Promise<Profile | undefined> {
  return storage.readValue(STORAGE_NAME);
}

export async function loadProfileStore(
  storage: EncryptedStorage,
  fetchInitialProfile: () => Promise<Profile>,
): Promise<ProfileStore> {
  const storedProfile = await readStoredProfile(storage);
  const initialProfile = storedProfile ?? (await fetchInitialProfile());
  if (!storedProfile) await storage.writeValues([[STORAGE_NAME, initialProfile]]);

  const state = createStore<Profile>(() => initialProfile);
  const lock = new Mutex();
  return {
    state,
    updateProfile: (request) =>
      lock.runExclusive(async () => {
        const profile = await request();
        if (dequal(profile, state.getState())) return;
        await storage.writeValues([[STORAGE_NAME, profile]]);
        state.setState(profile);
      }),
  };
}
