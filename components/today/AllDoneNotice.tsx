/** Appears once Today has no pending item. */
import type { ReactNode } from 'react';

import { useDayPlan } from '@/components/first-step/use-day-plan';
import { useRecords } from '@/components/hooks/use-member';
import { useCurrentSlot } from '@/components/mood/use-current-slot';
import { Notice } from '@/components/ui/Notice';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { listHabits } from '@/lib/habits/habits';
import { getHabitDayStatus } from '@/lib/habits/schedule';
import { type DatedSlot, findMoodEntry } from '@/lib/mood/mood-entries';
import type { Collections } from '@/lib/records/collection';
import { listOpenTasks } from '@/lib/tasks/open-tasks';

function hasPendingItems(
  { habit: habits, habitCheck, moodEntry, task }: Collections,
  currentSlot: DatedSlot,
): boolean {
  const today = currentSlot.date;
  return (
    !findMoodEntry(moodEntry, currentSlot) ||
    listHabits(habits).some((habit) => getHabitDayStatus(habit, habitCheck, today) === 'open') ||
    listOpenTasks(task).some(({ dueDate }) => dueDate !== null && dueDate <= today)
  );
}

export function AllDoneNotice(): ReactNode {
  const currentSlot = useCurrentSlot();
  const { firstStepDone } = useDayPlan();
  const isAllDone = useRecords((collections) => firstStepDone && !hasPendingItems(collections, currentSlot));
  return (
    isAllDone && (
      <Notice
        tone="success"
        icon="leaf-outline"
        title={TODAY_STRINGS.allDoneTitle}
        message={TODAY_STRINGS.allDoneMessage}
      />
    )
  );
}
