/** What every store may depend on, signed in or not. */
import type { Services } from '@/lib/services';

import type { DeviceStore } from './device-store';
import type { ToastStore } from './toast-store';

export interface Environment {
  services: Services;
  device: DeviceStore;
  toasts: ToastStore;
}
