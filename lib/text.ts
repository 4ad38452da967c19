/** Rules for text that a user types. */

/** Length limits count Unicode code points, as the server does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes NUL and lone surrogates, which pasted text can hold and the server refuses. */
export function removeInvalidCharacters(text: string): string {
  // With the u flag, the range matches only a surrogate that is not part of a pair.
  return text.replace(/[\0\uD800-\uDFFF]/gu, '');
}

/** Prepares a name or title for saving: valid characters, single spaces and no line breaks. */
export function normalizeSingleLine(text: string): string {
  return removeInvalidCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Makes matching ignore letter case, accents and the kind of apostrophe. */
export function normalizeForSearch(text: string): string {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}
