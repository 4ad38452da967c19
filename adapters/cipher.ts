/** `Cipher` on expo-crypto's native AES-GCM. Every input is bytes, because a string is read as base64. */
import { toByteArray } from 'base64-js';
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
        // On Android, fromCombined accepts only bytes, although its type allows base64.
        const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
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
