/** The development entry: the real app with stand-ins and the Demo panel. */

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';
import { createAppStores } from '@/store/app-stores';

import { framePreview } from './browser/frame-preview';
import { createDemoControls } from './demo-controls';
import { createDevServices } from './dev-services';
import { createDemoFrame } from './panel/DemoFrame';

const services = createDevServices();
const stores = createAppStores(services);
const controls = createDemoControls(services, stores);

if (Platform.OS === 'web') {
  framePreview();
  // Browser tests drive the same controls as the Demo panel.
  Object.assign(globalThis, { demo: controls });
}

registerApp(stores, createDemoFrame(controls));
