import { Buffer } from 'node:buffer';

import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, digest } from 'expo-crypto';

import { cipher } from './cipher';

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
  AESEncryptionKey: { generate: jest.fn(), import: jest.fn(async () => 'native-key') },
  AESKeySize: { AES256: 256 },
  AESSealedData: {
    fromParts: jest.fn((nonce, rest) => ({
      combinedSize: atob(nonce + rest).length,
      ivSize: 12,
      tagSize: 16,
    })),
  },
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
}));

const TEXT = 'よく眠れた 🌙';
const TEXT_BYTES = new TextEncoder().encode(TEXT);
const ADDITIONAL_DATA = { additionalData: new TextEncoder().encode('context') };
const SEALED_BYTES = Uint8Array.from({ length: 12 + TEXT_BYTES.length + 16 }, (_, index) => index);
const CIPHERTEXT = Buffer.from(SEALED_BYTES).toString('base64');

it('generates a 256-bit key natively', async () => {
  const bytes = new Uint8Array(32);
  AESEncryptionKey.generate.mockResolvedValue({ bytes: async () => bytes });

  expect(await cipher.generateKey()).toBe(bytes);
  expect(AESEncryptionKey.generate).toHaveBeenCalledWith(256);
});

it('returns a SHA-256 digest as bytes', async () => {
  digest.mockResolvedValue(Uint8Array.of(1, 2).buffer);

  expect(await cipher.computeSha256(Uint8Array.of(9))).toEqual(Uint8Array.of(1, 2));
  expect(digest).toHaveBeenCalledWith('SHA-256', Uint8Array.of(9));
});

it('encrypts UTF-8 bytes, because the module reads a string as base64, and leaves it the nonce', async () => {
  aesEncryptAsync.mockResolvedValue({ combined: async (format) => `combined as ${format}` });
  const key = await cipher.importKey(new Uint8Array(32));

  expect(await key.encryptText(TEXT, 'context')).toBe('combined as base64');
  expect(aesEncryptAsync).toHaveBeenCalledWith(TEXT_BYTES, 'native-key', ADDITIONAL_DATA);
});

it('passes the nonce and the tagged ciphertext as base64, for the module to decode', async () => {
  aesDecryptAsync.mockResolvedValue(TEXT_BYTES);
  const key = await cipher.importKey(new Uint8Array(32));

  expect(await key.decryptText(CIPHERTEXT, 'context')).toBe(TEXT);
  expect(AESSealedData.fromParts).toHaveBeenLastCalledWith(
    Buffer.from(SEALED_BYTES.subarray(0, 12)).toString('base64'),
    Buffer.from(SEALED_BYTES.subarray(12)).toString('base64'),
  );
  expect(aesDecryptAsync).toHaveBeenLastCalledWith(expect.anything(), 'native-key', ADDITIONAL_DATA);
});

it('ignores the unused end of Android’s output buffer', async () => {
  aesDecryptAsync.mockResolvedValue(Uint8Array.of(...TEXT_BYTES, ...new Uint8Array(16)));
  const key = await cipher.importKey(new Uint8Array(32));

  expect(await key.decryptText(CIPHERTEXT, 'context')).toBe(TEXT);
});
