/** `KeyValueStorage` on expo-sqlite's key-value store. */
import { Semaphore } from 'async-mutex';
import SqliteStorage from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from '@/lib/services/storage';

/**
 * The store writes on a second connection with no busy timeout, so a write that overlaps another call
 * can fail with "database is locked". Reads share the semaphore, and a write takes all of it.
 */
const MAX_CONCURRENT_READS = 64;
const semaphore = new Semaphore(MAX_CONCURRENT_READS);

export const recordStorage: KeyValueStorage = {
  getItem: (key) => semaphore.runExclusive(() => SqliteStorage.getItem(key)),
  getAllKeys: () => semaphore.runExclusive(() => SqliteStorage.getAllKeys()),
  multiSet: (entries) => semaphore.runExclusive(() => SqliteStorage.multiSet(entries), MAX_CONCURRENT_READS),
  multiRemove: (keys) => semaphore.runExclusive(() => SqliteStorage.multiRemove(keys), MAX_CONCURRENT_READS),
};
