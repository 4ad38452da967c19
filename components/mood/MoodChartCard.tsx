/** The average and the chart of the last `dayCount` days. */
import type { ReactNode } from 'react';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { MOOD_SLOT_LABELS, MOOD_STRINGS } from '@/constants/strings/mood';
import { listDatesEndingOn } from '@/lib/app-date';
import { listMoodEntriesOnDates } from '@/lib/mood/mood-entries';

import { AverageHeader } from './AverageHeader';
import { MoodChart } from './MoodChart';

export function MoodChartCard({ dayCount }: { dayCount: number }): ReactNode {
  const entries = useRecords(({ moodEntry }) => moodEntry);
  const today = useAppDate();
  const dates = listDatesEndingOn(today, dayCount);
  return (
    <Card>
      <AverageHeader
        entries={listMoodEntriesOnDates(entries, dates)}
        label={MOOD_STRINGS.history.formatAverage(dayCount)}
      >
        <Tag label={MOOD_SLOT_LABELS.morning} icon="sunny" tone="warning" />
        <Tag label={MOOD_SLOT_LABELS.evening} icon="moon" tone="support" />
      </AverageHeader>
      <MoodChart entries={entries} dates={dates} />
    </Card>
  );
}
