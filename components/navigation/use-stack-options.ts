/** Options that every stack shares. */
import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/components/ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colors.background } };
}
