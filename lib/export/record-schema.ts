/** Validates a record from an export file. The limits are the server's, so an import always syncs. */
import * as v from 'valibot';

import { DAY_MODES, MAX_SWAP_COUNT } from '@/lib/first-step/day-plan';
import { MAX_HABIT_NAME_LENGTH } from '@/lib/habits/habit-input';
import { getHabitCheckId } from '@/lib/habits/habits';
import { MAX_PRIVATE_NOTE_LENGTH } from '@/lib/journal/journal-text';
import { getMoodEntryId, MAX_NOTE_LENGTH, MOOD_SCORES, MOOD_SLOTS, MOOD_TAGS } from '@/lib/mood/mood-entries';
import { BREAK_MINUTES, FOCUS_MINUTES, TimeOfDaySchema } from '@/lib/preferences';
import type { AppRecord } from '@/lib/records/types';
import { MAX_SAFETY_PLAN_TEXT_LENGTH, SAFETY_PLAN_SECTIONS } from '@/lib/safety-plan/safety-plan';
import { MAX_STEP_COUNT, MAX_TASK_TITLE_LENGTH } from '@/lib/tasks/task-input';
import { countCodePoints, removeInvalidCharacters } from '@/lib/text';

const TIMESTAMP_PATTERN = /^(.{10})[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

/** `Date` rolls 30 February over into March, so a valid date is one that survives a round trip. */
function isIsoDate(text: string): boolean {
  return text >= '1901' && text < '9998' && new Date(text).toJSON() === `${text}T00:00:00.000Z`;
}

function isTimestampWithOffset(text: string): boolean {
  return isIsoDate(TIMESTAMP_PATTERN.exec(text)?.[1] ?? '') && !Number.isNaN(Date.parse(text));
}

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(removeInvalidCharacters),
    v.check((text) => countCodePoints(text) <= maxLength),
  );
}

function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const IdSchema = v.pipe(v.string(), v.regex(/^[\w:-]{1,80}$/));
/** Normalised to UTC with milliseconds, because the phone compares timestamps as strings. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.check(isTimestampWithOffset),
  v.transform((text) => new Date(text).toISOString()),
);
const DateSchema = v.pipe(v.string(), v.check(isIsoDate));
const WeekdaysSchema = v.pipe(v.array(createIntegerSchema(0, 6)), v.maxLength(7));
const COMMON_FIELDS = { id: IdSchema, updatedAt: TimestampSchema, deleted: v.literal(false) };

const RecordFieldsSchema = v.variant('type', [
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('habitCheck'),
    habitId: IdSchema,
    date: DateSchema,
    done: v.boolean(),
    checkedAt: v.nullable(TimestampSchema),
    isRestDay: v.boolean(),
  }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('journalMessage'),
    sessionId: IdSchema,
    role: v.picklist(['user', 'ai']),
    at: TimestampSchema,
    content: v.object({ text: createTextSchema(MAX_PRIVATE_NOTE_LENGTH) }),
  }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('task'),
    deleted: v.boolean(),
    title: createTextSchema(MAX_TASK_TITLE_LENGTH),
    steps: v.pipe(
      v.array(
        v.object({
          id: IdSchema,
          title: v.pipe(createTextSchema(MAX_TASK_TITLE_LENGTH), v.nonEmpty()),
          done: v.boolean(),
        }),
      ),
      v.maxLength(MAX_STEP_COUNT),
    ),
    createdAt: TimestampSchema,
    dueDate: v.nullable(DateSchema),
    status: v.picklist(['open', 'done']),
    doneAt: v.nullable(TimestampSchema),
    doneDate: v.nullable(DateSchema),
  }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('moodEntry'),
    date: DateSchema,
    slot: v.picklist(MOOD_SLOTS),
    createdAt: TimestampSchema,
    content: v.object({
      score: v.picklist(MOOD_SCORES),
      tags: v.array(v.picklist(MOOD_TAGS)),
      tagLevels: v.record(v.picklist(MOOD_TAGS), v.picklist(['low', 'good'])),
      feelings: v.array(v.string()),
      note: createTextSchema(MAX_NOTE_LENGTH),
    }),
  }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('focusSession'),
    date: DateSchema,
    taskId: v.nullable(IdSchema),
    focusMin: createIntegerSchema(FOCUS_MINUTES.min, FOCUS_MINUTES.max),
    breakMin: createIntegerSchema(BREAK_MINUTES.min, BREAK_MINUTES.max),
    startedAt: TimestampSchema,
    startHour: createIntegerSchema(0, 23),
    phase: v.picklist(['focus', 'break', 'finished', 'abandoned']),
    cyclesCompleted: createIntegerSchema(0, 10_000),
    focusedSeconds: createIntegerSchema(0, 10_000_000),
  }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('dayPlan'),
    date: DateSchema,
    mode: v.picklist(DAY_MODES),
    firstStepId: IdSchema,
    firstStepDone: v.boolean(),
    swapsUsed: createIntegerSchema(0, MAX_SWAP_COUNT),
    offeredStepIds: v.pipe(v.array(IdSchema), v.maxLength(50)),
  }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('journalSession'),
    date: DateSchema,
    kind: v.picklist(['chat', 'note']),
    createdAt: TimestampSchema,
    endedAt: v.nullable(TimestampSchema),
    userMessageCount: createIntegerSchema(0, 100_000),
    content: v.object({ summary: createTextSchema(MAX_PRIVATE_NOTE_LENGTH) }),
  }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('habit'),
    name: v.pipe(createTextSchema(MAX_HABIT_NAME_LENGTH), v.nonEmpty()),
    icon: createTextSchema(MAX_HABIT_NAME_LENGTH),
    createdAt: TimestampSchema,
    weekdays: v.pipe(WeekdaysSchema, v.nonEmpty()),
    archived: v.boolean(),
    scheduleHistory: v.array(v.object({ startDate: DateSchema, weekdays: WeekdaysSchema })),
    reminderTime: v.nullable(TimeOfDaySchema),
    showsNameInReminder: v.boolean(),
  }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('safetyPlanItem'),
    createdAt: TimestampSchema,
    content: v.object({
      section: v.picklist(SAFETY_PLAN_SECTIONS),
      text: createTextSchema(MAX_SAFETY_PLAN_TEXT_LENGTH),
      phoneNumber: v.nullable(createTextSchema(MAX_SAFETY_PLAN_TEXT_LENGTH)),
    }),
  }),
  v.object({ ...COMMON_FIELDS, type: v.literal('badge'), unlockedAt: TimestampSchema }),
  v.object({
    ...COMMON_FIELDS,
    type: v.literal('preference'),
    value: v.nullable(v.union([v.boolean(), createIntegerSchema(0, 1_000_000), createTextSchema(100)])),
  }),
]);

function hasConsistentFields(record: AppRecord): boolean {
  switch (record.type) {
    case 'moodEntry':
      return record.id === getMoodEntryId(record);
    case 'habitCheck':
      return record.id === getHabitCheckId(record.habitId, record.date);
    case 'dayPlan':
      return record.id === record.date;
    case 'task':
      return record.deleted || record.title !== '';
    default:
      return true;
  }
}

export const RecordSchema: v.GenericSchema<unknown, AppRecord> = v.pipe(
  RecordFieldsSchema,
  v.check((record) => hasConsistentFields(record)),
);
