/** Record drafts with plain defaults. A test overrides only what it is about. */
import { randomUUID } from 'node:crypto';

import { groupBy } from '@/lib/arrays';
import { EMPTY_MOOD_DETAILS } from '@/lib/mood/mood-entries';
import { getPartitionId, parsePartitionId, RECORD_TYPES } from '@/lib/records/registry';

/** A Thursday. */
export const TODAY = '2027-01-14';
export const NOW = `${TODAY}T09:00`;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function getTimestamp(date, time = '08:00') {
  return new Date(`${date}T${time}`).toISOString();
}

export function buildMoodEntry({ date = TODAY, slot = 'morning', ...content } = {}) {
  return {
    type: 'moodEntry',
    id: `${date}:${slot}`,
    deleted: false,
    date,
    slot,
    createdAt: getTimestamp(date),
    content: { ...EMPTY_MOOD_DETAILS, score: 3, ...content },
  };
}

export function buildHabit({ startDate = '2026-12-01', weekdays = EVERY_DAY, ...fields } = {}) {
  return {
    type: 'habit',
    id: randomUUID(),
    deleted: false,
    name: 'Short walk',
    icon: 'walk',
    createdAt: getTimestamp(startDate),
    weekdays,
    archived: false,
    scheduleHistory: [{ startDate, weekdays }],
    reminderTime: null,
    showsNameInReminder: false,
    ...fields,
  };
}

export function buildHabitCheck(habit, date = TODAY, fields = {}) {
  return {
    type: 'habitCheck',
    id: `${habit.id}:${date}`,
    deleted: false,
    habitId: habit.id,
    date,
    done: true,
    checkedAt: getTimestamp(date, '08:12'),
    isRestDay: false,
    ...fields,
  };
}

export function buildTask(fields = {}) {
  return {
    type: 'task',
    id: randomUUID(),
    deleted: false,
    title: 'Reply to school',
    steps: [],
    createdAt: getTimestamp(TODAY),
    dueDate: null,
    status: 'open',
    doneAt: null,
    doneDate: null,
    ...fields,
  };
}

export function buildDoneTask({ doneDate = TODAY, ...fields } = {}) {
  return buildTask({ status: 'done', doneAt: getTimestamp(doneDate), doneDate, ...fields });
}

export function buildDayPlan({ date = TODAY, mode = 'home', ...fields } = {}) {
  const firstStepId = `${mode}-01`;
  return {
    type: 'dayPlan',
    id: date,
    deleted: false,
    date,
    mode,
    firstStepId,
    firstStepDone: false,
    swapsUsed: 0,
    offeredStepIds: [firstStepId],
    ...fields,
  };
}

export function buildFocusSession({ date = TODAY, ...fields } = {}) {
  return {
    type: 'focusSession',
    id: randomUUID(),
    deleted: false,
    date,
    taskId: null,
    focusMin: 25,
    breakMin: 5,
    startedAt: getTimestamp(date),
    startHour: 8,
    phase: 'finished',
    cyclesCompleted: 1,
    focusedSeconds: 1500,
    ...fields,
  };
}

export function buildJournalSession({ date = TODAY, summary = 'You had a full day.', ...fields } = {}) {
  return {
    type: 'journalSession',
    id: randomUUID(),
    deleted: false,
    date,
    kind: 'chat',
    createdAt: getTimestamp(date),
    endedAt: getTimestamp(date, '08:10'),
    userMessageCount: 1,
    content: { summary },
    ...fields,
  };
}

export function buildJournalMessage(session, { text = 'Today was a lot.', ...fields } = {}) {
  return {
    type: 'journalMessage',
    id: randomUUID(),
    deleted: false,
    sessionId: session.id,
    role: 'user',
    at: session.createdAt,
    content: { text },
    ...fields,
  };
}

/** Groups drafts as the repository does, for tests of pure rules. */
export function buildCollections(drafts) {
  const collections = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()]));
  for (const [partitionId, records] of groupBy(drafts, getPartitionId)) {
    const { type, month } = parsePartitionId(partitionId);
    collections[type].set(month, new Map(records.map((record) => [record.id, record])));
  }
  return collections;
}
