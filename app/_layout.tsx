/** The root stack. Learn and the Consultation Desk have no guard, so they are always reachable. */
import { SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { useAppFonts } from '@/components/app/use-app-fonts';
import { useSessionState } from '@/components/hooks/use-app-stores';
import { useNavigationTheme } from '@/components/navigation/use-navigation-theme';
import { useStackOptions } from '@/components/navigation/use-stack-options';
import { useStartRoute } from '@/components/navigation/use-start-route';
import { useTheme } from '@/components/ui/theme';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const { colorScheme } = useTheme();
  const navigationTheme = useNavigationTheme();
  const stackOptions = useStackOptions();
  const { status } = useSessionState();
  const startRoute = useStartRoute();
  const isReady = useAppFonts() && status !== 'loading';

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={startRoute === '/'}>
          <Stack.Screen name="(member)" />
          <Stack.Screen name="safety-plan" />
        </Stack.Protected>
        <Stack.Protected guard={startRoute === '/welcome'}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Protected guard={startRoute === '/under-age'}>
          <Stack.Screen name="under-age" />
        </Stack.Protected>
        <Stack.Protected guard={startRoute === '/enter-key'}>
          <Stack.Screen name="enter-key" />
        </Stack.Protected>
        <Stack.Protected guard={startRoute === '/restoring'}>
          <Stack.Screen name="restoring" />
        </Stack.Protected>
        <Stack.Protected guard={startRoute === '/storage-error'}>
          <Stack.Screen name="storage-error" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
