/** One check-in in the history list. */
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useDayName } from '@/components/hooks/use-day-name';
import { ListRow } from '@/components/ui/ListRow';
import { describeMoodContent } from '@/lib/mood/mood-description';
import type { MoodEntry } from '@/lib/records/types';

import { MoodEntryFace } from './MoodEntryFace';

export const MoodEntryRow = memo(function MoodEntryRow({ entry }: { entry: MoodEntry }): ReactNode {
  const getDayName = useDayName();
  const { date, slot, content } = entry;
  return (
    <ListRow
      leading={<MoodEntryFace entry={entry} />}
      title={`${getDayName(date)} · ${slot}`}
      subtitle={describeMoodContent(content)}
      subtitleLineCount={1}
      onPress={() => router.navigate({ pathname: '/mood/log', params: { date, slot } })}
    />
  );
});
