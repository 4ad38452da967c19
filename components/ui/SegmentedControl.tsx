/** One choice among a few, shown side by side. */
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useHasLargeText, useIsNarrowScreen } from './breakpoints';
import { createThemedStyles, getCardShadow, useTheme } from './theme';

/** Keeps three labels on one row of a narrow screen. */
const MAX_LABEL_FONT_SCALE = 1.35;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; isDisabled?: boolean }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const selectedStyle =
    useTheme().colorScheme === 'dark' ? styles.darkSelectedSegment : styles.selectedSegment;
  const hasLargeText = useHasLargeText();
  const hasIcons = !useIsNarrowScreen() && !hasLargeText;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !hasLargeText && styles.equalWidth, isSelected && selectedStyle]}
          >
            {option.icon && hasIcons && <Icon name={option.icon} size={17} color={color} />}
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              isCentered
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.feature,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.feature,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  equalWidth: { flexBasis: 0 },
  selectedSegment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: getCardShadow(colors),
  },
  // A shadow does not show on a dark track.
  darkSelectedSegment: { backgroundColor: colors.primaryContainer, borderColor: colors.outline },
  label: { flexShrink: 1 },
}));
