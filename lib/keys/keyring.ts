/** One user's encryption keys on this phone. */
import { base64, hex } from '@scure/base';

import type { Services } from '@/lib/services';
import type { Cipher, CipherKey, SecretStorage } from '@/lib/services/storage';

const KEY_ID_BYTE_COUNT = 8;

export interface UserKey {
  /** The key's fingerprint, which is all that the server learns about it. */
  id: string;
  bytes: Uint8Array;
  cipherKey: CipherKey;
}

export interface Keyring {
  listKeys(): readonly UserKey[];
  findKey(keyId: string | null | undefined): UserKey | undefined;
  /** The first key, which encrypts everything that this phone writes. Throws on an empty keyring. */
  getPrimaryKey(): UserKey;
  addKey(key: UserKey): Promise<void>;
  generateKeyIfEmpty(): Promise<void>;
}

function getSecretName(userId: string): string {
  return `keys.${userId}`;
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
  async function readKeys(): Promise<UserKey[]> {
    const encodedKeys: string[] = JSON.parse((await secretStorage.getSecret(getSecretName(userId))) ?? '[]');
    return Promise.all(encodedKeys.map((encodedKey) => importUserKey(cipher, base64.decode(encodedKey))));
  }

  let keys = await readKeys();

  async function addKey(key: UserKey): Promise<void> {
    // Secure storage can return null while the phone is locked. A second read keeps the keys it hid.
    const keysById = new Map([...keys, ...(await readKeys()), key].map((entry) => [entry.id, entry]));
    const mergedKeys = [...keysById.values()];
    const encodedKeys = mergedKeys.map(({ bytes }) => base64.encode(bytes));
    await secretStorage.setSecret(getSecretName(userId), JSON.stringify(encodedKeys));
    keys = mergedKeys;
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

export function deleteKeyring(secretStorage: SecretStorage, userId: string): Promise<void> {
  return secretStorage.deleteSecret(getSecretName(userId));
}
