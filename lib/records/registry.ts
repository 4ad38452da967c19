/** How each record type is stored and protected. */
import type { WireRecord } from '@/lib/api/types';
import { getIsoMonth } from '@/lib/app-date';
import { hashString } from '@/lib/hash';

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
  /** The values of each enum field that this release can show. */
  enumValues?: { [Field in keyof Item]?: Item[Field][] };
}

const END_TO_END = { isEndToEndEncrypted: true, erasedFields: { content: null, ciphertext: undefined } };

export const RECORD_TYPE_DEFINITIONS: { [Type in RecordType]: RecordTypeDefinition<RecordOfType<Type>> } = {
  moodEntry: { ...END_TO_END, partitionField: 'date', enumValues: { slot: ['morning', 'evening'] } },
  journalSession: {
    ...END_TO_END,
    partitionField: 'date',
    isLoadedLazily: true,
    enumValues: { kind: ['chat', 'note'] },
  },
  journalMessage: {
    ...END_TO_END,
    partitionField: 'at',
    isLoadedLazily: true,
    enumValues: { role: ['user', 'ai'] },
  },
  safetyPlanItem: END_TO_END,
  habit: { erasedFields: { name: '', icon: '' } },
  habitCheck: { partitionField: 'date' },
  task: {
    partitionField: 'createdAt',
    erasedFields: { title: '', steps: [] },
    enumValues: { status: ['open', 'done'] },
  },
  dayPlan: {
    partitionField: 'date',
    enumValues: { mode: ['home', 'office', 'school', 'study', 'chores_childcare', 'rest'] },
  },
  focusSession: {
    partitionField: 'date',
    enumValues: { phase: ['focus', 'break', 'finished', 'abandoned'] },
  },
  badge: {},
  preference: {},
};

export const RECORD_TYPES = Object.keys(RECORD_TYPE_DEFINITIONS) as RecordType[];

/** Changes whenever a release changes what `isSupportedRecord` accepts. */
export const RECORD_SCHEMA_HASH = hashString(
  JSON.stringify(RECORD_TYPES.map((type) => [type, RECORD_TYPE_DEFINITIONS[type].enumValues])),
);

/** `<type>/<YYYY-MM>`, or `<type>/all`. */
export type PartitionId = string;

function isKnownRecordType(type: string): type is RecordType {
  return RECORD_TYPES.some((knownType) => knownType === type);
}

/** False for a type or enum value that only a newer release knows. A deletion needs only a known type. */
export function isSupportedRecord(record: WireRecord): boolean {
  if (!isKnownRecordType(record.type)) return false;
  const fields: Record<string, unknown> = record;
  const enumEntries = Object.entries<unknown[]>(RECORD_TYPE_DEFINITIONS[record.type].enumValues ?? {});
  return record.deleted || enumEntries.every(([field, values]) => values.includes(fields[field]));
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
