/** A pill button. */
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/palettes';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { HiddenAtLargeText } from './breakpoints';
import { useTheme } from './theme';

const BUTTON_HEIGHT = 54;

const VARIANT_ROLES = {
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  text: { container: null, content: 'primary' },
  support: { container: 'support', content: 'onPrimary' },
  supportSurface: { container: 'surface', content: 'support' },
  destructive: { container: 'destructive', content: 'onPrimary' },
  onFeature: { container: 'onFeature', content: 'featureEnd' },
  onFeatureTonal: { container: 'featureInset', content: 'onFeature' },
} satisfies Record<string, { container: ColorRole | null; content: ColorRole }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_ROLES;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = VARIANT_ROLES[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        container && { backgroundColor: colors[container] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && (
        <HiddenAtLargeText>
          <Icon name={icon} color={content} />
        </HiddenAtLargeText>
      )}
      <AppText variant={isCompact ? 'bodyStrong' : 'button'} color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    // A pill on one line, and a rounded rectangle when the label wraps.
    borderRadius: BUTTON_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TOUCH_TARGET + 2, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
