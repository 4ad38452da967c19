/** `LocaleSource` on expo-localization. */
import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSource } from '@/lib/services/device';

/** expo-localization numbers weekdays from 1 for Sunday. */
const SUNDAY = 1;

export const localeSource: LocaleSource = {
  getSettings() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageTag,
      regionCode,
      timeZone: timeZone ?? 'UTC',
      firstWeekday: (firstWeekday ?? SUNDAY) - SUNDAY,
      uses24HourClock: uses24hourClock ?? false,
    };
  },
};
