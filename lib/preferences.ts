/** Settings that follow a member across phones. A default is never written. */
import * as v from 'valibot';

import { DEFAULT_THEME_NAME, THEME_NAMES } from '@/constants/palettes';

import { memoizeByReference } from './memoize';
import { type Collection, listRecords } from './records/collection';
import type { Preference, RecordDraft } from './records/types';

export const DEFAULT_REMINDER_TIMES = { morningReminder: '08:00', eveningReminder: '21:00' } as const;
export const FOCUS_MINUTES = { min: 1, max: 90, default: 25 } as const;
export const BREAK_MINUTES = { min: 1, max: 30, default: 5 } as const;

export const TimeOfDaySchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

/** A missing value, or one that only a newer release knows, reads as the default. */
const PreferencesSchema = v.object({
  morningReminder: v.fallback(v.nullable(TimeOfDaySchema), null),
  eveningReminder: v.fallback(v.nullable(TimeOfDaySchema), null),
  appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  theme: v.fallback(v.picklist(THEME_NAMES), DEFAULT_THEME_NAME),
  focusMinutes: v.fallback(
    v.pipe(v.number(), v.minValue(FOCUS_MINUTES.min), v.maxValue(FOCUS_MINUTES.max)),
    FOCUS_MINUTES.default,
  ),
  breakMinutes: v.fallback(
    v.pipe(v.number(), v.minValue(BREAK_MINUTES.min), v.maxValue(BREAK_MINUTES.max)),
    BREAK_MINUTES.default,
  ),
  calendarLinked: v.fallback(v.boolean(), false),
  hasJournalConsent: v.fallback(v.boolean(), false),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;

export const readPreferences = memoizeByReference((collection: Collection<Preference>): Preferences =>
  v.parse(PreferencesSchema, Object.fromEntries(listRecords(collection).map(({ id, value }) => [id, value]))),
);

export function buildPreferenceDrafts(changes: Partial<Preferences>): RecordDraft<Preference>[] {
  return Object.entries(changes).map(([id, value]) => ({ type: 'preference', id, deleted: false, value }));
}
