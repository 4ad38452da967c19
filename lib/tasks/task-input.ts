/** Limits on what a user enters for a task. */
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { countCodePoints } from '@/lib/text';

export const MAX_STEP_COUNT = 5;
export const MAX_TASK_TITLE_LENGTH = 100;

/** Returns the message for an invalid task or step title, or null. `title` is already normalized. */
export function getTitleError(title: string): string | null {
  if (title === '') return TASK_STRINGS.titleRequired;
  const excessCount = countCodePoints(title) - MAX_TASK_TITLE_LENGTH;
  return excessCount > 0 ? TASK_STRINGS.formatTitleTooLong(excessCount) : null;
}
