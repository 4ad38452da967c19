/** A text-only action with a full-size touch target. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/palettes';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorRole;
  trailingIcon?: IconName;
}

export function TextLink({
  label,
  color = 'primary',
  trailingIcon,
  style,
  ...props
}: TextLinkProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.link, style]}>
      <AppText variant="label" color={color} isCentered={!trailingIcon} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
});
