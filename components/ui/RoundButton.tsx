/** A circular icon-only button. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/palettes';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { getCardShadow, useTheme } from './theme';

const VARIANT_ROLES = {
  surface: { container: 'surface', content: 'onSurfaceVariant' },
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  plain: { container: null, content: 'onSurfaceVariant' },
} satisfies Record<string, { container: ColorRole | null; content: ColorRole }>;

interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANT_ROLES;
  /** The drawn diameter. The touch target stays at least 44 pt. */
  size?: number;
}

export function RoundButton({
  icon,
  label,
  variant = 'surface',
  size = MIN_TOUCH_TARGET,
  style,
  ...props
}: RoundButtonProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = VARIANT_ROLES[variant];
  return (
    <Touchable {...props} aria-label={label} style={[styles.target, style]}>
      <View
        style={[
          styles.circle,
          { width: size, height: size },
          container && { backgroundColor: colors[container] },
          variant === 'surface' && { boxShadow: getCardShadow(colors) },
        ]}
      >
        <Icon name={icon} size={Math.round(size * 0.48)} color={content} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
