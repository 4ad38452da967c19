/** Reduces the state of sync to the one thing that Settings says about it. */
import type { SyncState } from '@/lib/sync/sync-client';

export type SyncSummary = 'saved' | 'sending' | 'waiting' | 'rejected' | 'error' | 'signInExpired';

interface SyncSummaryInput extends Pick<SyncState, 'status' | 'rejectedRecords'> {
  isOnline: boolean;
  /** Includes the rejected records, which stay in the outbox. */
  pendingChangeCount: number;
}

export function summarizeSync({
  status,
  rejectedRecords,
  isOnline,
  pendingChangeCount,
}: SyncSummaryInput): SyncSummary {
  if (status === 'signInExpired') return 'signInExpired';
  if (status === 'error' && isOnline) return 'error';
  if (pendingChangeCount === 0) return 'saved';
  if (pendingChangeCount <= rejectedRecords.length) return 'rejected';
  return isOnline && status !== 'offline' ? 'sending' : 'waiting';
}
