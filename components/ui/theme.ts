/** The current palette, and styles derived from it. */
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import {
  type ColorRole,
  type ColorScheme,
  DEFAULT_THEME_NAME,
  type Palette,
  PALETTES,
} from '@/constants/palettes';
import { memoizeByReference } from '@/lib/memoize';

export interface Theme {
  colors: Palette;
  colorScheme: ColorScheme;
}

export const ThemeContext = createContext<Theme>({
  colors: PALETTES[DEFAULT_THEME_NAME].light,
  colorScheme: 'light',
});

export type Tone = 'primary' | 'success' | 'warning' | 'support' | 'neutral';

/** Each pair has a text contrast of at least 4.5:1 in every palette. */
export const TONE_ROLES: Record<Tone, { container: ColorRole; content: ColorRole }> = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { container: 'successContainer', content: 'success' },
  warning: { container: 'warningContainer', content: 'warning' },
  support: { container: 'supportContainer', content: 'support' },
  neutral: { container: 'surfaceVariant', content: 'onSurfaceVariant' },
};

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((colors: Palette) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}

export function getCardShadow(colors: Palette): string {
  return `0 3px 12px ${colors.shadow}`;
}
