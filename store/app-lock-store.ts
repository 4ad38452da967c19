/** The optional app lock, which opens with the phone's biometrics or passcode. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { APP_LOCK_STRINGS } from '@/constants/strings/app-lock';
import type { LifecycleState } from '@/lib/services/device';

import type { Account } from './account';
import type { LocalSetting } from './local-settings-store';
import type { Toast } from './toast-store';

export const IS_APP_LOCK_ENABLED: LocalSetting<boolean> = { name: 'isAppLockEnabled', defaultValue: false };

interface AppLockState {
  /** `obscured` hides the content in iOS's app switcher, and ends without a prompt. */
  status: 'unlocked' | 'obscured' | 'locked';
  /** True from locking until the first prompt, so a cancelled prompt does not reopen by itself. */
  isPromptDue: boolean;
}

export interface AppLockStore {
  state: StoreApi<AppLockState>;
  unlockApp(): Promise<void>;
  /** Either change needs a successful prompt, which also proves that the lock can be opened. */
  setLockEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
}

/** `unavailable` means that the phone has no passcode. */
type AuthenticationResult = 'accepted' | 'rejected' | 'unavailable';

export function createAppLockStore({
  addCleanup,
  device,
  localSettings,
  services,
  toasts,
}: Account): AppLockStore {
  const { deviceLock } = services;
  const isLockEnabled = (): boolean => localSettings.getValue(IS_APP_LOCK_ENABLED);
  const state = createStore<AppLockState>(() => ({
    status: isLockEnabled() ? 'locked' : 'unlocked',
    isPromptDue: isLockEnabled(),
  }));
  let isAuthenticating = false;
  let deferredToast: Toast | null = null;

  async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    if (isAuthenticating) return 'rejected';
    isAuthenticating = true;
    try {
      if (!(await deviceLock.isAvailable())) return 'unavailable';
      return (await deviceLock.authenticateUser(promptMessage)) ? 'accepted' : 'rejected';
    } finally {
      isAuthenticating = false;
    }
  }

  function markUnlocked(): void {
    state.setState({ status: 'unlocked', isPromptDue: false });
    if (deferredToast) toasts.showToast(deferredToast);
    deferredToast = null;
  }

  async function saveLockSetting(isEnabled: boolean): Promise<void> {
    markUnlocked();
    await localSettings.setValue(IS_APP_LOCK_ENABLED, isEnabled);
    await deviceLock.setAppSwitcherProtection(isEnabled);
  }

  /** The system prompt itself makes the app `inactive` on iOS, and can make it `background` on Android. */
  function handleLifecycleChange(lifecycleState: LifecycleState): void {
    if (!isLockEnabled() || state.getState().status === 'locked') return;
    if (lifecycleState === 'background') {
      toasts.dismissToast();
      state.setState({ status: 'locked', isPromptDue: !isAuthenticating });
    } else {
      state.setState({
        status: lifecycleState === 'inactive' && !isAuthenticating ? 'obscured' : 'unlocked',
      });
    }
  }

  /** A toast can name a habit or offer Undo, and the public screens show toasts too. */
  function deferToastWhileLocked(toast: Toast | null): void {
    if (!toast || state.getState().status !== 'locked') return;
    deferredToast = toast;
    toasts.dismissToast();
  }

  if (isLockEnabled()) void deviceLock.setAppSwitcherProtection(true);
  addCleanup(() => {
    if (isLockEnabled()) void deviceLock.setAppSwitcherProtection(false);
  });
  addCleanup(toasts.state.subscribe(({ toast }) => deferToastWhileLocked(toast)));
  addCleanup(
    device.state.subscribe(({ lifecycleState }, previous) => {
      if (lifecycleState !== previous.lifecycleState) handleLifecycleChange(lifecycleState);
    }),
  );

  return {
    state,

    async unlockApp() {
      state.setState({ isPromptDue: false });
      const result = await authenticateUser(APP_LOCK_STRINGS.unlockPrompt);
      if (result === 'accepted') markUnlocked();
      // Removing a passcode takes that passcode, and without one no prompt can ever succeed.
      if (result === 'unavailable') {
        await saveLockSetting(false);
        toasts.showToast({ message: APP_LOCK_STRINGS.passcodeRemoved });
      }
    },

    async setLockEnabled(isEnabled) {
      const result = await authenticateUser(
        isEnabled ? APP_LOCK_STRINGS.enablePrompt : APP_LOCK_STRINGS.disablePrompt,
      );
      if (result === 'accepted') await saveLockSetting(isEnabled);
      if (result === 'unavailable') await saveLockSetting(false);
      return result;
    },
  };
}
