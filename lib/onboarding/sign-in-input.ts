/** Rules for the email and code fields. */

export const SIGN_IN_CODE_LENGTH = 6;

/** Catches an incomplete address before a request is made. The server does the full validation. */
export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
}

/** Keeps the digits of typed or pasted text such as "481 502". */
export function normalizeSignInCode(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
