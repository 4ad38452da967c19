/** Decides whether a member is returning after a period of inactivity. */
import { countDaysBetween, DAY_START_HOUR, getAppDate, type IsoDate, parseIsoDate } from '@/lib/app-date';
import type { Collection, Collections } from '@/lib/records/collection';

const MIN_INACTIVE_DAY_COUNT = 3;

/** Counts only the whole days between `lastActiveDate` and `today`. */
export function isInactiveSince(lastActiveDate: IsoDate, today: IsoDate): boolean {
  const inactiveDayCount = countDaysBetween(lastActiveDate, today) - 1;
  return inactiveDayCount >= MIN_INACTIVE_DAY_COUNT;
}

/** Returns the last date before `today` on which any phone changed a record. It scans the whole history. */
export function findLastChangeDate(collections: Collections, today: IsoDate): IsoDate | null {
  const todayStartedAt = new Date(parseIsoDate(today).setHours(DAY_START_HOUR)).toISOString();
  const partitions = Object.values<Collection>(collections).flatMap((collection) => [...collection.values()]);
  let lastChangedAt = '';
  for (const partition of partitions) {
    for (const { updatedAt } of partition.values()) {
      if (updatedAt > lastChangedAt && updatedAt < todayStartedAt) lastChangedAt = updatedAt;
    }
  }
  return lastChangedAt === '' ? null : getAppDate(new Date(lastChangedAt));
}
