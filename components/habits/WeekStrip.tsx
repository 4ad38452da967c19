/** A habit's most recent days. A tap checks today or one of the three days before it. */
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowScreen } from '@/components/ui/breakpoints';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { MIN_TOUCH_TARGET } from '@/constants/tokens';
import { isDueStatus } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';

import { DayMarker } from './DayMarker';
import { useHabitDay } from './use-habit-day';
import type { RecentDay } from './use-recent-days';

/** A narrow screen has room for this many touch targets. */
const NARROW_DAY_COUNT = 5;

const DayCell = memo(function DayCell({ habit, day }: { habit: Habit; day: RecentDay }): ReactNode {
  const { status, toggleCheck } = useHabitDay(habit, day.date);
  const cellStyle = [styles.cell, day.isEditable && styles.editableCell];
  const label = status === 'inactive' ? '·' : day.weekdayInitial;
  const marker = (
    <DayMarker status={status} label={label} size={32} isToday={day.isToday && isDueStatus(status)} />
  );

  if (!day.isEditable || !isDueStatus(status)) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${day.weekdayName}, ${HABIT_STRINGS.dayStatus[status]}`}
        style={cellStyle}
      >
        {marker}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={`${day.weekdayName}, ${habit.name}`}
      aria-checked={status === 'done'}
      onPress={toggleCheck}
      style={cellStyle}
    >
      {marker}
    </Touchable>
  );
});

export function WeekStrip({ habit, days }: { habit: Habit; days: RecentDay[] }): ReactNode {
  const shownDays = useIsNarrowScreen() ? days.slice(-NARROW_DAY_COUNT) : days;
  return (
    <View style={styles.strip}>
      {shownDays.map((day) => (
        <DayCell key={day.date} habit={habit} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  // Where seven targets do not fit, only the read-only days shrink.
  editableCell: { minWidth: MIN_TOUCH_TARGET },
});
