/** Names a date relative to today. */
import { COMMON_STRINGS } from '@/constants/strings/common';
import { countDaysBetween, getWeekday, getYear, type IsoDate } from '@/lib/app-date';

import { useAppDate, useDateFormatter } from './use-app-stores';

export function useDayName(): (date: IsoDate) => string {
  const today = useAppDate();
  const { formatDateWithYear, formatShortDate, formatWeekday } = useDateFormatter();
  return (date) => {
    const ageInDays = countDaysBetween(date, today);
    if (ageInDays === 0) return COMMON_STRINGS.today;
    if (ageInDays === 1) return COMMON_STRINGS.yesterday;
    if (ageInDays > 1 && ageInDays < 7) return formatWeekday(getWeekday(date), 'long');
    return getYear(date) === getYear(today) ? formatShortDate(date) : formatDateWithYear(date);
  };
}
