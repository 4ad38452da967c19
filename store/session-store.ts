/** Decides which account is open, from launch and sign-in to sign-out and deletion. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import { createAuthSession } from '@/lib/api/auth-session';
import { createMemberApi } from '@/lib/api/member-api';
import type { Profile, TokenPair } from '@/lib/api/types';
import { deleteKeyring, loadKeyring } from '@/lib/keys/keyring';
import { parseRecoveryKeys, type RecoveryKeyError } from '@/lib/keys/recovery-key';
import {
  type Credentials,
  deleteCredentials,
  readCredentials,
  writeCredentials,
} from '@/lib/storage/credentials';
import { createUserStorage } from '@/lib/storage/encrypted-storage';
import { RecordRepository } from '@/lib/storage/record-repository';
import {
  eraseStoredData,
  getUserPrefix,
  listStorageScopes,
  listStoredKeyIds,
} from '@/lib/storage/storage-scope';

import { type Account, type Identity, openAccount } from './account';
import { startBackgroundSync } from './background-sync';
import type { Environment } from './environment';
import { applyAddedKeys, markKeysSaved } from './key-recovery';
import type { LocalSetting } from './local-settings-store';
import { createMember, type Member } from './member';

export const IS_REMINDER_SETUP_PENDING: LocalSetting<boolean> = {
  name: 'isReminderSetupPending',
  defaultValue: false,
};

export type SessionState =
  | { status: 'loading' | 'keyRequired' | 'storageError' }
  | { status: 'signedOut'; hasStoredData: boolean }
  | { status: 'restoring'; account: Account }
  | { status: 'ready'; member: Member };

export interface SessionStore {
  state: StoreApi<SessionState>;
  loadSession(): Promise<void>;
  signIn(tokens: TokenPair, profile: Profile): Promise<void>;
  submitRecoveryKey(input: string): Promise<RecoveryKeyError | null>;
  continueWithoutKey(): Promise<void>;
  restoreFromServer(): Promise<void>;
  /** Erases the records and keeps the keys. */
  signOut(): Promise<void>;
  /** Erases nothing unless the server confirms the deletion. */
  deleteAccount(): Promise<void>;
  closeAccount(): Promise<void>;
}

export function createSessionStore(environment: Environment): SessionStore {
  const { services, toasts } = environment;
  const { secretStorage, transport } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const setState = (nextState: SessionState): void => state.setState(nextState, true);
  let identity: Identity | null = null;
  let openedAccount: Account | null = null;

  function requireIdentity(): Identity {
    if (!identity) throw new Error(`No user is signed in at status=${state.getState().status}`);
    return identity;
  }

  async function createIdentity(
    { userId, tokens }: Credentials,
    signInProfile: Profile | null,
  ): Promise<Identity> {
    // A response can arrive after a sign-out, and must not touch the next user's state.
    const isCurrent = (): boolean => identity?.api === api;
    const api = createMemberApi(
      createAuthSession(transport, tokens, {
        async onTokensChanged(changedTokens) {
          if (isCurrent()) await writeCredentials(secretStorage, { userId, tokens: changedTokens });
        },
        onAccountDeleted() {
          if (isCurrent()) void eraseDeletedAccount(userId);
        },
      }),
    );
    return { userId, api, signInProfile, keyring: await loadKeyring(services, userId) };
  }

  async function closeAccount(): Promise<void> {
    const account = openedAccount;
    openedAccount = null;
    toasts.dismissToast();
    await account?.close();
  }

  async function showStorageError(): Promise<void> {
    setState({ status: 'storageError' });
    await closeAccount();
  }

  async function showSignedOut(): Promise<void> {
    identity = null;
    setState({ status: 'signedOut', hasStoredData: (await listStorageScopes(services)).length > 0 });
  }

  /** A returning member writes nothing before the first pull, so a new phone cannot overwrite history. */
  function enterAfterFirstPull(account: Account): void {
    setState({ status: 'restoring', account });
    const unsubscribe = account.sync.state.subscribe(() => {
      if (!account.repository.getCheckpoint().hasCompletedFirstPull) return;
      unsubscribe();
      setState({ status: 'ready', member: createMember(account) });
    });
    account.addCleanup(unsubscribe);
  }

  async function enterAccount(): Promise<void> {
    await closeAccount();
    try {
      const account = await openAccount(environment, requireIdentity(), showStorageError);
      openedAccount = account;
      await applyAddedKeys(account);
      // No phone has written to an account that had no key, so there is no history to wait for.
      if (account.signInProfile?.keyId === null) {
        await account.repository.applyServerRecords([], { hasCompletedFirstPull: true });
        await account.localSettings.setValue(IS_REMINDER_SETUP_PENDING, true);
      }
      startBackgroundSync(account);
      if (!account.repository.getCheckpoint().hasCompletedFirstPull) enterAfterFirstPull(account);
      else setState({ status: 'ready', member: createMember(account) });
    } catch (error) {
      if (hasErrorCode(error, 'sign_in_expired')) await showSignedOut();
      else if (error instanceof ApiError) throw error;
      else await showStorageError();
    }
  }

  async function enterAccountOrAskForKey(accountKeyId: string | null): Promise<void> {
    const { keyring, userId } = requireIdentity();
    const usableKeyIds = [accountKeyId, ...(await listStoredKeyIds(services, userId))];
    if (usableKeyIds.some(keyring.findKey)) await enterAccount();
    else setState({ status: 'keyRequired' });
  }

  async function eraseSignedInUser(userId: string): Promise<void> {
    identity = null;
    await closeAccount();
    await services.notifier.cancelAllNotifications();
    await eraseStoredData(services, getUserPrefix(userId));
    await deleteCredentials(secretStorage);
  }

  async function eraseDeletedAccount(userId: string): Promise<void> {
    await eraseSignedInUser(userId);
    await deleteKeyring(secretStorage, userId);
    await showSignedOut();
  }

  async function loadSession(): Promise<void> {
    try {
      const credentials = await readCredentials(secretStorage);
      if (!credentials) return await showSignedOut();
      // Tokens without stored data have survived an iOS reinstall in the keychain.
      if ((await listStoredKeyIds(services, credentials.userId)).length === 0) {
        await deleteCredentials(secretStorage);
        return await showSignedOut();
      }
      identity = await createIdentity(credentials, null);
      await enterAccountOrAskForKey(null);
    } catch {
      await showStorageError();
    }
  }

  return {
    state,
    loadSession,
    closeAccount,

    async signIn(tokens, profile) {
      const credentials = { userId: profile.id, tokens };
      identity = await createIdentity(credentials, profile);
      await writeCredentials(secretStorage, credentials);
      let accountKeyId = profile.keyId;
      if (accountKeyId === null) {
        await identity.keyring.generateKeyIfEmpty();
        accountKeyId = (await identity.api.registerKey(identity.keyring.getPrimaryKey().id)).keyId;
      }
      await enterAccountOrAskForKey(accountKeyId);
    },

    async submitRecoveryKey(input) {
      const { keyring, signInProfile, userId } = requireIdentity();
      const expectedKeyIds = [signInProfile?.keyId ?? null, ...(await listStoredKeyIds(services, userId))];
      const { keys, error } = await parseRecoveryKeys(services.cipher, input, expectedKeyIds);
      if (error) return error;
      for (const key of keys) await keyring.addKey(key);
      await enterAccount();
      if (openedAccount) await markKeysSaved(openedAccount, keys);
      return null;
    },

    async continueWithoutKey() {
      await requireIdentity().keyring.generateKeyIfEmpty();
      await enterAccount();
    },

    async restoreFromServer() {
      const { keyring, userId } = requireIdentity();
      await RecordRepository.repairStorage(createUserStorage(services, userId, keyring.getPrimaryKey()));
      await enterAccount();
    },

    async signOut() {
      const { api, userId } = requireIdentity();
      await eraseSignedInUser(userId);
      await showSignedOut();
      // Sign-out also works offline. A token that was not revoked is no longer stored anywhere.
      api.revokeTokens().catch(() => undefined);
    },

    async deleteAccount() {
      const { api, userId } = requireIdentity();
      await api.deleteAccount().catch((error: unknown) => {
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      });
      await eraseDeletedAccount(userId);
    },
  };
}
