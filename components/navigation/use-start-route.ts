/** Maps the session's state to the one part of the app that is reachable, besides the public screens. */
import { useStore } from 'zustand';

import { useAppStores, useDeviceState, useSessionState } from '@/components/hooks/use-app-stores';

const ROUTE_BY_STATUS = {
  loading: '/',
  ready: '/',
  signedOut: '/welcome',
  keyRequired: '/enter-key',
  restoring: '/restoring',
  storageError: '/storage-error',
} as const;

export type StartRoute = (typeof ROUTE_BY_STATUS)[keyof typeof ROUTE_BY_STATUS] | '/under-age';

export function useStartRoute(): StartRoute {
  const { status } = useSessionState();
  const underAgeCheckDate = useStore(useAppStores().onboarding.state, (state) => state.underAgeCheckDate);
  const isUnderAge = useDeviceState(({ appDate }) => appDate === underAgeCheckDate);
  return status === 'signedOut' && isUnderAge ? '/under-age' : ROUTE_BY_STATUS[status];
}
