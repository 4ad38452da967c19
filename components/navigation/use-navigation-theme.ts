/** The navigators' own theme, whose background shows behind the screens during a transition. */
import { DarkTheme, DefaultTheme } from 'expo-router';
import { useMemo } from 'react';

import { useTheme } from '@/components/ui/theme';

export function useNavigationTheme(): typeof DefaultTheme {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
}
