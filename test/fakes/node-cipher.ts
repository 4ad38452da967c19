/** Real AES-256-GCM through Node, in the phone's format. Its calls are synchronous, so fake timers work. */
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import type { Cipher } from '@/lib/services/storage';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const nodeCipher: Cipher = {
  generateKey: async () => new Uint8Array(randomBytes(32)),
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
  importKey: async (key) => ({
    async encryptText(plaintext, additionalData) {
      const nonce = randomBytes(NONCE_LENGTH);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(additionalData));
      return Buffer.concat([
        nonce,
        cipher.update(plaintext, 'utf8'),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64');
    },
    async decryptText(ciphertext, additionalData) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_LENGTH))
        .setAAD(Buffer.from(additionalData))
        .setAuthTag(bytes.subarray(-TAG_LENGTH));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)),
        decipher.final(),
      ]).toString();
    },
  }),
};
