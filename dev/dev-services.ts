/** The services of the development entry. A phone keeps its real adapters but for billing and calendar. */

import { Platform } from 'react-native';

import type { Services } from '@/lib/services';
import type { NetworkMonitor } from '@/lib/services/device';
import type { Transport } from '@/lib/services/transport';

import { createBrowserServices } from './browser/browser-services';
import { demoState, issuedCodeCount } from './demo-state';
import { FakeBilling } from './fakes/fake-billing';
import { FakeCalendarSource } from './fakes/fake-calendar-source';

export interface DevServices extends Services {
  billing: FakeBilling;
  calendarSource: FakeCalendarSource;
}

function createPlatformServices(): Services {
  // The API runs on Metro's host, so a phone on the same network needs no setting.
  // On a phone, @expo/metro-runtime sets `location` to the address that served the bundle.
  const apiUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;
  if (Platform.OS === 'web') return createBrowserServices(apiUrl);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its native modules must not load in a browser
  return require('@/adapters/device-services').createDeviceServices(apiUrl);
}

function connectMonitorToPanel(networkMonitor: NetworkMonitor): NetworkMonitor {
  return {
    subscribe(listener) {
      let isConnected = true;
      const notifyListener = (): void => listener(isConnected && !demoState.getState().isOffline);
      const unsubscribeFromSwitch = demoState.subscribe(notifyListener);
      const unsubscribeFromNetwork = networkMonitor.subscribe((isOnline) => {
        isConnected = isOnline;
        notifyListener();
      });
      return () => {
        unsubscribeFromSwitch();
        unsubscribeFromNetwork();
      };
    },
  };
}

function connectTransportToPanel(transport: Transport): Transport {
  return {
    ...transport,
    async fetch(request) {
      if (demoState.getState().isOffline) throw new TypeError('Network request failed: isOffline=true');
      const response = await transport.fetch(request);
      if (response.ok && request.url.endsWith('/auth/code')) issuedCodeCount.setState((count) => count + 1);
      return response;
    },
  };
}

export function createDevServices(): DevServices {
  const services = createPlatformServices();
  const clock = { getTime: () => new Date(Date.now() + demoState.getState().clockOffsetMs) };
  return {
    ...services,
    billing: new FakeBilling(clock),
    calendarSource: new FakeCalendarSource(),
    clock,
    networkMonitor: connectMonitorToPanel(services.networkMonitor),
    transport: connectTransportToPanel(services.transport),
  };
}
