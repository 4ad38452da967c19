/** A pill for a choice, a toggle or a small action. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorRole } from '@/constants/palettes';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { type Tone, TONE_ROLES, useTheme } from './theme';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  iconColor?: ColorRole;
  trailingIcon?: IconName;
  /** The state of a chip whose `role` is radio or checkbox. */
  isSelected?: boolean;
  /** Fills the chip, in place of the selected look. */
  tone?: Tone;
  maxLineCount?: number;
}

function getChipRoles(
  tone?: Tone,
  isSelected?: boolean,
): Record<'container' | 'content' | 'border', ColorRole> {
  if (tone) return { ...TONE_ROLES[tone], border: TONE_ROLES[tone].container };
  if (isSelected) return { ...TONE_ROLES.primary, border: 'primary' };
  return { container: 'surface', content: 'onSurface', border: 'border' };
}

export function Chip({
  label,
  icon,
  iconColor,
  trailingIcon,
  isSelected,
  tone,
  maxLineCount,
  style,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { container, content, border } = getChipRoles(tone, isSelected);
  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      {...props}
      style={[styles.chip, { backgroundColor: colors[container], borderColor: colors[border] }, style]}
    >
      {icon && <Icon name={icon} size={18} color={iconColor ?? content} />}
      <AppText variant="label" color={content} numberOfLines={maxLineCount} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
