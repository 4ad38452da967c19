/** Names a date relative to today. */
import { useDateFormatter, useDeviceState } from '@/components/hooks/use-app-stores';
import { MOOD_STRINGS } from '@/constants/strings/mood';
import { countDaysBetween, getWeekday, getYear, type IsoDate } from '@/lib/app-date';

export function useDayName(): (date: IsoDate) => string {
  const today = useDeviceState(({ appDate }) => appDate);
  const { formatDateWithYear, formatShortDate, formatWeekday } = useDateFormatter();
  return (date) => {
    const ageInDays = countDaysBetween(date, today);
    if (ageInDays === 0) return MOOD_STRINGS.today;
    if (ageInDays === 1) return MOOD_STRINGS.yesterday;
    if (ageInDays > 1 && ageInDays < 7) return formatWeekday(getWeekday(date), 'long');
    return getYear(date) === getYear(today) ? formatShortDate(date) : formatDateWithYear(date);
  };
}
