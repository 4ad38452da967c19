/** One day's circle in the week strip and the month view. Its parent carries the accessible name. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/components/ui/theme';
import { RADIUS } from '@/constants/tokens';
import type { HabitDayStatus } from '@/lib/habits/schedule';

interface DayMarkerProps {
  status: HabitDayStatus;
  label?: string;
  /** The largest diameter. The circle shrinks to fit a narrower parent. */
  size: number;
  isToday?: boolean;
}

export function DayMarker({ status, label, size, isToday }: DayMarkerProps): ReactNode {
  const styles = useStyles();
  const todayStyle = status === 'done' ? styles.doneToday : styles.today;
  return (
    <View style={[styles.circle, { width: size }, styles[status], isToday && todayStyle]}>
      {status === 'rest' ? (
        <Icon name="moon" size={size * 0.45} color="onPrimaryContainer" />
      ) : (
        <AppText
          variant="small"
          color={status === 'done' ? 'success' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    maxWidth: '94%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: 'transparent',
  },
  done: { backgroundColor: colors.successContainer },
  open: { borderColor: colors.border },
  rest: { backgroundColor: colors.primaryContainer },
  inactive: {},
  today: { borderColor: colors.outline },
  doneToday: { borderColor: colors.success },
}));
