/** Decides between two versions of one record. */
import { dequal } from 'dequal/lite';

import type { AppRecord } from './types';

/** Returns whether `incoming` replaces `stored`. */
export type ConflictRule = (incoming: AppRecord, stored: AppRecord) => boolean;

export const isLaterVersion: ConflictRule = (incoming, stored) => incoming.updatedAt > stored.updatedAt;

/** The server's version wins a tie, because the server has already kept it. */
export const shouldAcceptServerRecord: ConflictRule = (incoming, stored) =>
  incoming.updatedAt >= stored.updatedAt && !dequal(incoming, stored);

export function selectLatestVersions(records: readonly AppRecord[]): AppRecord[] {
  const recordsByKey = new Map<string, AppRecord>();
  for (const record of records) {
    const key = `${record.type}/${record.id}`;
    const otherVersion = recordsByKey.get(key);
    if (!otherVersion || isLaterVersion(record, otherVersion)) recordsByKey.set(key, record);
  }
  return [...recordsByKey.values()];
}
