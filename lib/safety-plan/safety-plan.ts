/** Reads and validates the safety plan. Each line is its own record, so two phones' additions merge. */
import { compareStrings } from '@/lib/arrays';
import { getDialString } from '@/lib/help/contact-urls';
import { memoizeByReference } from '@/lib/memoize';
import { type Collection, listRecords } from '@/lib/records/collection';
import { isLockedRecord } from '@/lib/records/registry';
import type { SafetyPlanContent, SafetyPlanItem, SafetyPlanSection } from '@/lib/records/types';
import { countCodePoints, normalizeSingleLine } from '@/lib/text';

export const SAFETY_PLAN_SECTIONS: readonly SafetyPlanSection[] = [
  'warningSigns',
  'copingStrategies',
  'contacts',
];
export const MAX_SAFETY_PLAN_TEXT_LENGTH = 200;

export type ReadableSafetyPlanItem = SafetyPlanItem & { content: SafetyPlanContent };

export interface SafetyPlan {
  /** Oldest first. */
  items: readonly ReadableSafetyPlanItem[];
  hasLockedItems: boolean;
}

/** The form's fields, as typed. */
export interface SafetyPlanInput {
  text: string;
  phoneNumber: string;
}

export type SafetyPlanInputError = 'textEmpty' | 'textTooLong' | 'phoneNumberInvalid';

export const readSafetyPlan = memoizeByReference((collection: Collection<SafetyPlanItem>): SafetyPlan => {
  const records = listRecords(collection);
  return {
    items: records
      .filter((record): record is ReadableSafetyPlanItem => record.content !== null)
      .sort((left, right) => compareStrings(left.createdAt, right.createdAt)),
    hasLockedItems: records.some(isLockedRecord),
  };
});

/** A pasted number can hold full-width digits, typographic dashes and invisible direction marks. */
function normalizePhoneNumber(phoneNumber: string): string {
  return normalizeSingleLine(
    phoneNumber
      .normalize('NFKC')
      .replace(/[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
      .replace(/[\u2010-\u2015]/g, '-'),
  );
}

function isDialable(phoneNumber: string): boolean {
  return /^[\d +()./-]{3,30}$/.test(phoneNumber) && /^\+?\d{3,17}$/.test(getDialString(phoneNumber));
}

export function buildSafetyPlanContent(
  section: SafetyPlanSection,
  input: SafetyPlanInput,
): SafetyPlanContent {
  return {
    section,
    text: normalizeSingleLine(input.text),
    phoneNumber: normalizePhoneNumber(input.phoneNumber) || null,
  };
}

export function validateSafetyPlanContent({
  text,
  phoneNumber,
}: SafetyPlanContent): SafetyPlanInputError | null {
  if (text === '') return 'textEmpty';
  if (countCodePoints(text) > MAX_SAFETY_PLAN_TEXT_LENGTH) return 'textTooLong';
  if (phoneNumber !== null && !isDialable(phoneNumber)) return 'phoneNumberInvalid';
  return null;
}
