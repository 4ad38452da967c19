/**
 * Data that this phone holds for the member's address under another user id. The server lost that
 * account in a restore from backup, or the member deleted it elsewhere, so they choose to transfer or erase it.
 */
import { loadKeyring } from '@/lib/keys/keyring';
import { createUserStorage } from '@/lib/storage/encrypted-storage';
import { listStorageScopes } from '@/lib/storage/storage-scope';

import type { Account } from './account';
import { readStoredProfile } from './profile-store';
import { type SourceScope, transferScope } from './scope-transfer';
import { eraseUserData } from './user-data';

export interface PreviousAccount {
  transferData(): Promise<void>;
  eraseData(): Promise<void>;
}

async function findPreviousScope(account: Account): Promise<SourceScope | null> {
  const { services } = account;
  for (const { userId, keyId } of await listStorageScopes(services)) {
    if (userId === account.userId) continue;
    const key = (await loadKeyring(services, userId)).findKey(keyId);
    if (!key) continue;
    const profile = await readStoredProfile(createUserStorage(services, userId, key).settings);
    if (profile?.email === account.profile.state.getState().email) return { userId, key };
  }
  return null;
}

export async function findPreviousAccount(account: Account): Promise<PreviousAccount | null> {
  const scope = await findPreviousScope(account);
  return (
    scope && {
      transferData: () => transferScope(account, scope),
      eraseData: () => eraseUserData(account.services, scope.userId, 'accountDeletion'),
    }
  );
}
