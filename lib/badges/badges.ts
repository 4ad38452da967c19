/** The five badges and their rules. A stored badge stays earned whatever happens to its progress. */
import type { IsoDate } from '@/lib/app-date';
import { listHabits } from '@/lib/habits/habits';
import { computeHabitStreak } from '@/lib/habits/streaks';
import { isLowMood } from '@/lib/mood/mood-entries';
import { countActions, countAllActions } from '@/lib/progress/points';
import { type Collections, findRecord, listRecords } from '@/lib/records/collection';

export const BADGE_CODES = ['first_mood', 'streak_7', 'focus_10', 'streak_30', 'tasks_50'] as const;

export type BadgeCode = (typeof BADGE_CODES)[number];

export interface BadgeStatus {
  code: BadgeCode;
  unlockedAt: string | null;
  /** At most `target`. */
  progress: number;
  target: number;
}

interface BadgeRule {
  target: number;
  measureProgress(collections: Collections, today: IsoDate): number;
}

function findBestStreak({ habit, habitCheck }: Collections, today: IsoDate): number {
  return Math.max(
    0,
    ...listHabits(habit).map((item) => computeHabitStreak(item, habitCheck, today).bestStreak),
  );
}

const BADGE_RULES: Record<BadgeCode, BadgeRule> = {
  first_mood: { target: 1, measureProgress: (collections) => countActions(collections, 'mood') },
  streak_7: { target: 7, measureProgress: findBestStreak },
  focus_10: { target: 10, measureProgress: (collections) => countActions(collections, 'focus') },
  streak_30: { target: 30, measureProgress: findBestStreak },
  tasks_50: { target: 50, measureProgress: (collections) => countActions(collections, 'task') },
};

export function getBadgeStatus(collections: Collections, code: BadgeCode, today: IsoDate): BadgeStatus {
  const { target, measureProgress } = BADGE_RULES[code];
  const unlockedAt = findRecord(collections.badge, code)?.unlockedAt ?? null;
  const progress = unlockedAt ? target : Math.min(target, measureProgress(collections, today));
  return { code, unlockedAt, progress, target };
}

/** Lists the badges whose target is reached and that have no record yet. */
export function listUnlockableBadges(collections: Collections, today: IsoDate): BadgeCode[] {
  return BADGE_CODES.filter((code) => {
    const { unlockedAt, progress, target } = getBadgeStatus(collections, code, today);
    return unlockedAt === null && progress === target;
  });
}

/**
 * Only a change of exactly one completed action is celebrated, which excludes a restore or an import.
 * A low mood is never celebrated, and neither is a locked one, which may be low.
 */
export function selectCelebratedBadge(
  unlockedCodes: readonly BadgeCode[],
  current: Collections,
  previous: Collections,
): BadgeCode | undefined {
  if (countAllActions(current) !== countAllActions(previous) + 1) return undefined;
  return unlockedCodes
    .filter(
      (code) =>
        code !== 'first_mood' ||
        listRecords(current.moodEntry).every(({ content }) => content && !isLowMood(content.score)),
    )
    .at(-1);
}
