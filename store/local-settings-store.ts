/** Encrypted values that stay on this phone, such as drafts and the running timer. */
import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage } from '@/lib/storage/encrypted-storage';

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
}

export async function loadLocalSettingsStore(
  storage: EncryptedStorage,
  onWriteError: (error: unknown) => void,
): Promise<LocalSettingsStore> {
  const names = await storage.listNames(NAME_PREFIX);
  const entries = await Promise.all(
    names.map(async (name) => [name, await storage.readValue(NAME_PREFIX + name)]),
  );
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
  };
}
