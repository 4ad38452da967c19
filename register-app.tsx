/** Registers the root component. Both entry points call it, each with its own services. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import type { AppStores } from '@/store/app-stores';

/** `Frame` wraps the screens inside the providers. */
export function registerApp(stores: AppStores, Frame: ComponentType<PropsWithChildren> = Fragment): void {
  const routes = require.context('./app');
  registerRootComponent(() => (
    <AppProviders stores={stores}>
      <Frame>
        <ExpoRoot context={routes} />
      </Frame>
    </AppProviders>
  ));
}
