/** Rules for mood entries. */
import { BACKFILL_DAY_COUNT, type IsoDate, listDatesEndingOn, type MoodSlot } from '@/lib/app-date';
import { compareStrings, sumBy } from '@/lib/arrays';
import { type Collection, findRecordOnDate, listRecords } from '@/lib/records/collection';
import type { MoodContent, MoodEntry, MoodScore, MoodTag } from '@/lib/records/types';

export const MOOD_SCORES: readonly MoodScore[] = [1, 2, 3, 4, 5];
export const MOOD_SLOTS: readonly MoodSlot[] = ['morning', 'evening'];
export const MOOD_TAGS: readonly MoodTag[] = ['sleep', 'energy', 'focus'];
export const MAX_NOTE_LENGTH = 280;
export const EMPTY_MOOD_DETAILS: Omit<MoodContent, 'score'> = {
  tags: [],
  tagLevels: {},
  feelings: [],
  note: '',
};

export interface DatedSlot {
  date: IsoDate;
  slot: MoodSlot;
}

export function getMoodEntryId({ date, slot }: DatedSlot): string {
  return `${date}:${slot}`;
}

export function findMoodEntry(entries: Collection<MoodEntry>, datedSlot: DatedSlot): MoodEntry | undefined {
  return findRecordOnDate(entries, datedSlot.date, getMoodEntryId(datedSlot));
}

export function listMoodEntriesOnDates(
  entries: Collection<MoodEntry>,
  dates: readonly IsoDate[],
): MoodEntry[] {
  return dates.flatMap((date) => MOOD_SLOTS.flatMap((slot) => findMoodEntry(entries, { date, slot }) ?? []));
}

export function listMoodEntriesNewestFirst(entries: Collection<MoodEntry>): MoodEntry[] {
  return listRecords(entries).sort(
    (left, right) =>
      compareStrings(right.date, left.date) || MOOD_SLOTS.indexOf(right.slot) - MOOD_SLOTS.indexOf(left.slot),
  );
}

/** Returns today and the days that can be back-filled, newest first. */
export function listLoggableDates(today: IsoDate): IsoDate[] {
  return listDatesEndingOn(today, BACKFILL_DAY_COUNT + 1).reverse();
}

export function canCreateMoodEntry(target: DatedSlot, current: DatedSlot): boolean {
  const isUpcoming = target.date === current.date && target.slot === 'evening' && current.slot === 'morning';
  return !isUpcoming && listLoggableDates(current.date).includes(target.date);
}

export function isLowMood(score: MoodScore): boolean {
  return score <= 2;
}

/** Leaves out locked entries. Returns null when no score is readable. */
export function computeAverageScore(entries: readonly MoodEntry[]): number | null {
  const scores = entries.flatMap(({ content }) => content?.score ?? []);
  return scores.length === 0 ? null : sumBy(scores, (score) => score) / scores.length;
}

export function formatAverageScore(average: number | null): string {
  return average?.toFixed(1) ?? '–';
}

export function roundToScore(average: number): MoodScore {
  return Math.round(average) as MoodScore;
}
