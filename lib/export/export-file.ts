/** Writes and reads the versioned JSON export. */
import * as v from 'valibot';

import type { Collection, Collections } from '@/lib/records/collection';
import { isLockedRecord, isPrivateRecord, RECORD_TYPES } from '@/lib/records/registry';
import type { AppRecord } from '@/lib/records/types';

import { RecordSchema, TimestampSchema } from './record-schema';

const FORMAT_NAME = 'pebblestep-export';
const FORMAT_VERSION = 1;
export const MAX_IMPORT_BYTE_COUNT = 150_000_000;

const HeaderSchema = v.object({ format: v.literal(FORMAT_NAME) });
const NewerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });
const ExportFileSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  exportedAt: TimestampSchema,
  records: v.array(RecordSchema),
});

export type ExportFile = v.InferOutput<typeof ExportFileSchema>;
export type ImportFailureCause =
  'tooLarge' | 'empty' | 'notUtf8' | 'notAnExport' | 'invalidJson' | 'newerVersion' | 'invalidValue';

export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';
  readonly code: ImportFailureCause;
  /** The location of an invalid value, such as `records.12.title`. */
  readonly path: string | null;

  constructor(code: ImportFailureCause, path: string | null = null) {
    super(`Cannot import the file: code=${code}, path=${path}`);
    this.code = code;
    this.path = path;
  }
}

/** A deleted task that was done still carries its points. */
function isExported(record: AppRecord): boolean {
  return record.deleted ? record.type === 'task' && record.status === 'done' : !isLockedRecord(record);
}

function serializeRecord(record: AppRecord): string {
  return JSON.stringify(isPrivateRecord(record) ? { ...record, keyId: undefined } : record);
}

/** Puts one record on each line, which keeps a large file both small and readable. */
export function serializeExportFile(collections: Collections, now: Date): string {
  const recordLines = RECORD_TYPES.flatMap((type) => {
    const collection: Collection = collections[type];
    return [...collection.values()].flatMap((partition) =>
      [...partition.values()].filter(isExported).map(serializeRecord),
    );
  });
  const header = `"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":"${now.toISOString()}"`;
  return `{${header},"records":[\n${recordLines.join(',\n')}\n]}\n`;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('notUtf8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (text.trim() === '') throw new ImportFileError('empty');
    throw new ImportFileError(text.includes(FORMAT_NAME) ? 'invalidJson' : 'notAnExport');
  }
}

/** Validates the whole file, and throws an `ImportFileError` that names the first fault. */
export function parseExportFile(bytes: Uint8Array): ExportFile {
  const json = parseJson(decodeText(bytes));
  if (!v.is(HeaderSchema, json)) throw new ImportFileError('notAnExport');
  if (v.is(NewerVersionSchema, json)) throw new ImportFileError('newerVersion');

  const result = v.safeParse(ExportFileSchema, json, { abortEarly: true });
  if (!result.success) throw new ImportFileError('invalidValue', v.getDotPath(result.issues[0]));
  return result.output;
}
