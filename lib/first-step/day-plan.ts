/** The day's mode and first step. */
import catalogue from '@/content/first-steps.json';
import type { IsoDate } from '@/lib/app-date';
import { hashString } from '@/lib/hash';
import { type Collection, findRecordOnDate } from '@/lib/records/collection';
import type { DayMode, DayPlan, RecordDraft } from '@/lib/records/types';

export const DAY_MODES: readonly DayMode[] = [
  'home',
  'office',
  'school',
  'study',
  'chores_childcare',
  'rest',
];
const DEFAULT_DAY_MODE: DayMode = 'home';
export const MAX_SWAP_COUNT = 2;

export interface StepSuggestion {
  id: string;
  text: string;
  minutes: number;
  modes: string[];
}

export type DayPlanDraft = RecordDraft<DayPlan>;

/**
 * Shuffles the mode's steps by user and date, and indexes them by `swapsUsed`. Returning to a mode
 * therefore shows the same step again.
 */
function selectStep(
  userId: string,
  { date, mode, swapsUsed }: Pick<DayPlan, 'date' | 'mode' | 'swapsUsed'>,
  excludedIds: readonly string[] = [],
): StepSuggestion {
  const candidate = catalogue
    .filter(({ modes }) => modes.includes(mode))
    .map((step) => ({ step, rank: hashString(`${userId}/${date}/${mode}/${step.id}`) }))
    .sort((left, right) => left.rank - right.rank)
    .slice(swapsUsed)
    .find(({ step }) => !excludedIds.includes(step.id));
  // A mode that only a newer release knows has no steps here.
  return candidate?.step ?? selectStep(userId, { date, mode: DEFAULT_DAY_MODE, swapsUsed: 0 });
}

function offerStep(plan: DayPlanDraft, { id }: StepSuggestion): DayPlanDraft {
  return { ...plan, firstStepId: id, offeredStepIds: [...new Set([...plan.offeredStepIds, id])] };
}

/** Returns the stored plan, or the default one, which is not written until the user acts. */
export function getDayPlan(plans: Collection<DayPlan>, userId: string, date: IsoDate): DayPlanDraft {
  const storedPlan = findRecordOnDate(plans, date, date);
  if (storedPlan) return storedPlan;
  const selection = { date, mode: DEFAULT_DAY_MODE, swapsUsed: 0 };
  const { id } = selectStep(userId, selection);
  return {
    ...selection,
    type: 'dayPlan',
    id: date,
    deleted: false,
    firstStepId: id,
    firstStepDone: false,
    offeredStepIds: [id],
  };
}

/** A plan from a newer release can name a step that this catalogue lacks. */
export function getFirstStep(userId: string, plan: DayPlanDraft): StepSuggestion {
  return catalogue.find(({ id }) => id === plan.firstStepId) ?? selectStep(userId, plan);
}

export function changeMode(userId: string, plan: DayPlanDraft, mode: DayMode): DayPlanDraft {
  const changedPlan = { ...plan, mode };
  return plan.firstStepDone ? changedPlan : offerStep(changedPlan, selectStep(userId, changedPlan));
}

export function swapFirstStep(userId: string, plan: DayPlanDraft): DayPlanDraft {
  if (plan.firstStepDone || plan.swapsUsed >= MAX_SWAP_COUNT) return plan;
  const changedPlan = { ...plan, swapsUsed: plan.swapsUsed + 1 };
  return offerStep(changedPlan, selectStep(userId, changedPlan, plan.offeredStepIds));
}
