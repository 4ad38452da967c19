/** The longest current streak and the recent mood average. */
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { MoodFace } from '@/components/ui/MoodFace';
import { Pebble } from '@/components/ui/Pebble';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { SPACING } from '@/constants/tokens';
import { formatAverageScore, roundToScore } from '@/lib/mood/mood-entries';
import { computeRecentMoodAverage, MOOD_AVERAGE_DAY_COUNT, type RankedHabit } from '@/lib/report/overview';

const MIN_TILE_WIDTH = 150;

function StatisticTile({
  value,
  label,
  children,
}: PropsWithChildren<{ value: string; label: string }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      {children}
      <View style={styles.text}>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function ReportHighlights({ rankedHabits }: { rankedHabits: readonly RankedHabit[] }): ReactNode {
  const today = useDeviceState(({ appDate }) => appDate);
  const moodAverage = useRecords(({ moodEntry }) => computeRecentMoodAverage(moodEntry, today));
  const longest = rankedHabits.find(({ currentStreak }) => currentStreak > 0);
  return (
    <View style={styles.row}>
      <StatisticTile
        value={longest ? REPORT_STRINGS.formatDays(longest.currentStreak) : REPORT_STRINGS.noValue}
        label={longest?.habit.name ?? REPORT_STRINGS.streak}
      >
        <IconTile icon="flame-outline" tone="warning" size={44} />
      </StatisticTile>
      <StatisticTile
        value={formatAverageScore(moodAverage)}
        label={REPORT_STRINGS.formatMoodAverage(MOOD_AVERAGE_DAY_COUNT)}
      >
        {moodAverage === null ? (
          <Pebble gradient="disabled" face="calm" width={44} />
        ) : (
          <MoodFace score={roundToScore(moodAverage)} width={44} />
        )}
      </StatisticTile>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 14,
    paddingRight: SPACING.sm,
    gap: SPACING.sm,
  },
  text: { flex: 1 },
});
