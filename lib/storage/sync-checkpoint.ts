/** How far this phone has pulled. It is stored with the records, so both commit together. */
import { RECORD_SCHEMA_HASH } from '@/lib/records/registry';

import type { EncryptedStorage } from './encrypted-storage';

export const CHECKPOINT_NAME = 'checkpoint';

export interface SyncCheckpoint {
  cursor: string | null;
  hasCompletedFirstPull: boolean;
  /** The server's time minus the phone's. */
  serverClockOffsetMs: number;
  /** Of the release that reached `cursor`, which skipped the records that it did not support. */
  recordSchemaHash: number;
}

export const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: null,
  hasCompletedFirstPull: false,
  serverClockOffsetMs: 0,
  recordSchemaHash: RECORD_SCHEMA_HASH,
};

/** A release that supports more records starts without a cursor, to pull what earlier releases skipped. */
export async function readCheckpoint(storage: EncryptedStorage): Promise<SyncCheckpoint | undefined> {
  const checkpoint = await storage.readValue<SyncCheckpoint>(CHECKPOINT_NAME);
  if (!checkpoint || checkpoint.recordSchemaHash === RECORD_SCHEMA_HASH) return checkpoint;
  return { ...checkpoint, cursor: null, recordSchemaHash: RECORD_SCHEMA_HASH };
}
