/** `Cipher` on expo-crypto's native AES-GCM. Text is passed as bytes, because a string is read as base64. */
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';

import type { Cipher } from '@/lib/services/storage';

/** The 12-byte nonce is a whole number of base64 groups, so each part of a ciphertext decodes by itself. */
const NONCE_BASE64_LENGTH = 16;

export const cipher: Cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate(AESKeySize.AES256)).bytes();
  },

  async computeSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)));
  },

  async importKey(bytes) {
    const key = await AESEncryptionKey.import(bytes);
    const encoder = new TextEncoder();
    return {
      async encryptText(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(encoder.encode(plaintext), key, {
          additionalData: encoder.encode(additionalData),
        });
        return sealedData.combined('base64');
      },
      async decryptText(ciphertext, additionalData) {
        // fromParts decodes base64 natively. On Android, fromCombined accepts only bytes, despite its type.
        const sealedData = AESSealedData.fromParts(
          ciphertext.slice(0, NONCE_BASE64_LENGTH),
          ciphertext.slice(NONCE_BASE64_LENGTH),
        );
        const plaintext = await aesDecryptAsync(sealedData, key, {
          additionalData: encoder.encode(additionalData),
        });
        // Android returns a buffer of Cipher.getOutputSize bytes, which is only an upper bound.
        const { combinedSize, ivSize, tagSize } = sealedData;
        return new TextDecoder().decode(plaintext.subarray(0, combinedSize - ivSize - tagSize));
      },
    };
  },
};
