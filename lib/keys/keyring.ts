/** One user's encryption keys on this phone. */
import { base64, hex } from '@scure/base';
import * as v from 'valibot';

import type { Services } from '@/lib/services';
import type { Cipher, CipherKey, SecretStorage } from '@/lib/services/storage';
import { readSecretValue, writeSecretValue } from '@/lib/storage/secret-values';

const KEY_ID_BYTE_COUNT = 8;
const EncodedKeysSchema = v.array(v.pipe(v.string(), v.base64(), v.length(44)));

export interface UserKey {
  /** The key's fingerprint, which is all that the server learns about it. */
  id: string;
  bytes: Uint8Array;
  cipherKey: CipherKey;
}

export interface Keyring {
  listKeys(): readonly UserKey[];
  findKey(keyId: string | null | undefined): UserKey | undefined;
  /** The first key, which encrypts this phone's storage. Throws on an empty keyring. */
  getPrimaryKey(): UserKey;
  addKey(key: UserKey): Promise<void>;
  generateKeyIfEmpty(): Promise<void>;
}

function getSecretName(userId: string): string {
  return `keys.${userId}`;
}

function getReplacementName(userId: string): string {
  return `${getSecretName(userId)}.replacement`;
}

/** Returns the stored keys and the name of the secret that takes new ones. */
async function readEncodedKeys(
  secretStorage: SecretStorage,
  userId: string,
): Promise<{ name: string; encodedKeys: string[] }> {
  const readSecret = (name: string): Promise<string[] | null> =>
    readSecretValue(secretStorage, name, EncodedKeysSchema);
  const name = getSecretName(userId);
  const replacementKeys = await readSecret(getReplacementName(userId));
  if (!replacementKeys) return { name, encodedKeys: (await readSecret(name)) ?? [] };

  const originalKeys = await readSecret(name).catch(() => null);
  return {
    name: getReplacementName(userId),
    encodedKeys: [...new Set(replacementKeys.concat(originalKeys ?? []))],
  };
}

export async function importUserKey(cipher: Cipher, bytes: Uint8Array): Promise<UserKey> {
  const digest = await cipher.computeSha256(bytes);
  return {
    id: hex.encode(digest.slice(0, KEY_ID_BYTE_COUNT)),
    bytes,
    cipherKey: await cipher.importKey(bytes),
  };
}

export async function loadKeyring(
  { cipher, secretStorage }: Pick<Services, 'cipher' | 'secretStorage'>,
  userId: string,
): Promise<Keyring> {
  function importKeys(encodedKeys: string[]): Promise<UserKey[]> {
    return Promise.all(encodedKeys.map((encodedKey) => importUserKey(cipher, base64.decode(encodedKey))));
  }

  let keys = await importKeys((await readEncodedKeys(secretStorage, userId)).encodedKeys);

  async function addKey(key: UserKey): Promise<void> {
    // Secure storage can return null while the phone is locked. A second read keeps the keys it hid.
    const { name, encodedKeys } = await readEncodedKeys(secretStorage, userId);
    const loadedKeys = keys.map(({ bytes }) => base64.encode(bytes));
    const mergedKeys = [...new Set([...loadedKeys, ...encodedKeys, base64.encode(key.bytes)])];
    await writeSecretValue(secretStorage, name, mergedKeys);
    keys = await importKeys(mergedKeys);
  }

  return {
    listKeys: () => keys,
    findKey: (keyId) => keys.find(({ id }) => id === keyId),
    getPrimaryKey() {
      if (!keys[0]) throw new Error(`The keyring of userId=${userId} is empty`);
      return keys[0];
    },
    addKey,
    async generateKeyIfEmpty() {
      if (keys.length === 0) await addKey(await importUserKey(cipher, await cipher.generateKey()));
    },
  };
}

/** Starts an empty keyring beside an unreadable one, whose keys return if it becomes readable again. */
export async function repairKeyring(secretStorage: SecretStorage, userId: string): Promise<void> {
  const isReadable = await secretStorage.getSecret(getSecretName(userId)).then(
    () => true,
    () => false,
  );
  if (isReadable || (await secretStorage.getSecret(getReplacementName(userId)))) return;
  await writeSecretValue(secretStorage, getReplacementName(userId), []);
}

export async function deleteKeyring(secretStorage: SecretStorage, userId: string): Promise<void> {
  await secretStorage.deleteSecret(getSecretName(userId));
  await secretStorage.deleteSecret(getReplacementName(userId));
}
