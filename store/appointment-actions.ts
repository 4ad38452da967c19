/** Builds the appointment summary on the phone and hands it to the share sheet. */
import { getAppDate } from '@/lib/app-date';
import { buildAppointmentSummary, type SummaryOptions } from '@/lib/appointment/summary';
import { renderSummaryDocument } from '@/lib/appointment/summary-document';
import { JOURNAL_RECORD_TYPES } from '@/lib/journal/journal-sessions';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';

/** Kept after sharing, because the share sheet does not report whether anything was sent. */
export const QUESTIONS_DRAFT: LocalSetting<string> = { name: 'appointmentQuestions', defaultValue: '' };

export async function shareAppointmentSummary(
  { localSettings, reportStorageError, repository, services }: Account,
  options: SummaryOptions,
): Promise<void> {
  try {
    if (options.includesJournal) await repository.loadRecordTypes(JOURNAL_RECORD_TYPES);
  } catch (error) {
    return reportStorageError(error);
  }
  const summary = buildAppointmentSummary(
    repository.collections.getState(),
    options,
    localSettings.getValue(QUESTIONS_DRAFT),
    getAppDate(services.clock.getTime()),
  );
  await services.pdfSharing.sharePdf(renderSummaryDocument(summary, services.locale.getSettings()));
}
