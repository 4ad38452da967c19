/** Moves between the journal's modes and its entries. */
import { router } from 'expo-router';

import type { JournalSession } from '@/lib/records/types';

export type JournalMode = JournalSession['kind'];

/** The mode is a route parameter, so that other screens can link to "Just write". */
export function setJournalMode(mode: JournalMode): void {
  router.setParams({ mode });
}

export function openJournalEntry(sessionId: string): void {
  router.navigate({ pathname: '/journal-history/[id]', params: { id: sessionId } });
}
