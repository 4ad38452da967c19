/** Formats dates and times in the phone's locale. */
import { combineDateAndTime, type IsoDate, type IsoMonth, shiftDate, type TimeOfDay } from './app-date';
import { memoizeByReference } from './memoize';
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

/** Callers share one formatter per `locale` object, which a change of language or time zone replaces. */
export const createDateFormatter = memoizeByReference((locale: LocaleSettings): DateFormatter => {
  /** Constructs its `Intl.DateTimeFormat` once, because that costs far more than formatting with it. */
  function createInstantFormat(options: Intl.DateTimeFormatOptions): (instant: Date) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (instant) => {
      // The month grids are Gregorian, whatever the language's default calendar is.
      format ??= new Intl.DateTimeFormat(locale.languageTag, { ...options, calendar: 'gregory' });
      return format.format(instant);
    };
  }

  /** `Date` reads an ISO date or month as UTC. */
  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: IsoDate | IsoMonth) => string {
    const formatInstant = createInstantFormat({ ...options, timeZone: 'UTC' });
    return (date) => formatInstant(new Date(date));
  }

  const hourCycle = locale.uses24HourClock ? 'h23' : 'h12';
  const formatTime = createInstantFormat({ hour: 'numeric', minute: '2-digit', hourCycle });
  const weekdayFormats = {
    long: createDateFormat({ weekday: 'long' }),
    short: createDateFormat({ weekday: 'short' }),
    narrow: createDateFormat({ weekday: 'narrow' }),
  };

  return {
    formatLongDate: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatShortDate: createDateFormat({ day: 'numeric', month: 'short' }),
    formatDateWithYear: createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatMonth: createDateFormat({ month: 'long', year: 'numeric' }),
    formatShortMonth: createDateFormat({ month: 'short' }),
    formatWeekday: (weekday, width) => weekdayFormats[width](shiftDate(REFERENCE_SUNDAY, weekday)),
    formatTime,
    formatTimeOfDay: (time) => formatTime(combineDateAndTime(REFERENCE_SUNDAY, time)),
    listWeekdays: () => Array.from({ length: 7 }, (_, index) => (locale.firstWeekday + index) % 7),
  };
});
