/** Changes today's plan. */
import { getAppDate } from '@/lib/app-date';
import { changeMode, type DayPlanDraft, getDayPlan, swapFirstStep } from '@/lib/first-step/day-plan';
import type { DayMode } from '@/lib/records/types';

import type { Account } from './account';

function updateDayPlan(
  { saveRecords, services, userId }: Account,
  update: (plan: DayPlanDraft) => DayPlanDraft,
): Promise<boolean> {
  const today = getAppDate(services.clock.getTime());
  return saveRecords(({ dayPlan }) => [update(getDayPlan(dayPlan, userId, today))]);
}

export function selectMode(account: Account, mode: DayMode): Promise<boolean> {
  return updateDayPlan(account, (plan) => changeMode(account.userId, plan, mode));
}

export function requestStepSwap(account: Account): Promise<boolean> {
  return updateDayPlan(account, (plan) => swapFirstStep(account.userId, plan));
}

export function completeFirstStep(account: Account): Promise<boolean> {
  account.services.haptics.playSuccess();
  return updateDayPlan(account, (plan) => ({ ...plan, firstStepDone: true }));
}

export function undoFirstStep(account: Account): Promise<boolean> {
  return updateDayPlan(account, (plan) => ({ ...plan, firstStepDone: false }));
}
