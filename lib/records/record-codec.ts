/** Converts between the phone's records and wire records. A ciphertext is `v1.<keyId>.<base64>`. */
import type { WireRecord } from '@/lib/api/types';
import type { Keyring } from '@/lib/keys/keyring';

import { isPrivateRecord, RECORD_TYPE_DEFINITIONS } from './registry';
import type { AppRecord, PrivateRecord } from './types';

const CIPHERTEXT_VERSION = 'v1';

type PrivateWireRecord = Extract<WireRecord, { type: PrivateRecord['type'] }>;

export interface RecordCodec {
  /** New content is encrypted with the account's key if this phone has it. */
  encodeRecord(record: AppRecord): Promise<WireRecord>;
  /** A ciphertext that does not decrypt gives a locked record. */
  decodeRecord(record: WireRecord): Promise<AppRecord>;
}

export function getCiphertextKeyId(ciphertext: string): string | null {
  return ciphertext.split('.')[1] ?? null;
}

function isPrivateWireRecord(record: WireRecord): record is PrivateWireRecord {
  return RECORD_TYPE_DEFINITIONS[record.type].isEndToEndEncrypted === true;
}

export function createRecordCodec(
  userId: string,
  keyring: Keyring,
  getAccountKeyId: () => string | null,
): RecordCodec {
  function getAdditionalData({ type, id }: AppRecord | WireRecord): string {
    return `${userId}/${type}/${id}`;
  }

  async function decryptContent(record: PrivateWireRecord, ciphertext: string): Promise<unknown> {
    const [version, keyId, payload] = ciphertext.split('.');
    const key = keyring.findKey(keyId);
    if (version !== CIPHERTEXT_VERSION || !key || !payload) return null;
    try {
      return JSON.parse(await key.cipherKey.decryptText(payload, getAdditionalData(record)));
    } catch {
      // One altered ciphertext must not stop the other records from syncing.
      return null;
    }
  }

  return {
    async encodeRecord(record) {
      if (!isPrivateRecord(record)) return record;
      const { content, keyId, ciphertext = null, ...fields } = record;
      if (content === null) return { ...fields, ciphertext };

      // A pulled version keeps its key, because the phone that wrote it may have no other.
      const key = keyring.findKey(keyId) ?? keyring.findKey(getAccountKeyId()) ?? keyring.getPrimaryKey();
      const payload = await key.cipherKey.encryptText(JSON.stringify(content), getAdditionalData(record));
      return { ...fields, ciphertext: `${CIPHERTEXT_VERSION}.${key.id}.${payload}` };
    },

    async decodeRecord(record) {
      if (!isPrivateWireRecord(record)) return record;
      const { ciphertext, ...fields } = record;
      if (ciphertext === null) return { ...fields, content: null };

      const content = await decryptContent(record, ciphertext);
      if (content === null) return { ...fields, content, ciphertext };
      const keyId = getCiphertextKeyId(ciphertext);
      return { ...fields, content, ...(keyId !== keyring.getPrimaryKey().id && { keyId }) } as PrivateRecord;
    },
  };
}
