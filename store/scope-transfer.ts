/** Moves what this phone stored under another key or user id into the open account. */
import type { UserKey } from '@/lib/keys/keyring';
import { isLockedRecord, isPrivateRecord } from '@/lib/records/registry';
import type { AppRecord } from '@/lib/records/types';
import { createUserStorage } from '@/lib/storage/encrypted-storage';
import { PartitionStore } from '@/lib/storage/partition-store';
import { RecordRepository } from '@/lib/storage/record-repository';
import { eraseStoredData, getScopePrefix } from '@/lib/storage/storage-scope';

import type { Account } from './account';

export interface SourceScope {
  userId: string;
  key: UserKey;
}

/** Content keeps the key that it was written under, which the member's other phones may have. */
function assignKeyId(record: AppRecord, keyId: string): AppRecord {
  return isPrivateRecord(record) && record.content !== null ? { keyId, ...record } : record;
}

/** Erases the source last, so a kill or a failed write only repeats the transfer. */
export async function transferScope(account: Account, { userId, key }: SourceScope): Promise<void> {
  const { localSettings, repository, services } = account;
  const source = createUserStorage(services, userId, key);
  await RecordRepository.repairStorage(source);
  const records = await new PartitionStore(source.records).loadAllRecords();
  // A ciphertext is bound to its user id, so it could never be decrypted in another account.
  const transferableRecords =
    userId === account.userId
      ? records.map((record) => assignKeyId(record, key.id))
      : records.filter((record) => !isLockedRecord(record));
  await repository.mergeRecords(transferableRecords);
  await localSettings.copyMissingValues(source.settings);
  await eraseStoredData(services, getScopePrefix({ userId, keyId: key.id }));
}
