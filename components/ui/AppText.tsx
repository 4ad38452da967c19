/** All text in the app. */
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/constants/palettes';
import { type TextVariant, TYPOGRAPHY } from '@/constants/tokens';

import { useTheme } from './theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
