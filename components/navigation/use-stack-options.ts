/** Options that every stack shares. */
import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/theme';

/** Under Reduce Motion, screens cross-fade in place of `animation`. */
export function useStackOptions(
  animation: NativeStackNavigationOptions['animation'] = 'default',
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : animation,
    contentStyle: { backgroundColor: useTheme().colors.background },
  };
}
