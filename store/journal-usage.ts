/** Keeps the server's count of remaining messages on the phone, for restarts and offline use. */
import { ApiError } from '@/lib/api/api-error';
import { formatIsoDate } from '@/lib/app-date';
import type { UsageReport } from '@/lib/journal/message-limit';
import { isPremiumActive } from '@/lib/plan';

import type { Account } from './account';
import { CHAT_DRAFT } from './journal-actions';
import type { LocalSetting } from './local-settings-store';

export const USAGE_REPORT: LocalSetting<UsageReport | null> = { name: 'journalUsage', defaultValue: null };

/** A failed refresh leaves the stored values in place. The next visit to the journal tries again. */
function handleRefreshError(account: Account, error: unknown): void {
  if (!(error instanceof ApiError)) account.reportStorageError(error);
}

/** The server counts a message on the date of its request, even if the response arrives after midnight. */
export async function storeUsage(
  account: Account,
  requestedAt: Date,
  remainingMessageCount: number | null,
): Promise<void> {
  const { api, localSettings, profile } = account;
  const isUnlimited = remainingMessageCount === null;
  // The plan changed since this phone last read the profile.
  if (isUnlimited !== isPremiumActive(profile.state.getState(), requestedAt)) {
    profile.updateProfile(api.getProfile).catch((error: unknown) => handleRefreshError(account, error));
  }
  await localSettings.setValue(
    USAGE_REPORT,
    isUnlimited ? null : { date: formatIsoDate(requestedAt), remainingMessageCount },
  );
}

export async function refreshUsage(account: Account): Promise<void> {
  const { api, localSettings, services } = account;
  // The server's count includes a pending message, which it takes back if no reply comes.
  if (localSettings.getValue(CHAT_DRAFT).pendingMessage) return;
  const requestedAt = services.clock.getTime();
  const previousReport = localSettings.getValue(USAGE_REPORT);
  try {
    const { remainingMessageCount } = await api.getJournalUsage();
    const hasNewerReport = localSettings.getValue(USAGE_REPORT) !== previousReport;
    if (!hasNewerReport) await storeUsage(account, requestedAt, remainingMessageCount);
  } catch (error) {
    handleRefreshError(account, error);
  }
}
