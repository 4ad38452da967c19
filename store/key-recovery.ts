/** Opens what a newly entered recovery key protects. */
import type { UserKey } from '@/lib/keys/keyring';
import { parseRecoveryKeys, type RecoveryKeyError } from '@/lib/keys/recovery-key';
import { listLockedRecords } from '@/lib/records/locked-records';
import { getCiphertextKeyId } from '@/lib/records/record-codec';
import { RECORD_TYPES } from '@/lib/records/registry';
import { listStoredKeyIds } from '@/lib/storage/storage-scope';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';
import { transferScope } from './scope-transfer';

/** The added keys whose records are open. It lets a launch finish an unlock that a kill interrupted. */
const APPLIED_KEY_IDS: LocalSetting<string[]> = { name: 'appliedKeyIds', defaultValue: [] };
/** The keys of which the user has a copy outside the app. */
export const SAVED_KEY_IDS: LocalSetting<string[]> = { name: 'savedKeyIds', defaultValue: [] };

export function markKeysSaved({ localSettings }: Account, keys: readonly UserKey[]): Promise<void> {
  const keyIds = new Set([...localSettings.getValue(SAVED_KEY_IDS), ...keys.map(({ id }) => id)]);
  return localSettings.setValue(SAVED_KEY_IDS, [...keyIds]);
}

export async function applyAddedKeys(account: Account): Promise<void> {
  const { keyring, localSettings, services, sync, userId } = account;
  const addedKeys = keyring.listKeys().slice(1);
  if (addedKeys.every(({ id }) => localSettings.getValue(APPLIED_KEY_IDS).includes(id))) return;

  // The phone may hold records, sent or not, from before it lost one of these keys.
  const storedKeyIds = await listStoredKeyIds(services, userId);
  for (const key of addedKeys.filter(({ id }) => storedKeyIds.includes(id))) {
    await transferScope(account, { userId, key });
  }
  await sync.decryptLockedRecords();
  await localSettings.setValue(
    APPLIED_KEY_IDS,
    addedKeys.map(({ id }) => id),
  );
}

export async function unlockWithRecoveryKey(
  account: Account,
  input: string,
): Promise<RecoveryKeyError | null> {
  const { keyring, localSettings, profile, repository, services, userId } = account;
  await repository.loadRecordTypes(RECORD_TYPES);
  const lockedRecords = listLockedRecords(repository.collections.getState());
  const { keys, error } = await parseRecoveryKeys(services.cipher, input, [
    profile.state.getState().keyId,
    ...keyring.listKeys().map(({ id }) => id),
    ...(await listStoredKeyIds(services, userId)),
    ...lockedRecords.map(({ ciphertext = '' }) => getCiphertextKeyId(ciphertext)),
  ]);
  if (error) return error;
  const appliedKeyIds = [keyring.getPrimaryKey().id, ...localSettings.getValue(APPLIED_KEY_IDS)];
  if (keys.every(({ id }) => appliedKeyIds.includes(id))) return 'alreadyAdded';

  for (const key of keys) await keyring.addKey(key);
  await applyAddedKeys(account);
  await markKeysSaved(account, keys);
  return null;
}
