/** `ScreenWakeLock` on expo-keep-awake. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from '@/lib/services/device';

let lockCount = 0;

export const screenWakeLock: ScreenWakeLock = {
  acquireLock() {
    // Each lock has its own tag, so releasing one leaves the others in force.
    lockCount += 1;
    const tag = `lock-${lockCount}`;
    // On Android both calls reject while the app has no activity, when there is no screen to keep on.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
