/** Today and the days that can still be checked, each with the time of its check. */
import type { ReactNode } from 'react';

import { useAppDate, useDateFormatter } from '@/components/hooks/use-app-stores';
import { useDayName } from '@/components/hooks/use-day-name';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { BACKFILL_DAY_COUNT, type IsoDate, listDatesEndingOn } from '@/lib/app-date';
import { isDueStatus } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';

import { useHabitDay } from './use-habit-day';

function DayRow({ habit, date }: { habit: Habit; date: IsoDate }): ReactNode {
  const { formatTime } = useDateFormatter();
  const getDayName = useDayName();
  const { status, checkedAt, toggleCheck } = useHabitDay(habit, date);
  const statusText = HABIT_STRINGS.history.recentDayStatus[status];

  if (!isDueStatus(status)) return <ListRow title={getDayName(date)} subtitle={statusText} />;
  return (
    <ListRow
      role="checkbox"
      aria-checked={status === 'done'}
      title={getDayName(date)}
      subtitle={
        checkedAt ? `${statusText} ${HABIT_STRINGS.formatCheckTime(formatTime(checkedAt))}` : statusText
      }
      trailing={<CheckCircle isChecked={status === 'done'} size={30} />}
      onPress={toggleCheck}
    />
  );
}

export function RecentDaysCard({ habit }: { habit: Habit }): ReactNode {
  const today = useAppDate();
  const dates = listDatesEndingOn(today, BACKFILL_DAY_COUNT + 1).reverse();
  return (
    <ListCard>
      {dates.map((date) => (
        <DayRow key={date} habit={habit} date={date} />
      ))}
    </ListCard>
  );
}
