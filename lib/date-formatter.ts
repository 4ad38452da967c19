/** Formats dates and times in the phone's locale. */
import {
  combineDateAndTime,
  type IsoDate,
  type IsoMonth,
  parseIsoDate,
  shiftDate,
  type TimeOfDay,
} from './app-date';
import type { LocaleSettings } from './services/device';

const REFERENCE_SUNDAY = '2023-01-01';

export interface DateFormatter {
  /** "Thursday, 14 January" */
  formatLongDate(date: IsoDate): string;
  /** "14 Jan" */
  formatShortDate(date: IsoDate): string;
  /** "14 Jan 2027" */
  formatDateWithYear(date: IsoDate): string;
  /** "January 2027" */
  formatMonth(month: IsoMonth): string;
  /** "Jan" */
  formatShortMonth(month: IsoMonth): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, width: 'long' | 'short' | 'narrow'): string;
  formatTime(instant: Date): string;
  formatTimeOfDay(time: TimeOfDay): string;
  /** The weekday numbers, starting with the locale's first day of the week. */
  listWeekdays(): number[];
}

export function createDateFormatter(locale: LocaleSettings): DateFormatter {
  function formatDate(date: IsoDate, options: Intl.DateTimeFormatOptions): string {
    return parseIsoDate(date).toLocaleDateString(locale.languageTag, options);
  }

  function formatTime(instant: Date): string {
    const hourCycle = locale.uses24HourClock ? 'h23' : 'h12';
    return instant.toLocaleTimeString(locale.languageTag, { hour: 'numeric', minute: '2-digit', hourCycle });
  }

  return {
    formatLongDate: (date) => formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatShortDate: (date) => formatDate(date, { day: 'numeric', month: 'short' }),
    formatDateWithYear: (date) => formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' }),
    formatMonth: (month) => formatDate(`${month}-01`, { month: 'long', year: 'numeric' }),
    formatShortMonth: (month) => formatDate(`${month}-01`, { month: 'short' }),
    formatWeekday: (weekday, width) => formatDate(shiftDate(REFERENCE_SUNDAY, weekday), { weekday: width }),
    formatTime,
    formatTimeOfDay: (time) => formatTime(combineDateAndTime(REFERENCE_SUNDAY, time)),
    listWeekdays: () => Array.from({ length: 7 }, (_, index) => (locale.firstWeekday + index) % 7),
  };
}
