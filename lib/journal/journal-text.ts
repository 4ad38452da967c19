/** Length limits of journal text. */
import { countCodePoints, removeInvalidCharacters } from '@/lib/text';

export const MAX_MESSAGE_LENGTH = 2000;
/** A code point is at most 6 bytes of JSON, or 8 of base64, so a note fits a 100,000-character ciphertext. */
export const MAX_PRIVATE_NOTE_LENGTH = 10_000;

/** Returns the text to save or send, or null if `draft` is blank or longer than `maxLength`. */
export function parseJournalText(draft: string, maxLength: number): string | null {
  if (countCodePoints(draft) > maxLength) return null;
  return removeInvalidCharacters(draft).trim() || null;
}
