/** `AppLifecycle` on React Native's AppState. */
import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/services/device';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};
