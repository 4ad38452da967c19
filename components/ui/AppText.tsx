/** All text in the app. */
import { createContext, type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/constants/palettes';
import { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, type TextVariant, TYPOGRAPHY } from '@/constants/tokens';

import { useTheme } from './theme';

/** Limits the font scale of all text below it. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.content);

export interface AppTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  maxFontSizeMultiplier = MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE.content,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, maxFontScale)}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
