/** The real implementation of every service. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/lib/services';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import { deviceLock } from './device-lock';
import { fileSharing } from './file-sharing';
import { haptics } from './haptics';
import { createNetworkMonitor } from './network-monitor';
import { createNotifier } from './notifier';
import { pdfSharing } from './pdf-sharing';
import { createPortableServices } from './portable-services';
import { recordStorage } from './record-storage';
import { screenWakeLock } from './screen-wake-lock';
import { secretStorage } from './secret-storage';
import { removeTemporaryFiles } from './temporary-files';
import { textSharing } from './text-sharing';
import { enableTimeZoneReload } from './time-zone-reload';
import { unavailableBilling } from './unavailable-billing';
import { urlOpener } from './url-opener';

export function createDeviceServices(apiUrl: string): Services {
  removeTemporaryFiles();
  const portableServices = createPortableServices(apiUrl);
  enableTimeZoneReload(portableServices);
  return {
    ...portableServices,
    billing: unavailableBilling,
    calendarSource: null,
    DateTimePicker: NativeDateTimePicker,
    deviceLock,
    fileSharing,
    haptics,
    networkMonitor: createNetworkMonitor(portableServices.transport.baseUrl),
    notifier: createNotifier(),
    pdfSharing,
    recordStorage,
    screenWakeLock,
    secretStorage,
    settingsStorage: AsyncStorage,
    textSharing,
    urlOpener,
  };
}
