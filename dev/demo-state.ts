/** The switches of the Demo panel. In the browser they survive a reload, which stands in for a restart. */
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { NotificationPermission } from '@/lib/services/notifier';

interface DemoState {
  clockOffsetMs: number;
  isOffline: boolean;
  isPanelHidden: boolean;
  notificationPermission: NotificationPermission;
}

const NO_STORAGE: StateStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

export const demoState = createStore(
  persist(
    (): DemoState => ({
      clockOffsetMs: 0,
      isOffline: false,
      isPanelHidden: false,
      notificationPermission: 'undetermined',
    }),
    {
      name: 'demo',
      storage: createJSONStorage(() => globalThis.sessionStorage ?? NO_STORAGE),
    },
  ),
);

/** Counts the sign-in codes that this phone has asked for, so the panel knows when to fetch the latest. */
export const issuedCodeCount = createStore<number>(() => 0);
