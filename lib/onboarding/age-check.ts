/** The age check. Only its result is stored. */

const MIN_AGE_YEARS = 13;
const MAX_AGE_YEARS = 120;

export type AgeCheckResult = 'eligible' | 'underAge' | 'invalidMonth' | 'invalidYear';

/** The day of birth is not asked, so a birthday counts from the start of its month. */
export function checkAge(monthText: string, yearText: string, now: Date): AgeCheckResult {
  const month = Number(monthText.normalize('NFKC'));
  const year = Number(yearText.normalize('NFKC'));
  if (!Number.isInteger(month) || month < 1 || month > 12) return 'invalidMonth';

  const ageInMonths = (now.getFullYear() - year) * 12 + (now.getMonth() + 1 - month);
  if (!Number.isInteger(year) || ageInMonths < 0 || ageInMonths > MAX_AGE_YEARS * 12) return 'invalidYear';
  return ageInMonths >= MIN_AGE_YEARS * 12 ? 'eligible' : 'underAge';
}
