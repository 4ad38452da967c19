/** The text under a task's title. */
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { countDaysBetween, getWeekday, getYear, type IsoDate, shiftDate } from '@/lib/app-date';
import type { DateFormatter } from '@/lib/date-formatter';
import type { Task } from '@/lib/records/types';

/** Names a weekday only within six days of `today`, where it is unambiguous. */
export function describeDate(date: IsoDate, today: IsoDate, formatter: DateFormatter): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === -1) return TASK_STRINGS.dueDate.yesterday;
  if (dayOffset === 0) return TASK_STRINGS.dueDate.today;
  if (dayOffset === 1) return TASK_STRINGS.dueDate.tomorrow;
  if (Math.abs(dayOffset) < 7) return formatter.formatWeekday(getWeekday(date), 'long');
  return getYear(date) === getYear(today)
    ? formatter.formatShortDate(date)
    : formatter.formatDateWithYear(date);
}

export function describeDueDate(dueDate: IsoDate, today: IsoDate, formatter: DateFormatter): string {
  if (dueDate >= today) return describeDate(dueDate, today, formatter);
  if (dueDate === shiftDate(today, -1)) return TASK_STRINGS.dueDate.waitingSinceYesterday;
  return TASK_STRINGS.dueDate.formatWaitingSince(describeDate(dueDate, today, formatter));
}

/** Names only the next step. Returns null for a task without steps. */
export function describeSteps(steps: Task['steps']): string | null {
  if (steps.length === 0) return null;
  const nextStep = steps.find(({ done }) => !done);
  if (!nextStep) return TASK_STRINGS.steps.allDone;
  const nextText = TASK_STRINGS.steps.formatNext(nextStep.title);
  const doneCount = steps.filter(({ done }) => done).length;
  return doneCount === 0
    ? nextText
    : `${nextText} · ${TASK_STRINGS.steps.formatProgress(doneCount, steps.length)}`;
}
