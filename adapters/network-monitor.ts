/** `NetworkMonitor` on NetInfo. */
import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/lib/services/device';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default reachability check calls a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
