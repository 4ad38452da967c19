/** Encrypted values that stay on this phone, such as drafts and the running timer. */
import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage, StorageEntry } from '@/lib/storage/encrypted-storage';

const NAME_PREFIX = 'settings/';

/** Declared by the feature that owns it. `Value` must survive JSON, and is part of the stored format. */
export interface LocalSetting<Value> {
  name: string;
  defaultValue: Value;
}

export interface LocalSettingsStore {
  state: StoreApi<Record<string, unknown>>;
  getValue<Value>(setting: LocalSetting<Value>): Value;
  /** Updates the state at once. The default value is removed from storage instead of written. */
  setValue<Value>(setting: LocalSetting<Value>, value: Value): Promise<void>;
  /** Copies each setting of `source` that has its default value here. Rejects if the write fails. */
  copyMissingValues(source: EncryptedStorage): Promise<void>;
}

async function readEntries(storage: EncryptedStorage): Promise<StorageEntry[]> {
  const names = await storage.listNames(NAME_PREFIX);
  return Promise.all(names.map(async (name) => [name, await storage.readValue(NAME_PREFIX + name)] as const));
}

export async function loadLocalSettingsStore(
  storage: EncryptedStorage,
  onWriteError: (error: unknown) => void,
): Promise<LocalSettingsStore> {
  const entries = await readEntries(storage);
  const state = createStore<Record<string, unknown>>(() => Object.fromEntries(entries));

  return {
    state,
    getValue<Value>({ name, defaultValue }: LocalSetting<Value>) {
      const value = state.getState()[name];
      return value === undefined ? defaultValue : (value as Value);
    },
    setValue({ name, defaultValue }, value) {
      const isDefault = dequal(value, defaultValue);
      state.setState({ [name]: isDefault ? undefined : value });
      const write = isDefault
        ? storage.removeValues([NAME_PREFIX + name])
        : storage.writeValues([[NAME_PREFIX + name, value]]);
      return write.catch(onWriteError);
    },
    async copyMissingValues(source) {
      const missingEntries = (await readEntries(source)).filter(
        ([name]) => state.getState()[name] === undefined,
      );
      await storage.writeValues(missingEntries.map(([name, value]) => [NAME_PREFIX + name, value]));
      state.setState(Object.fromEntries(missingEntries));
    },
  };
}
