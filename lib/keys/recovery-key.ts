/** The recovery key: a user key in Crockford base32, followed by two checksum characters. */
import { base32crockford, hex } from '@scure/base';

import type { Cipher } from '@/lib/services/storage';

import { importUserKey, type UserKey } from './keyring';

const ENCODED_KEY_LENGTH = 52;
const CHECKSUM_LENGTH = 2;
const RECOVERY_KEY_LENGTH = ENCODED_KEY_LENGTH + CHECKSUM_LENGTH;
/** The last key character holds one bit and four bits of padding, so it is 0 or G. */
const RECOVERY_KEY_PATTERN = /^[0-9A-HJKMNP-TV-Z]{51}[0G][0-9A-HJKMNP-TV-Z]{2}$/;

export type RecoveryKeyError = 'wrongLength' | 'mistyped' | 'otherAccount' | 'alreadyAdded';
export type RecoveryKeyResult = { keys: UserKey[]; error: null } | { keys: null; error: RecoveryKeyError };

function encodeRecoveryKey(key: UserKey): string {
  const checksum = base32crockford.encode(hex.decode(key.id)).slice(0, CHECKSUM_LENGTH);
  return base32crockford.encode(key.bytes) + checksum;
}

export function listRecoveryKeyGroups(key: UserKey): string[] {
  return encodeRecoveryKey(key).match(/.{1,4}/g) ?? [];
}

/** Returns one line per key. */
export function formatRecoveryKeys(keys: readonly UserKey[]): string {
  return keys.map((key) => listRecoveryKeyGroups(key).join('-')).join('\n');
}

/** Drops separators and applies Crockford's aliases for look-alike characters. */
function normalizeRecoveryKey(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Parses one key or several in a row. At least one must have an id in `expectedKeyIds`. */
export async function parseRecoveryKeys(
  cipher: Cipher,
  input: string,
  expectedKeyIds: readonly (string | null)[],
): Promise<RecoveryKeyResult> {
  const text = normalizeRecoveryKey(input);
  if (text.length === 0 || text.length % RECOVERY_KEY_LENGTH !== 0)
    return { keys: null, error: 'wrongLength' };

  const keys: UserKey[] = [];
  for (let offset = 0; offset < text.length; offset += RECOVERY_KEY_LENGTH) {
    const recoveryKey = text.slice(offset, offset + RECOVERY_KEY_LENGTH);
    if (!RECOVERY_KEY_PATTERN.test(recoveryKey)) return { keys: null, error: 'mistyped' };
    const key = await importUserKey(cipher, base32crockford.decode(recoveryKey.slice(0, ENCODED_KEY_LENGTH)));
    if (encodeRecoveryKey(key) !== recoveryKey) return { keys: null, error: 'mistyped' };
    keys.push(key);
  }
  const isExpected = keys.some(({ id }) => expectedKeyIds.includes(id));
  return isExpected ? { keys, error: null } : { keys: null, error: 'otherAccount' };
}
