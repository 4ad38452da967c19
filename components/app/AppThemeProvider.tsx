/** Chooses the palette from the member's preferences, their plan and the system's colour scheme. */
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import type { StoreApi } from 'zustand';

import { useDeviceState, useSessionState } from '@/components/hooks/use-app-stores';
import { ThemeContext } from '@/components/ui/theme';
import { DEFAULT_THEME_NAME, PALETTES } from '@/constants/palettes';
import { isPremiumActive } from '@/lib/plan';
import { readPreferences } from '@/lib/preferences';

const subscribeToNothing = () => (): void => undefined;

/** Like `useStore`, for a store that exists only while a member is signed in. */
function useOptionalStore<State, Value>(
  store: StoreApi<State> | undefined,
  selector: (state: State) => Value,
): Value | undefined {
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store && selector(store.getState()),
  );
}

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSessionState();
  const member = session.status === 'ready' ? session.member : undefined;
  const preferences = useOptionalStore(member?.repository.collections, ({ preference }) =>
    readPreferences(preference),
  );
  const profile = useOptionalStore(member?.profile.state, (state) => state);
  const isPremium = useDeviceState(({ now }) => profile !== undefined && isPremiumActive(profile, now));
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const appearance = preferences?.appearance ?? 'system';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const themeName = isPremium && preferences ? preferences.theme : DEFAULT_THEME_NAME;
  const theme = useMemo(
    () => ({ colors: PALETTES[themeName][colorScheme], colorScheme }),
    [themeName, colorScheme],
  );

  // System dialogs and the keyboard follow the native scheme. react-native-web has no `setColorScheme`.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
