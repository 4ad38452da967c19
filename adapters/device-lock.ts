/** `DeviceLock` on expo-local-authentication and expo-screen-capture. */
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '@/lib/services/device-lock';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // Android rejects instead of resolving when it cannot show the prompt.
  authenticateUser: (promptMessage) =>
    authenticateAsync({ promptMessage }).then(
      ({ success }) => success,
      () => false,
    ),
  setAppSwitcherProtection(isEnabled) {
    // Android hides an app's preview only through FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
