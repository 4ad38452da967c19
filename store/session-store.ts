/** Decides which account is open, from launch and sign-in to sign-out and deletion. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import type { Profile, TokenPair } from '@/lib/api/types';
import type { RecoveryKeyError } from '@/lib/keys/recovery-key';
import {
  type Credentials,
  deleteCredentials,
  type ErasureReason,
  readCredentials,
  writeCredentials,
} from '@/lib/storage/credentials';
import { StorageWriteError } from '@/lib/storage/storage-errors';
import { listStorageScopes, listStoredKeyIds } from '@/lib/storage/storage-scope';

import { type Account, openAccount } from './account';
import { startBackgroundSync } from './background-sync';
import type { Environment } from './environment';
import {
  createIdentity,
  hasUsableKey,
  parseAccountKeys,
  registerAccountKey,
  type SessionIdentity,
} from './identity';
import { applyAddedKeys, markKeysSaved } from './key-recovery';
import type { LocalSetting } from './local-settings-store';
import { createMember, type Member } from './member';
import { eraseSignedInUser, eraseUserData, repairUserData } from './user-data';

export const IS_REMINDER_SETUP_PENDING: LocalSetting<boolean> = {
  name: 'isReminderSetupPending',
  defaultValue: false,
};

export type SessionState =
  | { status: 'loading' | 'keyRequired' }
  | { status: 'storageError'; operation: 'read' | 'write' }
  | { status: 'signedOut'; hasStoredData: boolean }
  | { status: 'restoring'; account: Account }
  | { status: 'ready'; member: Member };

/** An action rejects with an `ApiError` when a request fails. A storage failure becomes `storageError`. */
export interface SessionStore {
  state: StoreApi<SessionState>;
  loadSession(): Promise<void>;
  signIn(tokens: TokenPair, profile: Profile): Promise<void>;
  submitRecoveryKey(input: string): Promise<RecoveryKeyError | null>;
  continueWithoutKey(): Promise<void>;
  /** Repeats the action that ended in `storageError`. */
  retryFailedAction(): Promise<void>;
  /** Quarantines unreadable values, then repeats that action. */
  restoreFromServer(): Promise<void>;
  /** Signs out and erases nothing, for when the user cannot check what is unsent. */
  leaveAccount(): Promise<void>;
  /** Erases the records and keeps the keys. */
  signOut(): Promise<void>;
  /** Erases nothing unless the server confirms the deletion. */
  deleteAccount(): Promise<void>;
  /** Returns to `loading` and erases nothing. `loadSession` opens the account again. */
  closeAccount(): Promise<void>;
}

type Transition = () => Promise<void>;

export function createSessionStore(environment: Environment): SessionStore {
  const { services, toasts } = environment;
  const { notifier, secretStorage } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const setState = (nextState: SessionState): void => state.setState(nextState, true);
  /** Transitions run one at a time, so none sees an account that is half open or half erased. */
  const transitionLock = new Mutex();
  let identity: SessionIdentity | null = null;
  let openedAccount: Account | null = null;
  let stopBackgroundSync: (() => void) | undefined;
  let failedTransition: Transition = resumeStoredSession;
  /** Known even when that user's keys could not be read. */
  let lastLoadedUserId: string | null = null;

  function runTransition(transition: Transition): Promise<void> {
    return transitionLock.runExclusive(async () => {
      try {
        await transition();
      } catch (error) {
        if (error instanceof ApiError && state.getState().status !== 'loading') throw error;
        await showStorageError(error instanceof StorageWriteError ? 'write' : 'read', transition);
      }
    });
  }

  function requireIdentity(): SessionIdentity {
    if (!identity) throw new Error(`No user is signed in at status=${state.getState().status}`);
    return identity;
  }

  async function loadIdentity(credentials: Credentials): Promise<SessionIdentity> {
    const { userId } = credentials;
    lastLoadedUserId = userId;
    const loadedIdentity = await createIdentity(services, credentials, {
      onAccountDeleted: () => void runTransition(() => eraseUser(userId, 'accountDeletion')),
      onTokensChanged: (tokens) =>
        void transitionLock.runExclusive(async () => {
          // A response can arrive after a sign-out, and must not touch the next user's credentials.
          if (identity?.authSession !== loadedIdentity.authSession) return;
          // If the write fails, the stored refresh token is still valid or the next launch asks again.
          await writeCredentials(secretStorage, { userId, tokens }).catch(() => undefined);
        }),
    });
    return loadedIdentity;
  }

  async function closeAccount(): Promise<void> {
    const account = openedAccount;
    openedAccount = null;
    stopBackgroundSync?.();
    stopBackgroundSync = undefined;
    toasts.dismissToast();
    await account?.close();
  }

  /** Android can mount the screens again in the same process, and they must not use the closed account. */
  function unloadSession(): Promise<void> {
    setState({ status: 'loading' });
    return closeAccount();
  }

  async function showStorageError(operation: 'read' | 'write', transition: Transition): Promise<void> {
    failedTransition = transition;
    setState({ status: 'storageError', operation });
    await closeAccount();
  }

  async function showSignedOut(): Promise<void> {
    identity = null;
    setState({ status: 'signedOut', hasStoredData: (await listStorageScopes(services)).length > 0 });
  }

  /** A returning member writes nothing before the first pull, so a new phone cannot overwrite history. */
  function showAfterFirstPull(account: Account): void {
    const isReady = (): boolean => account.repository.getCheckpoint().hasCompletedFirstPull;
    if (isReady()) return setState({ status: 'ready', member: createMember(account) });
    setState({ status: 'restoring', account });
    const unsubscribe = account.sync.state.subscribe(() => {
      if (!isReady()) return;
      unsubscribe();
      showAfterFirstPull(account);
    });
    account.addCleanup(unsubscribe);
  }

  async function activateAccount({ isNewAccount = false } = {}): Promise<void> {
    await closeAccount();
    const account: Account | null = await openAccount(environment, requireIdentity(), () =>
      runTransition(async () => {
        if (openedAccount === account) await showStorageError('read', resumeStoredSession);
      }),
    ).catch((error: unknown) => {
      if (hasErrorCode(error, 'sign_in_expired')) return null;
      throw error;
    });
    if (!account) return showSignedOut();

    openedAccount = account;
    await applyAddedKeys(account);
    if (isNewAccount) {
      await account.repository.applyServerRecords([], { hasCompletedFirstPull: true });
      await account.localSettings.setValue(IS_REMINDER_SETUP_PENDING, true);
    }
    stopBackgroundSync = startBackgroundSync(account);
    showAfterFirstPull(account);
  }

  async function resumeStoredSession(): Promise<void> {
    const credentials = await readCredentials(secretStorage);
    if (!credentials) return showSignedOut();
    if (credentials.pendingErasure) {
      await eraseSignedInUser(services, credentials.userId, credentials.pendingErasure);
      return showSignedOut();
    }
    // Tokens without stored data have survived an iOS reinstall in the keychain.
    if ((await listStoredKeyIds(services, credentials.userId)).length === 0) return leaveAccount();

    identity = await loadIdentity(credentials);
    if (await hasUsableKey(services, identity)) await activateAccount();
    else setState({ status: 'keyRequired' });
  }

  async function startSession(tokens: TokenPair, profile: Profile): Promise<void> {
    const credentials = { userId: profile.id, tokens };
    const newIdentity = await loadIdentity(credentials);
    const signInProfile = profile.keyId === null ? await registerAccountKey(newIdentity) : profile;
    if (openedAccount) {
      await closeAccount();
      await notifier.cancelAllNotifications();
    }
    identity = { ...newIdentity, signInProfile };
    await writeCredentials(secretStorage, credentials);
    // No phone has written to an account that had no key, so there is no history to wait for.
    if (await hasUsableKey(services, identity))
      await activateAccount({ isNewAccount: profile.keyId === null });
    else setState({ status: 'keyRequired' });
  }

  /** Keeps the account open, and with it the screens, unsaved input and running timer. */
  function renewSession(account: Account, tokens: TokenPair): void {
    requireIdentity().authSession.replaceTokens(tokens);
    stopBackgroundSync?.();
    stopBackgroundSync = startBackgroundSync(account);
  }

  /** Does not wait, so that it works offline. A token that was not revoked is no longer stored anywhere. */
  function revokeTokens(): void {
    identity?.api.revokeTokens().catch(() => undefined);
  }

  async function leaveAccount(): Promise<void> {
    await closeAccount();
    revokeTokens();
    await deleteCredentials(secretStorage);
    await notifier.cancelAllNotifications();
    await showSignedOut();
  }

  async function eraseUser(userId: string, reason: ErasureReason): Promise<void> {
    if (identity?.userId !== userId) return eraseUserData(services, userId, reason);
    await closeAccount();
    if (reason === 'signOut') revokeTokens();
    await eraseSignedInUser(services, userId, reason);
    await showSignedOut();
  }

  return {
    state,
    loadSession: () => runTransition(resumeStoredSession),
    retryFailedAction: () => runTransition(failedTransition),
    leaveAccount: () => runTransition(leaveAccount),

    signIn: (tokens, profile) =>
      runTransition(async () => {
        if (openedAccount?.userId === profile.id) renewSession(openedAccount, tokens);
        else await startSession(tokens, profile);
      }),

    async submitRecoveryKey(input) {
      const submittingIdentity = requireIdentity();
      const { keys, error } = await parseAccountKeys(services, submittingIdentity, input);
      if (error) return error;
      await runTransition(async () => {
        if (identity !== submittingIdentity) return;
        for (const key of keys) await submittingIdentity.keyring.addKey(key);
        await activateAccount();
        if (openedAccount) await markKeysSaved(openedAccount, keys);
      });
      return null;
    },

    continueWithoutKey: () =>
      runTransition(async () => {
        await requireIdentity().keyring.generateKeyIfEmpty();
        await activateAccount();
      }),

    restoreFromServer() {
      const transition = failedTransition;
      return runTransition(async () => {
        // Without a user id the credentials are what is unreadable, and a new sign-in replaces them.
        if (lastLoadedUserId === null) return leaveAccount();
        await repairUserData(services, lastLoadedUserId);
        await transition();
      });
    },

    async signOut() {
      const { userId } = requireIdentity();
      await runTransition(() => eraseUser(userId, 'signOut'));
    },

    async deleteAccount() {
      const { api, userId } = requireIdentity();
      await api.deleteAccount().catch((error: unknown) => {
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      });
      await runTransition(() => eraseUser(userId, 'accountDeletion'));
    },

    async closeAccount() {
      // The second call closes an account that a transition in progress is about to open.
      await Promise.all([unloadSession(), transitionLock.runExclusive(unloadSession)]);
    },
  };
}
