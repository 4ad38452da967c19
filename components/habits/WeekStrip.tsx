/** A habit's last seven days. A tap checks today or one of the three days before it. */
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { MIN_TOUCH_TARGET } from '@/constants/tokens';
import { isDueStatus } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';

import { DayMarker } from './DayMarker';
import { useHabitDay } from './use-habit-day';
import type { RecentDay } from './use-recent-days';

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
  return (
    <View style={styles.strip}>
      {days.map((day) => (
        <DayCell key={day.date} habit={habit} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  // On a narrow phone, the days that cannot be tapped give up their width.
  editableCell: { minWidth: MIN_TOUCH_TARGET },
});
