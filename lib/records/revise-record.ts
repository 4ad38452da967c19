/** Builds the next version of a record from a draft. */
import { isPrivateRecord, RECORD_TYPE_DEFINITIONS } from './registry';
import type { AppRecord, RecordDraft } from './types';

/**
 * `updatedAt` is always later than the previous version's, so an edit wins over what the user saw
 * whatever the clocks say. Fields that only a newer release knows carry over from `previous`.
 */
export function reviseRecord(
  previous: AppRecord | undefined,
  draft: RecordDraft,
  serverTimeMs: number,
): AppRecord {
  const updatedAtMs = previous ? Math.max(serverTimeMs, Date.parse(previous.updatedAt) + 1) : serverTimeMs;
  const record = { ...previous, ...draft, updatedAt: new Date(updatedAtMs).toISOString() } as AppRecord;

  if (record.deleted) return { ...record, ...RECORD_TYPE_DEFINITIONS[record.type].erasedFields } as AppRecord;
  if (!isPrivateRecord(record) || record.content === null) return record;

  // New content does not inherit the previous version's key.
  const { ciphertext, keyId, ...fields } = record;
  const previousContent = previous && isPrivateRecord(previous) ? previous.content : null;
  return { ...fields, content: { ...previousContent, ...record.content } } as AppRecord;
}
