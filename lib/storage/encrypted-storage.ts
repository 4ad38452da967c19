/** JSON values in one scope of a `KeyValueStorage`, each encrypted and bound to its storage key. */
import { Mutex } from 'async-mutex';

import type { UserKey } from '@/lib/keys/keyring';
import type { CipherKey, KeyValueStorage } from '@/lib/services/storage';

import { CorruptValueError, StorageReadError, StorageWriteError } from './storage-errors';
import { getScopePrefix, type StorageServices } from './storage-scope';

const QUARANTINE_PREFIX = 'corrupt/';

export type StorageEntry = readonly [name: string, value: unknown];

export class EncryptedStorage {
  private readonly storage: KeyValueStorage;
  private readonly cipherKey: CipherKey;
  private readonly prefix: string;
  /** Keeps writes in call order, whichever encryption finishes first. */
  private readonly writeLock = new Mutex();
  private isClosed = false;

  constructor(storage: KeyValueStorage, userId: string, key: UserKey) {
    this.storage = storage;
    this.cipherKey = key.cipherKey;
    this.prefix = getScopePrefix({ userId, keyId: key.id });
  }

  /** Returns the names that start with `namePrefix`, without it. */
  async listNames(namePrefix: string): Promise<string[]> {
    const keyPrefix = this.prefix + namePrefix;
    const keys = await this.storage.getAllKeys().catch((cause: unknown) => {
      throw new StorageReadError(`Cannot list namePrefix=${namePrefix}`, { cause });
    });
    return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  /** Resolves to undefined only when nothing is stored under `name`. */
  async readValue<Value>(name: string): Promise<Value | undefined> {
    const key = this.prefix + name;
    const ciphertext = await this.storage.getItem(key).catch((cause: unknown) => {
      throw new StorageReadError(`Cannot read name=${name}`, { cause });
    });
    if (ciphertext === null) return undefined;
    try {
      return JSON.parse(await this.cipherKey.decryptText(ciphertext, key));
    } catch (cause) {
      throw new CorruptValueError(`Cannot decrypt name=${name}`, { cause });
    }
  }

  /** Writes all entries in one transaction. */
  async writeValues(entries: readonly StorageEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.runWrite(async () => {
      const encryptedEntries = entries.map(async ([name, value]): Promise<[string, string]> => {
        const key = this.prefix + name;
        return [key, await this.cipherKey.encryptText(JSON.stringify(value), key)];
      });
      await this.storage.multiSet(await Promise.all(encryptedEntries));
    });
  }

  async removeValues(names: readonly string[]): Promise<void> {
    if (names.length === 0) return;
    await this.runWrite(() => this.storage.multiRemove(names.map((name) => this.prefix + name)));
  }

  /** Moves each value that does not decrypt to `corrupt/<name>`, unchanged. */
  async quarantineCorruptValues(): Promise<void> {
    const names = (await this.listNames('')).filter((name) => !name.startsWith(QUARANTINE_PREFIX));
    for (const name of names) {
      try {
        await this.readValue(name);
      } catch (error) {
        if (!(error instanceof CorruptValueError)) throw error;
        const rawValue = (await this.storage.getItem(this.prefix + name)) ?? '';
        await this.runWrite(() =>
          this.storage.multiSet([[this.prefix + QUARANTINE_PREFIX + name, rawValue]]),
        );
        await this.removeValues([name]);
      }
    }
  }

  /** Waits for queued writes and refuses later ones, so nothing reappears after an erase. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.writeLock.waitForUnlock();
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new StorageWriteError(`Storage with prefix=${this.prefix} is closed`);
    await this.writeLock.runExclusive(write).catch((cause: unknown) => {
      throw new StorageWriteError(`Cannot write under prefix=${this.prefix}`, { cause });
    });
  }
}

export interface UserStorage {
  records: EncryptedStorage;
  settings: EncryptedStorage;
}

export function createUserStorage(services: StorageServices, userId: string, key: UserKey): UserStorage {
  return {
    records: new EncryptedStorage(services.recordStorage, userId, key),
    settings: new EncryptedStorage(services.settingsStorage, userId, key),
  };
}
