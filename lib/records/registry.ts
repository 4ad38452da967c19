/** How each record type is stored and protected. */
import { getIsoMonth } from '@/lib/app-date';

import type { AppRecord, PrivateRecord, RecordDraft, RecordOfType, RecordType } from './types';

/** The only partition of a type that stays small. */
const SINGLE_PARTITION = 'all';

interface RecordTypeDefinition<Item> {
  /** The date or timestamp field that selects the monthly partition. Its value must never change. */
  partitionField?: keyof Item & string;
  isEndToEndEncrypted?: boolean;
  /** Read on first use instead of at launch. */
  isLoadedLazily?: boolean;
  /** The values that replace the user's text on deletion. */
  erasedFields?: Partial<Item>;
}

const END_TO_END = { isEndToEndEncrypted: true, erasedFields: { content: null, ciphertext: undefined } };

export const RECORD_TYPE_DEFINITIONS: { [Type in RecordType]: RecordTypeDefinition<RecordOfType<Type>> } = {
  moodEntry: { ...END_TO_END, partitionField: 'date' },
  journalSession: { ...END_TO_END, partitionField: 'date', isLoadedLazily: true },
  journalMessage: { ...END_TO_END, partitionField: 'at', isLoadedLazily: true },
  safetyPlanItem: END_TO_END,
  habit: { erasedFields: { name: '', icon: '' } },
  habitCheck: { partitionField: 'date' },
  task: { partitionField: 'createdAt', erasedFields: { title: '', steps: [] } },
  dayPlan: { partitionField: 'date' },
  focusSession: { partitionField: 'date' },
  badge: {},
  preference: {},
};

export const RECORD_TYPES = Object.keys(RECORD_TYPE_DEFINITIONS) as RecordType[];

/** `<type>/<YYYY-MM>`, or `<type>/all`. */
export type PartitionId = string;

export function isKnownRecordType(type: string): type is RecordType {
  return type in RECORD_TYPE_DEFINITIONS;
}

export function getPartitionId(record: RecordDraft): PartitionId {
  const { partitionField } = RECORD_TYPE_DEFINITIONS[record.type];
  const fields: Record<string, unknown> = record;
  return `${record.type}/${partitionField ? getIsoMonth(String(fields[partitionField])) : SINGLE_PARTITION}`;
}

export function parsePartitionId(partitionId: PartitionId): { type: RecordType; month: string } {
  const [type, month] = partitionId.split('/') as [RecordType, string];
  return { type, month };
}

export function isPrivateRecord(record: AppRecord): record is PrivateRecord {
  return RECORD_TYPE_DEFINITIONS[record.type].isEndToEndEncrypted === true;
}

export function isLockedRecord(record: AppRecord): boolean {
  return isPrivateRecord(record) && !record.deleted && record.content === null;
}
