/** Puts the lock screen over the member's screens while the app lock is closed. */
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useMember } from '@/components/hooks/use-member';

import { LockBoundary, LockOverlayContext } from './LockBoundary';
import { LockScreen } from './LockScreen';

export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { appLock } = useMember();
  const { status, isPromptDue } = useStore(appLock.state);
  const isAppActive = useDeviceState(({ lifecycleState }) => lifecycleState === 'active');
  // False on Learn and the Desk, so that returning from a hotline call opens no prompt.
  const isLockScreenFocused = useIsFocused() && status === 'locked';

  useEffect(() => {
    if (isLockScreenFocused && isAppActive && isPromptDue) void appLock.unlockApp();
  }, [appLock, isAppActive, isLockScreenFocused, isPromptDue]);

  useEffect(() => {
    if (isLockScreenFocused) Keyboard.dismiss();
  }, [isLockScreenFocused]);

  useEffect(() => {
    if (!isLockScreenFocused || Platform.OS !== 'android') return;
    // The navigator would otherwise close the hidden screens one by one.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLockScreenFocused]);

  return (
    <LockOverlayContext value={status === 'unlocked' ? null : <LockScreen />}>
      <LockBoundary>{children}</LockBoundary>
    </LockOverlayContext>
  );
}
