/** Lists the loaded records that this phone cannot decrypt. */
import { type Collections, createPartitionedQuery } from './collection';
import { isLockedRecord, isPrivateRecord, RECORD_TYPE_DEFINITIONS, RECORD_TYPES } from './registry';
import type { AppRecord, PrivateRecord } from './types';

const PRIVATE_TYPES = RECORD_TYPES.filter((type) => RECORD_TYPE_DEFINITIONS[type].isEndToEndEncrypted);

const queryLockedRecords = createPartitionedQuery((records: AppRecord[]) =>
  records.filter(isPrivateRecord).filter(isLockedRecord),
);

export function listLockedRecords(collections: Collections): PrivateRecord[] {
  return PRIVATE_TYPES.flatMap((type) => queryLockedRecords(collections[type]));
}

export function hasLockedRecords(collections: Collections): boolean {
  return PRIVATE_TYPES.some((type) => queryLockedRecords(collections[type]).length > 0);
}
