/** A signed-in user's API client and keys, before their storage is opened. */
import { type AuthSession, type AuthSessionListeners, createAuthSession } from '@/lib/api/auth-session';
import { createMemberApi } from '@/lib/api/member-api';
import type { Profile } from '@/lib/api/types';
import { loadKeyring } from '@/lib/keys/keyring';
import { parseRecoveryKeys, type RecoveryKeyResult } from '@/lib/keys/recovery-key';
import type { Services } from '@/lib/services';
import type { Credentials } from '@/lib/storage/credentials';
import { listStoredKeyIds } from '@/lib/storage/storage-scope';

import type { Identity } from './account';

export interface SessionIdentity extends Identity {
  authSession: AuthSession;
}

export async function createIdentity(
  services: Services,
  { userId, tokens }: Credentials,
  listeners: AuthSessionListeners,
): Promise<SessionIdentity> {
  const authSession = createAuthSession(services.transport, tokens, listeners);
  const keyring = await loadKeyring(services, userId);
  return { userId, api: createMemberApi(authSession), authSession, keyring, signInProfile: null };
}

/** The returned profile names another phone's key if that phone registered first. */
export async function registerAccountKey({ api, keyring }: Identity): Promise<Profile> {
  await keyring.generateKeyIfEmpty();
  return api.registerKey(keyring.getPrimaryKey().id);
}

/** True if the phone has the account's key, or the key of the data that it has stored. */
export async function hasUsableKey(
  services: Services,
  { keyring, signInProfile, userId }: Identity,
): Promise<boolean> {
  return [signInProfile?.keyId, ...(await listStoredKeyIds(services, userId))].some(keyring.findKey);
}

export async function parseAccountKeys(
  services: Services,
  { api, signInProfile, userId }: Identity,
  input: string,
): Promise<RecoveryKeyResult> {
  // The key of the stored data is checked first, because that works offline.
  const result = await parseRecoveryKeys(services.cipher, input, await listStoredKeyIds(services, userId));
  if (result.error !== 'otherAccount') return result;
  const { keyId } = signInProfile ?? (await api.getProfile());
  return parseRecoveryKeys(services.cipher, input, [keyId]);
}
