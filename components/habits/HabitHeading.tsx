/** A habit's name over its days and reminder time. */
import type { ReactNode } from 'react';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { useIsNarrowScreen } from '@/components/ui/breakpoints';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import type { DateFormatter } from '@/lib/date-formatter';
import { ALL_WEEKDAYS } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';

function formatWeekdays(weekdays: number[], { formatWeekday, listWeekdays }: DateFormatter): string {
  if (weekdays.length === ALL_WEEKDAYS.length) return HABIT_STRINGS.form.everyDay;
  return listWeekdays()
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'short'))
    .join(', ');
}

function formatSchedule({ archived, reminderTime, weekdays }: Habit, formatter: DateFormatter): string {
  if (archived) return HABIT_STRINGS.notes.paused;
  const weekdayText = formatWeekdays(weekdays, formatter);
  return reminderTime ? `${weekdayText} · ${formatter.formatTimeOfDay(reminderTime)}` : weekdayText;
}

export function HabitHeading({ habit }: { habit: Habit }): ReactNode {
  const formatter = useDateFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <>
      <AppText role="heading" variant={isNarrowScreen ? 'section' : 'heading'}>
        {habit.name}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {formatSchedule(habit, formatter)}
      </AppText>
    </>
  );
}
