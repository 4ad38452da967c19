/** Each day's completed actions as a stack, month by month. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDate, useDateFormatter } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SmallPebbleStack } from '@/components/ui/SmallPebbleStack';
import { useTheme } from '@/components/ui/theme';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { RADIUS, SPACING } from '@/constants/tokens';
import { getIsoMonth, type IsoDate, listDatesInMonth, parseIsoDate } from '@/lib/app-date';
import { sumBy } from '@/lib/arrays';
import { countActionsOnDate } from '@/lib/progress/points';
import { findFirstActivityMonth } from '@/lib/report/overview';

const STRINGS = REPORT_STRINGS.calendar;
const MAX_LAYER_COUNT = 8;

function CalendarDay({ date, isToday }: { date: IsoDate; isToday: boolean }): ReactNode {
  const { colors } = useTheme();
  const { formatLongDate } = useDateFormatter();
  const actionCount = useRecords((collections) => countActionsOnDate(collections, date));
  return (
    <View
      accessible
      role="img"
      aria-label={STRINGS.formatDay(formatLongDate(date), actionCount)}
      style={styles.day}
    >
      {actionCount > MAX_LAYER_COUNT && (
        <AppText variant="small" color="primary" maxFontSizeMultiplier={1.4}>
          +{actionCount - MAX_LAYER_COUNT}
        </AppText>
      )}
      {actionCount > 0 && (
        <SmallPebbleStack pebbleCount={Math.min(actionCount, MAX_LAYER_COUNT)} width={24} />
      )}
      <View style={[styles.dayNumber, isToday && { backgroundColor: colors.primary }]}>
        <AppText
          variant="small"
          color={isToday ? 'onPrimary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {parseIsoDate(date).getDate()}
        </AppText>
      </View>
    </View>
  );
}

export function ActivityCalendar(): ReactNode {
  const today = useAppDate();
  const [month, setMonth] = useState(getIsoMonth(today));
  const firstMonth = useRecords((collections) => findFirstActivityMonth(collections, today));
  const actionCount = useRecords((collections) =>
    sumBy(listDatesInMonth(month), (date) => countActionsOnDate(collections, date)),
  );
  return (
    <>
      <SectionHeader title={STRINGS.title} />
      <Card>
        <MonthGrid
          month={month}
          firstMonth={firstMonth}
          lastMonth={getIsoMonth(today)}
          subtitle={STRINGS.formatTotal(actionCount)}
          onChangeMonth={setMonth}
          renderDay={(date) => <CalendarDay date={date} isToday={date === today} />}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: 30, alignItems: 'center', justifyContent: 'flex-end', paddingTop: SPACING.sm },
  dayNumber: { minWidth: 26, paddingHorizontal: SPACING.xs, paddingVertical: 1, borderRadius: RADIUS.pill },
});
