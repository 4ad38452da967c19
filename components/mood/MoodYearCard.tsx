/** A calendar year with one dot per day, in the colour of that day's average face. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useDateFormatter, useDeviceState } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MoodFace } from '@/components/ui/MoodFace';
import { PaginationButton } from '@/components/ui/PaginationButton';
import { useTheme } from '@/components/ui/theme';
import { PEBBLE_GRADIENTS } from '@/constants/artwork';
import { MOOD_STRINGS } from '@/constants/strings/mood';
import { SPACING } from '@/constants/tokens';
import { getYear, type IsoMonth, listDatesInMonth, listMonthWeeks, shiftMonth } from '@/lib/app-date';
import {
  computeAverageScore,
  formatAverageScore,
  listMoodEntriesOnDates,
  MOOD_SCORES,
  roundToScore,
} from '@/lib/mood/mood-entries';
import type { Collection } from '@/lib/records/collection';
import type { MoodEntry } from '@/lib/records/types';

import { AverageHeader } from './AverageHeader';

const STRINGS = MOOD_STRINGS.history;

function MonthDots({ entries, month }: { entries: Collection<MoodEntry>; month: IsoMonth }): ReactNode {
  const { colors } = useTheme();
  const { formatMonth, formatShortMonth } = useDateFormatter();
  const firstWeekday = useDeviceState(({ locale }) => locale.firstWeekday);
  const monthEntries = listMoodEntriesOnDates(entries, listDatesInMonth(month));
  const monthAverage = computeAverageScore(monthEntries);
  const label =
    monthAverage === null
      ? `${formatMonth(month)}: ${STRINGS.emptyChart}`
      : STRINGS.formatMonthSummary(formatMonth(month), formatAverageScore(monthAverage), monthEntries.length);

  return (
    <View accessible role="img" aria-label={label} style={styles.month}>
      <AppText variant="small" color="onSurfaceVariant">
        {formatShortMonth(month)}
      </AppText>
      <Svg viewBox="0 0 7 6" style={styles.dots}>
        {listMonthWeeks(month, firstWeekday).flatMap((week, rowIndex) =>
          week.map((date, columnIndex) => {
            if (!date) return null;
            const average = computeAverageScore(listMoodEntriesOnDates(entries, [date]));
            const fill = average ? PEBBLE_GRADIENTS[`mood${roundToScore(average)}`][1] : colors.border;
            return (
              <Circle
                key={date}
                cx={columnIndex + 0.5}
                cy={rowIndex + 0.5}
                r={average ? 0.44 : 0.2}
                fill={fill}
              />
            );
          }),
        )}
      </Svg>
    </View>
  );
}

export function MoodYearCard(): ReactNode {
  const entries = useRecords(({ moodEntry }) => moodEntry);
  const currentYear = useDeviceState(({ appDate }) => getYear(appDate));
  const [year, setYear] = useState(currentYear);
  const firstYear = Math.min(currentYear, ...Array.from(entries.keys(), getYear));
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));

  return (
    <Card>
      <AverageHeader
        entries={listMoodEntriesOnDates(entries, months.flatMap(listDatesInMonth))}
        label={STRINGS.formatYearAverage(year)}
      >
        <PaginationButton
          direction="back"
          label={STRINGS.previousYear}
          disabled={year <= firstYear}
          onPress={() => setYear(year - 1)}
        />
        <PaginationButton
          direction="forward"
          label={STRINGS.nextYear}
          disabled={year >= currentYear}
          onPress={() => setYear(year + 1)}
        />
      </AverageHeader>
      <View style={styles.months}>
        {months.map((month) => (
          <MonthDots key={month} entries={entries} month={month} />
        ))}
      </View>
      <View style={styles.legend}>
        {MOOD_SCORES.map((score) => (
          <MoodFace key={score} score={score} width={30} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs },
  month: { width: '30%', gap: 2 },
  dots: { width: '100%', aspectRatio: 7 / 6 },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
});
