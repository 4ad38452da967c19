import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

it('turns off the reachability check and removes its third-party address', () => {
  createNetworkMonitor('https://api.test');

  const [{ reachabilityShouldRun, reachabilityUrl }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
  expect(reachabilityUrl).toBe('https://api.test/health');
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetworkMonitor('https://api.test').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});
