/** Re-renders its component once a second until `endsAtMs`. Keep that component small. */
import { useSyncExternalStore } from 'react';

import { getRemainingSeconds } from '@/lib/countdown';

import { useServices } from './use-app-stores';

/** Well under a second, so that no displayed second is skipped. */
const POLL_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useRemainingSeconds(endsAtMs: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => getRemainingSeconds(endsAtMs, clock.getTime()));
}
