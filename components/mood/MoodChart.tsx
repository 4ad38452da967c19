/** The morning and evening lines. They differ in dash and marker as well as in colour. */
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { useDayName } from '@/components/hooks/use-day-name';
import { MoodFace } from '@/components/ui/MoodFace';
import { Tag } from '@/components/ui/Tag';
import { useTheme } from '@/components/ui/theme';
import { MOOD_SCORE_LABELS, MOOD_STRINGS } from '@/constants/strings/mood';
import { SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { getWeekday, type IsoDate } from '@/lib/app-date';
import { buildMoodLine, getDateX, getScoreY } from '@/lib/mood/mood-chart';
import { listMoodEntriesOnDates, MOOD_SCORES } from '@/lib/mood/mood-entries';
import type { Collection } from '@/lib/records/collection';
import type { MoodEntry } from '@/lib/records/types';

const PLOT_HEIGHT = 220;
const AXIS_HEIGHT = 20;
const WEEK_LENGTH = 7;
// The evening marker is larger and drawn first, so it shows around a morning marker at the same score.
const LINE_STYLES = [
  { slot: 'evening', color: 'support', markerFill: 'support', markerScale: 1.25, dashArray: '2 7' },
  { slot: 'morning', color: 'highlight', markerFill: 'surface', markerScale: 1, dashArray: undefined },
] as const;

export function MoodChart({
  entries,
  dates,
}: {
  entries: Collection<MoodEntry>;
  dates: IsoDate[];
}): ReactNode {
  const { colors } = useTheme();
  const { formatShortDate, formatWeekday } = useDateFormatter();
  const getDayName = useDayName();
  const [width, setWidth] = useState(0);
  const size = { width, height: PLOT_HEIGHT };
  const isWeek = dates.length === WEEK_LENGTH;

  function getAxisLabel(date: IsoDate, index: number): string | null {
    if (isWeek) return formatWeekday(getWeekday(date), 'short');
    // Labels start half a week in, which keeps the first and the last inside the chart.
    return index % WEEK_LENGTH === 4 ? formatShortDate(date) : null;
  }

  const spokenPoints = listMoodEntriesOnDates(entries, dates).flatMap(({ date, slot, content }) =>
    content ? `${getDayName(date)} ${slot}: ${MOOD_SCORE_LABELS[content.score]}` : [],
  );
  const label = `${MOOD_STRINGS.history.chart}. ${spokenPoints.join('. ') || MOOD_STRINGS.history.emptyChart}`;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.faces}>
        {MOOD_SCORES.map((score) => (
          <MoodFace key={score} score={score} width={28} />
        ))}
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
          {MOOD_SCORES.map((score) => (
            <Line
              key={score}
              x2={width}
              y1={getScoreY(score, size)}
              y2={getScoreY(score, size)}
              stroke={colors.border}
            />
          ))}
          {LINE_STYLES.map(({ slot, color, markerFill, markerScale, dashArray }) => {
            const { path, points } = buildMoodLine(entries, dates, slot, size);
            const stroke = { stroke: colors[color], strokeWidth: isWeek ? 3 : 2 };
            return (
              <Fragment key={slot}>
                <Path {...stroke} d={path} fill="none" strokeDasharray={dashArray} strokeLinecap="round" />
                {points.map(({ date, x, y }) => (
                  <Circle
                    key={date}
                    {...stroke}
                    cx={x}
                    cy={y}
                    r={(isWeek ? 4.5 : 2.5) * markerScale}
                    fill={colors[markerFill]}
                  />
                ))}
              </Fragment>
            );
          })}
          {dates.map((date, index) => (
            <SvgText
              key={date}
              x={getDateX(index, dates.length, size)}
              y={PLOT_HEIGHT + AXIS_HEIGHT - SPACING.xs}
              textAnchor="middle"
              fontFamily={TYPOGRAPHY.small.fontFamily}
              fontSize={TYPOGRAPHY.small.fontSize}
              fill={colors.onSurfaceVariant}
            >
              {getAxisLabel(date, index)}
            </SvgText>
          ))}
        </Svg>
        {spokenPoints.length === 0 && (
          <View style={styles.emptyLabel}>
            <Tag label={MOOD_STRINGS.history.emptyChart} tone="neutral" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  faces: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-around' },
  plot: { flex: 1 },
  emptyLabel: {
    position: 'absolute',
    width: '100%',
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
