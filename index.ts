/** The production entry. */
import { createDeviceServices } from '@/adapters/device-services';
import { createAppStores } from '@/store/app-stores';

import { registerApp } from './register-app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl ?? ''}"`);
}

registerApp(createAppStores(createDeviceServices(apiUrl)));
