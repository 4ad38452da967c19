/** The last seven days with their labels, formatted once for every card in the list. */
import { useMemo } from 'react';

import { useAppDate, useDateFormatter } from '@/components/hooks/use-app-stores';
import { getWeekday, type IsoDate, listDatesEndingOn } from '@/lib/app-date';
import { isEditableDate } from '@/lib/habits/schedule';

export interface RecentDay {
  date: IsoDate;
  weekdayInitial: string;
  weekdayName: string;
  isToday: boolean;
  isEditable: boolean;
}

export function useRecentDays(): RecentDay[] {
  const today = useAppDate();
  const { formatWeekday } = useDateFormatter();
  return useMemo(
    () =>
      listDatesEndingOn(today, 7).map((date) => ({
        date,
        weekdayInitial: formatWeekday(getWeekday(date), 'narrow'),
        weekdayName: formatWeekday(getWeekday(date), 'long'),
        isToday: date === today,
        isEditable: isEditableDate(date, today),
      })),
    [today, formatWeekday],
  );
}
