/** When to suggest saving the recovery key. */
import { countDaysBetween, type IsoDate } from '@/lib/app-date';

const PROMPT_INTERVAL_DAYS = 7;

interface RecoveryPromptInput {
  accountCreationDate: IsoDate;
  dismissedDate: IsoDate | null;
  today: IsoDate;
}

export function isRecoveryPromptDue({
  accountCreationDate,
  dismissedDate,
  today,
}: RecoveryPromptInput): boolean {
  if (today <= accountCreationDate) return false;
  return dismissedDate === null || countDaysBetween(dismissedDate, today) >= PROMPT_INTERVAL_DAYS;
}
