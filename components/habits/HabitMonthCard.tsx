/** A habit's checks, month by month. A day without a check is left plain. */
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDate, useDateFormatter } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { SPACING } from '@/constants/tokens';
import { getIsoMonth, type IsoDate, listDatesInMonth, parseIsoDate } from '@/lib/app-date';
import { getHabitDayStatus } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';

import { DayMarker } from './DayMarker';
import { useHabitDay } from './use-habit-day';

const STRINGS = HABIT_STRINGS.history;
const LEGEND_STATUSES = ['done', 'rest'] as const;

const DayCell = memo(function DayCell({ habit, date }: { habit: Habit; date: IsoDate }): ReactNode {
  const { formatLongDate } = useDateFormatter();
  const today = useAppDate();
  const { status } = useHabitDay(habit, date);
  const dateName = formatLongDate(date);
  return (
    <View
      accessible
      role="img"
      aria-label={date > today ? dateName : `${dateName}, ${HABIT_STRINGS.dayStatus[status]}`}
      style={styles.cell}
    >
      <DayMarker
        status={status === 'open' ? 'inactive' : status}
        label={String(parseIsoDate(date).getDate())}
        size={36}
        isToday={date === today}
      />
    </View>
  );
});

export function HabitMonthCard({ habit }: { habit: Habit }): ReactNode {
  const today = useAppDate();
  const checks = useRecords(({ habitCheck }) => habitCheck);
  const [month, setMonth] = useState(getIsoMonth(today));
  const doneDates = listDatesInMonth(month).filter(
    (date) => getHabitDayStatus(habit, checks, date) === 'done',
  );
  return (
    <Card>
      <MonthGrid
        month={month}
        firstMonth={getIsoMonth(habit.scheduleHistory[0]?.startDate ?? today)}
        lastMonth={getIsoMonth(today)}
        subtitle={STRINGS.formatMonthTotal(doneDates.length)}
        onChangeMonth={setMonth}
        renderDay={(date) => <DayCell habit={habit} date={date} />}
      />
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <View key={status} style={styles.legendItem}>
            <DayMarker status={status} size={22} />
            <AppText variant="caption" color="onSurfaceVariant">
              {STRINGS.legend[status]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
