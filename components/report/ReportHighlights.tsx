/** The longest current streak and the recent mood average. */
import type { ReactNode } from 'react';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { IconTile } from '@/components/ui/IconTile';
import { MoodFace } from '@/components/ui/MoodFace';
import { Pebble } from '@/components/ui/Pebble';
import { StatisticRow, StatisticTile } from '@/components/ui/StatisticTile';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { formatAverageScore, roundToScore } from '@/lib/mood/mood-entries';
import { computeRecentMoodAverage, MOOD_AVERAGE_DAY_COUNT, type RankedHabit } from '@/lib/report/overview';

export function ReportHighlights({ rankedHabits }: { rankedHabits: readonly RankedHabit[] }): ReactNode {
  const today = useAppDate();
  const moodAverage = useRecords(({ moodEntry }) => computeRecentMoodAverage(moodEntry, today));
  const topHabit = rankedHabits.find(({ currentStreak }) => currentStreak > 0);
  const moodIcon =
    moodAverage === null ? (
      <Pebble gradient="disabled" face="calm" width={44} />
    ) : (
      <MoodFace score={roundToScore(moodAverage)} width={44} />
    );

  return (
    <StatisticRow>
      <StatisticTile
        icon={<IconTile icon="flame-outline" tone="warning" size={44} />}
        value={topHabit ? REPORT_STRINGS.formatDays(topHabit.currentStreak) : REPORT_STRINGS.noValue}
        label={topHabit?.habit.name ?? REPORT_STRINGS.streak}
      />
      <StatisticTile
        icon={moodIcon}
        value={formatAverageScore(moodAverage)}
        label={REPORT_STRINGS.formatMoodAverage(MOOD_AVERAGE_DAY_COUNT)}
      />
    </StatisticRow>
  );
}
