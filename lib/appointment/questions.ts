/** Rules for the user's questions. The limits guarantee that the summary never leaves one out. */
import { APPOINTMENT_STRINGS } from '@/constants/strings/appointment';
import { countCodePoints, normalizeSingleLine } from '@/lib/text';

export const MAX_QUESTIONS_LENGTH = 800;
const MAX_QUESTION_COUNT = 10;

export function parseQuestions(text: string): string[] {
  return text.split('\n').map(normalizeSingleLine).filter(Boolean);
}

/** Returns the message to show, or null when `text` is valid. */
export function validateQuestions(text: string): string | null {
  const excessCount = countCodePoints(text) - MAX_QUESTIONS_LENGTH;
  if (excessCount > 0) return APPOINTMENT_STRINGS.formatTooLong(excessCount);
  if (parseQuestions(text).length > MAX_QUESTION_COUNT)
    return APPOINTMENT_STRINGS.formatTooMany(MAX_QUESTION_COUNT);
  return null;
}
