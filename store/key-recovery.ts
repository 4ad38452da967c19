/** Opens what a newly entered recovery key protects. */
import type { UserKey } from '@/lib/keys/keyring';
import { parseRecoveryKeys, type RecoveryKeyError } from '@/lib/keys/recovery-key';
import { type Collection, listRecords } from '@/lib/records/collection';
import { getCiphertextKeyId } from '@/lib/records/record-codec';
import { isLockedRecord, isPrivateRecord, RECORD_TYPES } from '@/lib/records/registry';
import type { PrivateRecord } from '@/lib/records/types';
import { createUserStorage } from '@/lib/storage/encrypted-storage';
import { RecordRepository } from '@/lib/storage/record-repository';
import { eraseStoredData, getScopePrefix, listStoredKeyIds } from '@/lib/storage/storage-scope';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';

/** Lets a launch finish an unlock that a kill interrupted. */
const APPLIED_KEY_COUNT: LocalSetting<number> = { name: 'appliedKeyCount', defaultValue: 1 };
/** The keys of which the user has a copy outside the app. */
export const SAVED_KEY_IDS: LocalSetting<string[]> = { name: 'savedKeyIds', defaultValue: [] };

export function markKeysSaved({ localSettings }: Account, keys: readonly UserKey[]): Promise<void> {
  const keyIds = new Set([...localSettings.getValue(SAVED_KEY_IDS), ...keys.map(({ id }) => id)]);
  return localSettings.setValue(SAVED_KEY_IDS, [...keyIds]);
}

async function listLockedRecords({ repository }: Account): Promise<PrivateRecord[]> {
  await repository.loadRecordTypes(RECORD_TYPES);
  const collections: Collection[] = Object.values(repository.collections.getState());
  return collections.flatMap(listRecords).filter(isPrivateRecord).filter(isLockedRecord);
}

/** Takes over the records, sent or not, that this phone stored under `key` before it lost that key. */
async function absorbStorageScope({ repository, services, userId }: Account, key: UserKey): Promise<void> {
  const storage = createUserStorage(services, userId, key);
  await RecordRepository.repairStorage(storage);
  const earlierRepository = await RecordRepository.open(storage, services.clock);
  await repository.mergeRecords(await earlierRepository.readPendingRecords(Infinity));
  await eraseStoredData(services, getScopePrefix({ userId, keyId: key.id }));
}

export async function applyAddedKeys(account: Account): Promise<void> {
  const { codec, keyring, localSettings, repository, services, userId } = account;
  const keys = keyring.listKeys();
  if (keys.length === localSettings.getValue(APPLIED_KEY_COUNT)) return;

  const storedKeyIds = await listStoredKeyIds(services, userId);
  for (const key of keys.slice(1).filter(({ id }) => storedKeyIds.includes(id))) {
    await absorbStorageScope(account, key);
  }
  const wireRecords = await Promise.all((await listLockedRecords(account)).map(codec.encodeRecord));
  await repository.applyServerRecords(await Promise.all(wireRecords.map(codec.decodeRecord)));
  await localSettings.setValue(APPLIED_KEY_COUNT, keys.length);
}

export async function unlockWithRecoveryKey(
  account: Account,
  input: string,
): Promise<RecoveryKeyError | null> {
  const { keyring, profile, services, userId } = account;
  const { keys, error } = await parseRecoveryKeys(services.cipher, input, [
    profile.state.getState().keyId,
    ...(await listStoredKeyIds(services, userId)),
    ...(await listLockedRecords(account)).map(({ ciphertext = '' }) => getCiphertextKeyId(ciphertext)),
  ]);
  if (error) return error;

  for (const key of keys) await keyring.addKey(key);
  await applyAddedKeys(account);
  await markKeysSaved(account, keys);
  return null;
}
