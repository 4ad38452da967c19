/** How far this phone has pulled. It is stored with the records, so both commit together. */
import { RECORD_TYPES } from '@/lib/records/registry';

import type { EncryptedStorage } from './encrypted-storage';

export const CHECKPOINT_NAME = 'checkpoint';

export interface SyncCheckpoint {
  cursor: string | null;
  hasCompletedFirstPull: boolean;
  /** The server's time minus the phone's. */
  serverClockOffsetMs: number;
  /** The types known when `cursor` was reached. Records of other types were skipped. */
  recordTypes: readonly string[];
}

export const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: null,
  hasCompletedFirstPull: false,
  serverClockOffsetMs: 0,
  recordTypes: RECORD_TYPES,
};

/** A release that adds a record type starts without a cursor, to pull what earlier releases skipped. */
export async function readCheckpoint(storage: EncryptedStorage): Promise<SyncCheckpoint | undefined> {
  const checkpoint = await storage.readValue<SyncCheckpoint>(CHECKPOINT_NAME);
  if (!checkpoint || RECORD_TYPES.every((type) => checkpoint.recordTypes.includes(type))) return checkpoint;
  return { ...checkpoint, cursor: null, recordTypes: RECORD_TYPES };
}
