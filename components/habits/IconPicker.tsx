/** The grid of habit icons. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/components/ui/theme';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/tokens';
import { HABIT_ICONS } from '@/lib/habits/habit-icons';

interface IconPickerProps {
  selectedIcon: string;
  onChange(icon: string): void;
}

export function IconPicker({ selectedIcon, onChange }: IconPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="onSurfaceVariant">
        {HABIT_STRINGS.form.icon}
      </AppText>
      <Card role="radiogroup" aria-label={HABIT_STRINGS.form.icon} style={styles.grid}>
        {HABIT_ICONS.map((icon) => {
          const isSelected = icon === selectedIcon;
          return (
            <Touchable
              key={icon}
              role="radio"
              aria-label={HABIT_STRINGS.icons[icon]}
              aria-checked={isSelected}
              onPress={() => onChange(icon)}
              style={styles.cell}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <Icon
                  name={`${icon}-outline`}
                  size={24}
                  color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                />
              </View>
            </Touchable>
          );
        })}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 10 },
  cell: {
    width: '16.66%',
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    paddingVertical: SPACING.xs + 2,
  },
  tile: {
    width: 46,
    maxWidth: '88%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceVariant,
  },
  selectedTile: { backgroundColor: colors.primary },
}));
