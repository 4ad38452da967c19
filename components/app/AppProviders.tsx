/** Starts the stores and provides everything that a screen needs. */
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppStoresContext } from '@/components/hooks/use-app-stores';
import { type AppStores, startAppStores } from '@/store/app-stores';

import { AppThemeProvider } from './AppThemeProvider';

export function AppProviders({ stores, children }: PropsWithChildren<{ stores: AppStores }>): ReactNode {
  useEffect(() => startAppStores(stores), [stores]);
  return (
    <AppStoresContext value={stores}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AppThemeProvider>{children}</AppThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppStoresContext>
  );
}
