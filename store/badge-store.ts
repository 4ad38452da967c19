/** Unlocks badges at launch and after every record change, and holds the one being celebrated. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAppDate } from '@/lib/app-date';
import { type BadgeCode, listUnlockableBadges, selectCelebratedBadge } from '@/lib/badges/badges';
import { type Collections, findRecord } from '@/lib/records/collection';

import type { Account } from './account';

export const CELEBRATION_DURATION_MS = 4000;

interface BadgeState {
  celebratedCode: BadgeCode | null;
}

export interface BadgeStore {
  state: StoreApi<BadgeState>;
}

export function createBadgeStore({ addCleanup, repository, saveRecords, services }: Account): BadgeStore {
  const state = createStore<BadgeState>(() => ({ celebratedCode: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function showCelebration(celebratedCode: BadgeCode): void {
    clearTimeout(timer);
    timer = setTimeout(() => state.setState({ celebratedCode: null }), CELEBRATION_DURATION_MS);
    state.setState({ celebratedCode });
  }

  async function unlockBadges(current: Collections, previous = current): Promise<void> {
    const now = services.clock.getTime();
    let codes = listUnlockableBadges(current, getAppDate(now));
    if (codes.length === 0) return;

    const isSaved = await saveRecords(({ badge }) => {
      // An earlier evaluation or a pull may have stored a badge while this save waited for the lock.
      codes = codes.filter((code) => !findRecord(badge, code));
      return codes.map((id) => ({ type: 'badge', id, deleted: false, unlockedAt: now.toISOString() }));
    });
    const celebratedCode = selectCelebratedBadge(codes, current, previous);
    if (isSaved && celebratedCode) showCelebration(celebratedCode);
  }

  addCleanup(repository.collections.subscribe((current, previous) => void unlockBadges(current, previous)));
  addCleanup(() => clearTimeout(timer));
  void unlockBadges(repository.collections.getState());
  return { state };
}
