/** Lists and searches past sessions on the phone, where their text is readable. */
import { compareStrings, groupBy } from '@/lib/arrays';
import { memoizeByReference } from '@/lib/memoize';
import { listRecords } from '@/lib/records/collection';
import type { JournalSession } from '@/lib/records/types';
import { normalizeForSearch } from '@/lib/text';

import { compareNewestFirst, type JournalCollections } from './journal-sessions';

const PREVIEW_WORD_COUNT = 30;
const WORD_COUNT_BEFORE_MATCH = 3;

export interface JournalEntry {
  session: JournalSession;
  /** The summary, if there is one, then each readable message. */
  texts: string[];
}

/** Newest first. Reads the whole history, so only the history screen calls it. */
export function listJournalEntries({ journalSession, journalMessage }: JournalCollections): JournalEntry[] {
  const messagesBySession = groupBy(listRecords(journalMessage), ({ sessionId }) => sessionId);
  return listRecords(journalSession)
    .sort(compareNewestFirst)
    .map((session) => {
      const messages = (messagesBySession.get(session.id) ?? []).sort((left, right) =>
        compareStrings(left.at, right.at),
      );
      const texts = [session.content?.summary, ...messages.map(({ content }) => content?.text)];
      return { session, texts: texts.flatMap((text) => text || []) };
    });
}

const getSearchText = memoizeByReference(({ texts }: JournalEntry) => normalizeForSearch(texts.join('\n')));

function splitQuery(query: string): string[] {
  return normalizeForSearch(query).match(/\S+/g) ?? [];
}

/** Keeps the entries that contain every word of `query`. */
export function searchJournalEntries(entries: readonly JournalEntry[], query: string): JournalEntry[] {
  const terms = splitQuery(query);
  return entries.filter((entry) => terms.every((term) => getSearchText(entry).includes(term)));
}

/** Returns the words around the first word of `query`, or the entry's opening words for a blank query. */
export function getEntryPreview({ texts }: JournalEntry, query: string): string {
  const [term = ''] = splitQuery(query);
  const containsTerm = (text: string): boolean => normalizeForSearch(text).includes(term);
  const words = texts.find(containsTerm)?.split(/\s+/) ?? [];
  const startIndex = Math.max(0, words.findIndex(containsTerm) - WORD_COUNT_BEFORE_MATCH);
  return (startIndex > 0 ? '…' : '') + words.slice(startIndex, startIndex + PREVIEW_WORD_COUNT).join(' ');
}
