/** `ScreenWakeLock` on expo-keep-awake. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from '@/lib/services/device';

let lockCount = 0;

export const screenWakeLock: ScreenWakeLock = {
  acquireLock() {
    // Each lock has its own tag, so releasing one leaves the others in force.
    lockCount += 1;
    const tag = `lock-${lockCount}`;
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
};
