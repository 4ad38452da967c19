/** The Premium deep view. */
import type { ReactNode } from 'react';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useRecords } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { listDatesEndingOn } from '@/lib/app-date';
import {
  compareMoodByHabitCompletion,
  compareMoodByMode,
  computeFocusHours,
  PATTERN_DAY_COUNT,
} from '@/lib/report/patterns';

import { FocusHoursCard } from './FocusHoursCard';
import { MoodComparisonCard } from './MoodComparisonCard';

const STRINGS = REPORT_STRINGS.patterns;

export function Patterns(): ReactNode {
  const collections = useRecords((state) => state);
  const today = useAppDate();
  const dates = listDatesEndingOn(today, PATTERN_DAY_COUNT);
  return (
    <>
      <SectionHeader
        title={STRINGS.title}
        trailing={
          <AppText variant="caption" color="onSurfaceVariant">
            {STRINGS.formatRange(PATTERN_DAY_COUNT)}
          </AppText>
        }
      />
      <MoodComparisonCard comparison={compareMoodByMode(collections, dates)} text={STRINGS.moodByMode} />
      <MoodComparisonCard
        comparison={compareMoodByHabitCompletion(collections, dates, today)}
        text={STRINGS.moodByHabits}
      />
      <FocusHoursCard {...computeFocusHours(collections.focusSession, dates)} />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {STRINGS.caveat}
      </AppText>
    </>
  );
}
