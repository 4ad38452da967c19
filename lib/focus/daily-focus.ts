/** One day's focus figures. */
import { getIsoMonth, type IsoDate } from '@/lib/app-date';
import { sumBy } from '@/lib/arrays';
import type { Collection } from '@/lib/records/collection';
import type { FocusSession } from '@/lib/records/types';

export interface DailyFocus {
  /** Starts at 1. A cycle keeps its number through its break and its result. */
  cycleNumber: number;
  /** Includes the phases that were stopped or skipped. */
  focusedMinutes: number;
}

export function summarizeDailyFocus(
  collection: Collection<FocusSession>,
  date: IsoDate,
  currentSessionId: string | undefined,
): DailyFocus {
  const sessions = [...(collection.get(getIsoMonth(date))?.values() ?? [])].filter(
    (session) => session.date === date && !session.deleted,
  );
  const earlierSessions = sessions.filter(({ id }) => id !== currentSessionId);
  return {
    cycleNumber: sumBy(earlierSessions, ({ cyclesCompleted }) => cyclesCompleted) + 1,
    focusedMinutes: Math.floor(sumBy(sessions, ({ focusedSeconds }) => focusedSeconds) / 60),
  };
}
