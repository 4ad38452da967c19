/** Today's plan. */
import { useAppDate } from '@/components/hooks/use-app-stores';
import { useMember, useRecords } from '@/components/hooks/use-member';
import { type DayPlanDraft, getDayPlan } from '@/lib/first-step/day-plan';

export function useDayPlan(): DayPlanDraft {
  const plans = useRecords(({ dayPlan }) => dayPlan);
  const today = useAppDate();
  return getDayPlan(plans, useMember().userId, today);
}
