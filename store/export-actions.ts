/** Exports from the phone's own records, so it works offline, and imports an export file. */
import { formatIsoDate } from '@/lib/app-date';
import { type CsvTableName, serializeCsvTable } from '@/lib/export/csv-tables';
import {
  ImportFileError,
  MAX_IMPORT_BYTE_COUNT,
  parseExportFile,
  serializeExportFile,
} from '@/lib/export/export-file';
import { type ImportPlan, planImport } from '@/lib/export/import-plan';
import { RECORD_TYPES } from '@/lib/records/registry';

import type { Account } from './account';

const IMPORT_BATCH_SIZE = 1000;

export interface ImportPreview extends ImportPlan {
  fileName: string;
  exportedAt: string;
}

export async function shareJsonExport({ repository, services }: Account): Promise<void> {
  await repository.loadRecordTypes(RECORD_TYPES);
  const now = services.clock.getTime();
  await services.fileSharing.shareFile({
    name: `pebblestep-${formatIsoDate(now)}.json`,
    mimeType: 'application/json',
    text: serializeExportFile(repository.collections.getState(), now),
  });
}

export async function shareCsvExport(
  { repository, services }: Account,
  tableName: CsvTableName,
): Promise<void> {
  await services.fileSharing.shareFile({
    name: `pebblestep-${tableName}-${formatIsoDate(services.clock.getTime())}.csv`,
    mimeType: 'text/csv',
    text: serializeCsvTable(tableName, repository.collections.getState()),
  });
}

/** Changes nothing. Resolves to null when the user cancels, and rejects with an `ImportFileError`. */
export async function pickImportFile({ repository, services }: Account): Promise<ImportPreview | null> {
  const file = await services.fileSharing.pickFile(MAX_IMPORT_BYTE_COUNT);
  if (!file) return null;
  if (!file.bytes) throw new ImportFileError('tooLarge');

  const { exportedAt, records } = parseExportFile(file.bytes);
  await repository.loadRecordTypes(RECORD_TYPES);
  return { ...planImport(records, repository.collections.getState()), fileName: file.name, exportedAt };
}

/** An interrupted import leaves whole batches, and importing the file again adds the rest. */
export async function importRecords(
  { repository }: Account,
  { records }: ImportPlan,
  onProgress: (progress: number) => void,
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += IMPORT_BATCH_SIZE) {
    onProgress(offset / records.length);
    await repository.mergeRecords(records.slice(offset, offset + IMPORT_BATCH_SIZE));
  }
}
