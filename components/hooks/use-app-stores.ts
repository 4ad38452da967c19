/** Hooks for the stores that exist whether or not a member is signed in. */
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import type { IsoDate } from '@/lib/app-date';
import { createDateFormatter, type DateFormatter } from '@/lib/date-formatter';
import type { Services } from '@/lib/services';
import type { AppStores } from '@/store/app-stores';
import type { DeviceState } from '@/store/device-store';
import type { SessionState } from '@/store/session-store';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (!stores) throw new Error('useAppStores requires an enclosing AppProviders');
  return stores;
}

export function useServices(): Services {
  return useAppStores().services;
}

export function useDeviceState<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useAppStores().device.state, selector);
}

export function useAppDate(): IsoDate {
  return useDeviceState(({ appDate }) => appDate);
}

export function useSessionState(): SessionState {
  return useStore(useAppStores().session.state);
}

export function useDateFormatter(): DateFormatter {
  const locale = useDeviceState((state) => state.locale);
  return useMemo(() => createDateFormatter(locale), [locale]);
}
