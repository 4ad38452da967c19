/** The free plan's daily message limit, which resets at local midnight. The server enforces it. */
import { getIsoMonth, type IsoDate, parseIsoDate, shiftDate } from '@/lib/app-date';
import type { Collection } from '@/lib/records/collection';
import type { JournalMessage } from '@/lib/records/types';

export const FREE_DAILY_MESSAGE_LIMIT = 10;

/** The server's count, and the calendar date on which the phone asked for it. */
export interface UsageReport {
  date: IsoDate;
  remainingMessageCount: number;
}

/** Includes deleted replies, because deleting a chat gives no message back. */
function countRepliesOnDate(collection: Collection<JournalMessage>, date: IsoDate): number {
  const startsAt = parseIsoDate(date).toISOString();
  const endsAt = parseIsoDate(shiftDate(date, 1)).toISOString();
  return [...new Set([getIsoMonth(startsAt), getIsoMonth(endsAt)])]
    .flatMap((month) => [...(collection.get(month)?.values() ?? [])])
    .filter(({ role, at }) => role === 'ai' && at >= startsAt && at < endsAt).length;
}

/** Until the server has reported on `calendarDate`, each stored reply of that date counts as one message. */
export function getRemainingMessageCount(
  report: UsageReport | null,
  collection: Collection<JournalMessage>,
  calendarDate: IsoDate,
): number {
  if (report?.date === calendarDate) return report.remainingMessageCount;
  return Math.max(0, FREE_DAILY_MESSAGE_LIMIT - countRepliesOnDate(collection, calendarDate));
}
