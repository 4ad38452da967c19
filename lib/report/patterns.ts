/** The figures of the Premium deep view. They describe what occurred together, never a cause. */
import { DAY_START_HOUR, getIsoMonth, type IsoDate } from '@/lib/app-date';
import { groupBy, sumBy } from '@/lib/arrays';
import { DAY_MODES } from '@/lib/first-step/day-plan';
import { listHabits } from '@/lib/habits/habits';
import { getHabitDayStatus } from '@/lib/habits/schedule';
import { computeAverageScore, listMoodEntriesOnDates } from '@/lib/mood/mood-entries';
import { type Collection, type Collections, findRecordOnDate } from '@/lib/records/collection';
import type { DayMode, FocusSession, MoodEntry } from '@/lib/records/types';

export const PATTERN_DAY_COUNT = 90;
export const MIN_GROUP_DAY_COUNT = 5;
const PEAK_HOUR_COUNT = 2;
/** A smaller lead in average score is reported as no difference. */
const MIN_SCORE_LEAD = 0.2;
const HOURS_PER_DAY = 24;
const ALWAYS_SHOWN_HOURS = [6, 21];
const COMPLETION_LEVELS = ['all', 'some', 'none'] as const;

export type CompletionLevel = (typeof COMPLETION_LEVELS)[number];

export interface MoodGroup<Key> {
  key: Key;
  dayCount: number;
  /** The mean of the daily means. Null under `MIN_GROUP_DAY_COUNT` days. */
  averageScore: number | null;
}

export interface MoodComparison<Key> {
  /** Only the groups with at least one day. */
  groups: MoodGroup<Key>[];
  /** Null until two groups have an average. `highestKey` is null when no group leads. */
  finding: { highestKey: Key | null; dayCount: number } | null;
}

export interface FocusHours {
  /** Consecutive hours in the order of an app date. */
  bars: { hour: number; sessionCount: number; isPeak: boolean }[];
  sessionCount: number;
  dayCount: number;
  /** Null while the sessions in these hours cover fewer than `MIN_GROUP_DAY_COUNT` days. */
  peak: { startHour: number; endHour: number } | null;
}

function findHighestGroup<Key>(groups: readonly MoodGroup<Key>[]): MoodComparison<Key>['finding'] {
  const rankedGroups = groups
    .flatMap(({ averageScore, ...group }) => (averageScore === null ? [] : { ...group, averageScore }))
    .sort((left, right) => right.averageScore - left.averageScore);
  const [first, second] = rankedGroups;
  if (!first || !second) return null;
  const lead = Number((first.averageScore - second.averageScore).toFixed(2));
  return {
    highestKey: lead >= MIN_SCORE_LEAD ? first.key : null,
    dayCount: sumBy(rankedGroups, ({ dayCount }) => dayCount),
  };
}

/** Leaves out each date that has no readable score, or for which `getKey` returns undefined. */
function compareMood<Key>(
  entries: Collection<MoodEntry>,
  dates: readonly IsoDate[],
  keys: readonly Key[],
  getKey: (date: IsoDate) => Key | undefined,
): MoodComparison<Key> {
  const datesByKey = groupBy(dates, getKey);
  const groups = keys.flatMap((key) => {
    const scores = (datesByKey.get(key) ?? []).flatMap(
      (date) => computeAverageScore(listMoodEntriesOnDates(entries, [date])) ?? [],
    );
    const dayCount = scores.length;
    const averageScore = dayCount < MIN_GROUP_DAY_COUNT ? null : sumBy(scores, (score) => score) / dayCount;
    return dayCount === 0 ? [] : { key, dayCount, averageScore };
  });
  return { groups, finding: findHighestGroup(groups) };
}

/** A date with no stored plan had no mode chosen. Groups are ordered by descending average. */
export function compareMoodByMode(
  { dayPlan, moodEntry }: Collections,
  dates: readonly IsoDate[],
): MoodComparison<DayMode> {
  const comparison = compareMood(
    moodEntry,
    dates,
    DAY_MODES,
    (date) => findRecordOnDate(dayPlan, date, date)?.mode,
  );
  comparison.groups.sort((left, right) => (right.averageScore ?? 0) - (left.averageScore ?? 0));
  return comparison;
}

/** Leaves out a date with no habit due, and `today` while it has a habit that can still be checked. */
export function compareMoodByHabitCompletion(
  collections: Collections,
  dates: readonly IsoDate[],
  today: IsoDate,
): MoodComparison<CompletionLevel> {
  const habits = listHabits(collections.habit);
  return compareMood(collections.moodEntry, dates, COMPLETION_LEVELS, (date) => {
    const statuses = habits.map((habit) => getHabitDayStatus(habit, collections.habitCheck, date));
    const hasDoneHabit = statuses.includes('done');
    if (!statuses.includes('open')) return hasDoneHabit ? 'all' : undefined;
    if (date === today) return undefined;
    return hasDoneHabit ? 'some' : 'none';
  });
}

function listCompletedSessions(
  sessions: Collection<FocusSession>,
  dates: readonly IsoDate[],
): FocusSession[] {
  return [...new Set(dates.map(getIsoMonth))]
    .flatMap((month) => [...(sessions.get(month)?.values() ?? [])])
    .filter(({ deleted, cyclesCompleted, date }) => !deleted && cyclesCompleted > 0 && dates.includes(date));
}

/** Counts 00:00 to 03:59 as hours 24 to 27, because they end an app date. */
function getAppHour({ startHour }: FocusSession): number {
  return startHour < DAY_START_HOUR ? startHour + HOURS_PER_DAY : startHour;
}

function countDistinctDates(sessions: readonly FocusSession[]): number {
  return new Set(sessions.map(({ date }) => date)).size;
}

function isInWindow(hour: number, startHour: number): boolean {
  return hour >= startHour && hour < startHour + PEAK_HOUR_COUNT;
}

/** Returns the app hour that starts the window with the most sessions. The earliest wins a tie. */
function findPeakStartHour(sessions: readonly FocusSession[]): number | null {
  const [peak] = [...new Set(sessions.map(getAppHour))]
    .map((startHour) => ({
      startHour,
      sessions: sessions.filter((session) => isInWindow(getAppHour(session), startHour)),
    }))
    .sort((left, right) => right.sessions.length - left.sessions.length || left.startHour - right.startHour);
  return peak && countDistinctDates(peak.sessions) >= MIN_GROUP_DAY_COUNT ? peak.startHour : null;
}

export function computeFocusHours(
  collection: Collection<FocusSession>,
  dates: readonly IsoDate[],
): FocusHours {
  const sessions = listCompletedSessions(collection, dates);
  const sessionsByHour = groupBy(sessions, getAppHour);
  const peakStartHour = findPeakStartHour(sessions);
  const firstHour = Math.min(...ALWAYS_SHOWN_HOURS, ...sessionsByHour.keys());
  const lastHour = Math.max(...ALWAYS_SHOWN_HOURS, ...sessionsByHour.keys());
  const hours = Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);

  return {
    bars: hours.map((hour) => ({
      hour: hour % HOURS_PER_DAY,
      sessionCount: sessionsByHour.get(hour)?.length ?? 0,
      isPeak: peakStartHour !== null && isInWindow(hour, peakStartHour),
    })),
    sessionCount: sessions.length,
    dayCount: countDistinctDates(sessions),
    peak:
      peakStartHour === null
        ? null
        : {
            startHour: peakStartHour % HOURS_PER_DAY,
            endHour: (peakStartHour + PEAK_HOUR_COUNT) % HOURS_PER_DAY,
          },
  };
}
