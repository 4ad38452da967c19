/** `NetworkMonitor` on NetInfo. */
import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/lib/services/device';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default NetInfo polls a third party every minute. Only `isConnected` is used, which needs no request.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
