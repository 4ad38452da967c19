/** Chooses a habit's active weekdays, in the locale's order. */
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, getCardShadow } from '@/components/ui/theme';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/tokens';
import { toggleItem } from '@/lib/arrays';
import { ALL_WEEKDAYS } from '@/lib/habits/schedule';

const STRINGS = HABIT_STRINGS.form;

interface WeekdayPickerProps {
  weekdays: number[];
  errorMessage: string | null;
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, errorMessage, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { formatWeekday, listWeekdays } = useDateFormatter();
  // The form renders on every keystroke, and Intl is slow on Hermes.
  const options = useMemo(
    () =>
      listWeekdays().map((weekday) => ({
        weekday,
        name: formatWeekday(weekday, 'long'),
        initial: formatWeekday(weekday, 'narrow'),
      })),
    [formatWeekday, listWeekdays],
  );

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="caption" color="onSurfaceVariant">
          {STRINGS.weekdays}
        </AppText>
        <TextLink label={STRINGS.everyDay} onPress={() => onChange(ALL_WEEKDAYS)} />
      </View>
      <View style={styles.row}>
        {options.map(({ weekday, name, initial }) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(toggleItem(weekdays, weekday))}
              style={styles.cell}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <AppText
                  variant="bodyStrong"
                  color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={1.5}
                >
                  {initial}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <AppText variant="caption" color="onSurfaceVariant">
          {STRINGS.weekdaysHint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  // Negative margins offset the height that the link's touch target adds.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
  },
  // On a 320 pt screen, seven touch targets extend into the screen's padding.
  row: { width: '100%', minWidth: 7 * MIN_TOUCH_TARGET, alignSelf: 'center', flexDirection: 'row' },
  cell: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 46,
    maxWidth: '88%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: getCardShadow(colors),
  },
  selectedCircle: { backgroundColor: colors.primary },
}));
