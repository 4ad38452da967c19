/** Stand-ins for what a browser lacks. Its secrets are not protected, so it is for sample data only. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, del, delMany, get, keys, set, setMany } from 'idb-keyval';

import { createPortableServices } from '@/adapters/portable-services';
import { textSharing } from '@/adapters/text-sharing';
import { unavailableBilling } from '@/adapters/unavailable-billing';
import { urlOpener } from '@/adapters/url-opener';
import { demoState } from '@/dev/demo-state';
import { RecordingNotifier } from '@/dev/fakes/recording-notifier';
import type { Services } from '@/lib/services';
import type { NetworkMonitor } from '@/lib/services/device';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserDeviceLock } from './browser-device-lock';
import { browserFileSharing } from './browser-file-sharing';
import { browserPdfSharing } from './browser-pdf-sharing';

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

/** Remembers the permission across reloads, as a phone does across restarts. */
function createBrowserNotifier(): RecordingNotifier {
  const notifier = new RecordingNotifier();
  notifier.setPermission(demoState.getState().notificationPermission);
  notifier.subscribeToPermission((notificationPermission) => demoState.setState({ notificationPermission }));
  return notifier;
}

export function createBrowserServices(apiUrl: string): Services {
  const records = createStore('pebblestep-records', 'values');
  const secrets = createStore('pebblestep-secrets', 'values');
  return {
    ...createPortableServices(apiUrl),
    billing: unavailableBilling,
    calendarSource: null,
    DateTimePicker: BrowserDateTimePicker,
    deviceLock: new BrowserDeviceLock(),
    fileSharing: browserFileSharing,
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    networkMonitor,
    notifier: createBrowserNotifier(),
    pdfSharing: browserPdfSharing,
    recordStorage: {
      getItem: async (key) => (await get<string>(key, records)) ?? null,
      getAllKeys: () => keys<string>(records),
      multiSet: (entries) => setMany(entries, records),
      multiRemove: (removedKeys) => delMany(removedKeys, records),
    },
    screenWakeLock: { acquireLock: () => () => undefined },
    secretStorage: {
      getSecret: async (name) => (await get<string>(name, secrets)) ?? null,
      setSecret: (name, value) => set(name, value, secrets),
      deleteSecret: (name) => del(name, secrets),
    },
    settingsStorage: AsyncStorage,
    textSharing: {
      copyText: textSharing.copyText,
      async shareText(text) {
        await browserFileSharing.shareFile({ name: 'pebblestep.txt', mimeType: 'text/plain', text });
        return true;
      },
    },
    urlOpener,
  };
}
