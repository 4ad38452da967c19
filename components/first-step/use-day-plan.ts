/** Today's plan. */
import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useMember, useRecords } from '@/components/hooks/use-member';
import { type DayPlanDraft, getDayPlan } from '@/lib/first-step/day-plan';

export function useDayPlan(): DayPlanDraft {
  const plans = useRecords(({ dayPlan }) => dayPlan);
  const today = useDeviceState(({ appDate }) => appDate);
  return getDayPlan(plans, useMember().userId, today);
}
