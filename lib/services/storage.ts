/** Interfaces to persistent storage and encryption. */

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  /** Writes all entries in one transaction. */
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Names hold only letters, digits, ".", "-" and "_". Values stay under 2 KB. */
export interface SecretStorage {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

/** AES-256-GCM. A ciphertext is the base64 of a 12-byte nonce, the encrypted UTF-8 and a 16-byte tag. */
export interface CipherKey {
  encryptText(plaintext: string, additionalData: string): Promise<string>;
  decryptText(ciphertext: string, additionalData: string): Promise<string>;
}

export interface Cipher {
  generateKey(): Promise<Uint8Array>;
  importKey(bytes: Uint8Array): Promise<CipherKey>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
}
