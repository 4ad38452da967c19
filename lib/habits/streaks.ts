/** Computes streaks from one cached summary per month, so a new check rescans only its own month. */
import { getIsoMonth, getYear, type IsoDate, type IsoMonth, listDatesInMonth } from '@/lib/app-date';
import { memoizeByReference } from '@/lib/memoize';
import type { Collection, Partition } from '@/lib/records/collection';
import type { Habit, HabitCheck } from '@/lib/records/types';

import { getHabitDayStatus } from './schedule';

export interface HabitStreak {
  currentStreak: number;
  bestStreak: number;
  totalCheckCount: number;
  /** True once a streak has ended, until the next check. */
  isStreakReset: boolean;
}

/** A gap is a past active day without a check. */
interface MonthSummary {
  checkCount: number;
  hasGap: boolean;
  /** The checks before the first gap, which continue the previous month's streak. */
  leadingStreak: number;
  /** The checks after the last gap. */
  trailingStreak: number;
  bestStreak: number;
}

interface CachedSummary {
  partition: Partition<HabitCheck> | undefined;
  /** Null for a month that has ended, whose summary no longer depends on the date. */
  today: IsoDate | null;
  summary: MonthSummary;
}

const getSummaryCache = memoizeByReference<Habit, Map<IsoMonth, CachedSummary>>(() => new Map());
/** Keyed by every input of a streak, so a change to a record of another type reads no month summary. */
const getStreakCache = memoizeByReference((_checks: Collection<HabitCheck>) =>
  memoizeByReference((_habit: Habit) => new Map<IsoDate, HabitStreak>()),
);

/** Does without `shiftMonth`, whose date-fns calls are too slow to repeat for every month on each tap. */
function getNextMonth(month: IsoMonth): IsoMonth {
  const monthNumber = Number(month.slice('YYYY-'.length));
  if (monthNumber === 12) return `${getYear(month) + 1}-01`;
  return `${getYear(month)}-${String(monthNumber + 1).padStart(2, '0')}`;
}

/** Returns `months` followed by each later month up to `lastMonth`. */
function extendMonths(months: readonly IsoMonth[], lastMonth: IsoMonth): IsoMonth[] {
  const extendedMonths = [...months];
  let month = months.at(-1) ?? lastMonth;
  while (month < lastMonth) {
    month = getNextMonth(month);
    extendedMonths.push(month);
  }
  return extendedMonths;
}

/** Every month from the first partition to the last, including those without a partition. */
const listRecordedMonths = memoizeByReference((checks: Collection<HabitCheck>): readonly IsoMonth[] => {
  const storedMonths = [...checks.keys()].sort();
  const lastMonth = storedMonths.at(-1);
  return lastMonth ? extendMonths(storedMonths.slice(0, 1), lastMonth) : [];
});

function summarizeMonth(
  habit: Habit,
  checks: Collection<HabitCheck>,
  month: IsoMonth,
  today: IsoDate,
): MonthSummary {
  const summary = { checkCount: 0, hasGap: false, leadingStreak: 0, trailingStreak: 0, bestStreak: 0 };
  for (const date of listDatesInMonth(month)) {
    const status = getHabitDayStatus(habit, checks, date);
    if (status === 'done') {
      summary.checkCount += 1;
      summary.trailingStreak += 1;
      summary.bestStreak = Math.max(summary.bestStreak, summary.trailingStreak);
      if (!summary.hasGap) summary.leadingStreak += 1;
    } else if (status === 'open' && date < today) {
      summary.hasGap = true;
      summary.trailingStreak = 0;
    }
  }
  return summary;
}

function getMonthSummary(
  habit: Habit,
  checks: Collection<HabitCheck>,
  month: IsoMonth,
  today: IsoDate,
): MonthSummary {
  const cache = getSummaryCache(habit);
  const key = { partition: checks.get(month), today: month < getIsoMonth(today) ? null : today };
  const cached = cache.get(month);
  if (cached && cached.partition === key.partition && cached.today === key.today) return cached.summary;

  const summary = summarizeMonth(habit, checks, month, today);
  cache.set(month, { ...key, summary });
  return summary;
}

function joinMonthSummaries(habit: Habit, checks: Collection<HabitCheck>, today: IsoDate): HabitStreak {
  let currentStreak = 0;
  let bestStreak = 0;
  let totalCheckCount = 0;
  for (const month of extendMonths(listRecordedMonths(checks), getIsoMonth(today))) {
    const summary = getMonthSummary(habit, checks, month, today);
    bestStreak = Math.max(bestStreak, currentStreak + summary.leadingStreak, summary.bestStreak);
    currentStreak = summary.trailingStreak + (summary.hasGap ? 0 : currentStreak);
    totalCheckCount += summary.checkCount;
  }
  return { currentStreak, bestStreak, totalCheckCount, isStreakReset: currentStreak === 0 && bestStreak > 0 };
}

/** A check dated after `today` counts too: it was made in a time zone that is ahead of the current one. */
export function computeHabitStreak(
  habit: Habit,
  checks: Collection<HabitCheck>,
  today: IsoDate,
): HabitStreak {
  const streaksByDate = getStreakCache(checks)(habit);
  const streak = streaksByDate.get(today) ?? joinMonthSummaries(habit, checks, today);
  streaksByDate.set(today, streak);
  return streak;
}
