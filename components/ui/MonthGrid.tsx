/** A calendar month with buttons to the neighbouring months. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter, useDeviceState } from '@/components/hooks/use-app-stores';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SPACING } from '@/constants/tokens';
import { type IsoDate, type IsoMonth, listMonthWeeks, shiftMonth } from '@/lib/app-date';

import { AppText } from './AppText';
import { PaginationButton } from './PaginationButton';
import { useHasLargeText } from './breakpoints';

interface MonthGridProps {
  month: IsoMonth;
  firstMonth: IsoMonth;
  lastMonth: IsoMonth;
  subtitle: string;
  onChangeMonth(month: IsoMonth): void;
  renderDay(date: IsoDate): ReactNode;
}

export function MonthGrid({
  month,
  firstMonth,
  lastMonth,
  subtitle,
  onChangeMonth,
  renderDay,
}: MonthGridProps): ReactNode {
  const { formatMonth, formatWeekday, listWeekdays } = useDateFormatter();
  const hasLargeText = useHasLargeText();
  const firstWeekday = useDeviceState(({ locale }) => locale.firstWeekday);
  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <View style={hasLargeText ? styles.fullWidthTitle : styles.title}>
          <AppText role="heading" variant="section">
            {formatMonth(month)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <PaginationButton
            direction="back"
            label={COMMON_STRINGS.previousMonth}
            disabled={month <= firstMonth}
            onPress={() => onChangeMonth(shiftMonth(month, -1))}
          />
          <PaginationButton
            direction="forward"
            label={COMMON_STRINGS.nextMonth}
            disabled={month >= lastMonth}
            onPress={() => onChangeMonth(shiftMonth(month, 1))}
          />
        </View>
      </View>
      <View aria-hidden style={styles.week}>
        {listWeekdays().map((weekday) => (
          <AppText
            key={weekday}
            variant="small"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.4}
            isCentered
            style={styles.cell}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month, firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginBottom: SPACING.xs },
  title: { flex: 1 },
  fullWidthTitle: { width: '100%' },
  buttons: { flexDirection: 'row' },
  week: { flexDirection: 'row', alignItems: 'flex-end' },
  cell: { flex: 1, alignItems: 'center' },
});
