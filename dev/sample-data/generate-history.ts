/** Generates a seeded sample history that ends at `now`. */
import {
  combineDateAndTime,
  getAppDate,
  getWeekday,
  type IsoDate,
  listDatesEndingOn,
  shiftDate,
  type TimeOfDay,
} from '@/lib/app-date';
import { MINUTE_MS } from '@/lib/durations';
import { changeMode, getDayPlan } from '@/lib/first-step/day-plan';
import { getHabitCheckId } from '@/lib/habits/habits';
import { hashString } from '@/lib/hash';
import { EMPTY_MOOD_DETAILS, getMoodEntryId, MOOD_SLOTS, MOOD_TAGS } from '@/lib/mood/mood-entries';
import type { MoodScore, RecordDraft } from '@/lib/records/types';

import {
  SAMPLE_DONE_TASK_TITLES,
  SAMPLE_HABITS,
  SAMPLE_JOURNAL_TOPICS,
  SAMPLE_MOOD_NOTES,
  SAMPLE_OPEN_TASKS,
} from './sample-text';
import { createSeededRandom, type SeededRandom } from './seeded-random';

/** Each per-day figure is a mean. */
export interface ActivityMix {
  habitCount: number;
  moodsPerDay: number;
  tasksPerDay: number;
  focusSessionsPerDay: number;
  /** An exchange is a message and its reply. */
  journalExchangesPerDay: number;
}

export interface HistoryOptions {
  seed: number;
  now: Date;
  dayCount: number;
  mix?: ActivityMix;
}

const SAMPLE_MEMBER_MIX: ActivityMix = {
  habitCount: 4,
  moodsPerDay: 1.7,
  tasksPerDay: 0.5,
  focusSessionsPerDay: 0.8,
  journalExchangesPerDay: 0.2,
};

function getTimestamp(date: IsoDate, time: TimeOfDay, minuteOffset = 0): string {
  return new Date(combineDateAndTime(date, time).getTime() + minuteOffset * MINUTE_MS).toISOString();
}

function drawCount(random: SeededRandom, mean: number): number {
  return Math.floor(mean + random.getFraction());
}

function isWeekend(date: IsoDate): boolean {
  return getWeekday(date) % 6 === 0;
}

function generateMoodEntries(random: SeededRandom, date: IsoDate, moodsPerDay: number): RecordDraft[] {
  return MOOD_SLOTS.filter(() => random.getFraction() < moodsPerDay / MOOD_SLOTS.length).map((slot) => {
    const score = random.pickItem<MoodScore>(
      isWeekend(date) ? [3, 4, 4, 5] : [1, 2, 2, 3, 3, 3, 3, 4, 4, 4, 5],
    );
    const tag = random.pickItem(MOOD_TAGS);
    const note = random.getFraction() < 0.3 ? random.pickNextItem(SAMPLE_MOOD_NOTES[score]) : '';
    const content = {
      ...EMPTY_MOOD_DETAILS,
      score,
      note,
      tags: [tag],
      tagLevels: { [tag]: score > 3 ? 'good' : 'low' },
    };
    const createdAt = getTimestamp(date, slot === 'morning' ? '08:20' : '21:10');
    return {
      type: 'moodEntry',
      id: getMoodEntryId({ date, slot }),
      deleted: false,
      date,
      slot,
      createdAt,
      content,
    };
  });
}

function generateDayPlan(random: SeededRandom, date: IsoDate): RecordDraft {
  const mode = isWeekend(date) ? 'rest' : random.pickItem(['home', 'office'] as const);
  const plan = changeMode('sample', getDayPlan(new Map(), 'sample', date), mode);
  return { ...plan, firstStepDone: random.getFraction() < 0.7 };
}

function generateDoneTask(random: SeededRandom, date: IsoDate): RecordDraft {
  return {
    type: 'task',
    id: random.generateUuid(),
    deleted: false,
    title: random.pickNextItem(SAMPLE_DONE_TASK_TITLES),
    steps: [],
    createdAt: getTimestamp(date, '09:00'),
    dueDate: null,
    status: 'done',
    doneAt: getTimestamp(date, '15:00'),
    doneDate: date,
  };
}

function generateOpenTasks(random: SeededRandom, today: IsoDate): RecordDraft[] {
  return SAMPLE_OPEN_TASKS.map(({ title, dueInDays, steps }, taskIndex) => ({
    type: 'task',
    id: random.generateUuid(),
    deleted: false,
    title,
    steps: steps.map((stepTitle, stepIndex) => ({
      id: random.generateUuid(),
      title: stepTitle,
      done: stepIndex === 0,
    })),
    createdAt: getTimestamp(shiftDate(today, -1), '18:00', taskIndex),
    dueDate: dueInDays === null ? null : shiftDate(today, dueInDays),
    status: 'open',
    doneAt: null,
    doneDate: null,
  }));
}

function generateFocusSession(random: SeededRandom, date: IsoDate): RecordDraft {
  const startHour = random.pickItem([8, 9, 9, 9, 10, 10, 10, 10, 11, 11, 14, 14, 15, 20]);
  return {
    type: 'focusSession',
    id: random.generateUuid(),
    deleted: false,
    date,
    taskId: null,
    focusMin: 25,
    breakMin: 5,
    startedAt: getTimestamp(date, `${String(startHour).padStart(2, '0')}:05`),
    startHour,
    phase: 'finished',
    cyclesCompleted: 1,
    focusedSeconds: 25 * 60,
  };
}

function generateJournalSession(random: SeededRandom, date: IsoDate, exchangeCount: number): RecordDraft[] {
  if (exchangeCount === 0) return [];
  const sessionId = random.generateUuid();
  const topics = Array.from({ length: exchangeCount }, () => random.pickNextItem(SAMPLE_JOURNAL_TOPICS));
  const messages = topics
    .flatMap(({ userText, aiText }) => [userText, aiText])
    .map((text, index): RecordDraft => ({
      type: 'journalMessage',
      id: random.generateUuid(),
      deleted: false,
      sessionId,
      role: index % 2 === 0 ? 'user' : 'ai',
      at: getTimestamp(date, '20:00', index),
      content: { text },
    }));
  const summary = topics.map((topic) => topic.summary).join(' ');
  return [
    {
      type: 'journalSession',
      id: sessionId,
      deleted: false,
      date,
      kind: 'chat',
      createdAt: getTimestamp(date, '20:00'),
      endedAt: getTimestamp(date, '20:00', messages.length),
      userMessageCount: exchangeCount,
      content: { summary },
    },
    ...messages,
  ];
}

function generateHabit(
  random: SeededRandom,
  { name, icon, weekdays, checkTime, checkRate }: (typeof SAMPLE_HABITS)[number],
  habitIndex: number,
  dates: IsoDate[],
  now: Date,
): RecordDraft[] {
  const habitId = random.generateUuid();
  const startDate = dates[0] ?? getAppDate(now);
  const checks = dates
    .filter((date) => weekdays.includes(getWeekday(date)) && random.getFraction() < checkRate)
    .filter((date) => combineDateAndTime(date, checkTime) <= now)
    .map((date): RecordDraft => ({
      type: 'habitCheck',
      id: getHabitCheckId(habitId, date),
      deleted: false,
      habitId,
      date,
      done: true,
      checkedAt: getTimestamp(
        date,
        checkTime,
        date === getAppDate(now) ? 0 : -(hashString(date + name) % 25),
      ),
      isRestDay: false,
    }));
  return [
    {
      type: 'habit',
      id: habitId,
      deleted: false,
      name,
      icon,
      weekdays,
      createdAt: getTimestamp(startDate, '06:00', habitIndex),
      archived: false,
      scheduleHistory: [{ startDate, weekdays }],
      reminderTime: null,
      showsNameInReminder: false,
    },
    ...checks,
  ];
}

/** Today gets only habit checks and open tasks, which leaves its mood and first step to try. */
export function generateHistory({
  seed,
  now,
  dayCount,
  mix = SAMPLE_MEMBER_MIX,
}: HistoryOptions): RecordDraft[] {
  const random = createSeededRandom(seed);
  const today = getAppDate(now);
  const dates = listDatesEndingOn(today, dayCount + 1);
  const habitRecords = SAMPLE_HABITS.slice(0, mix.habitCount).flatMap((habit, index) =>
    generateHabit(random, habit, index, dates, now),
  );
  const dailyRecords = dates
    .slice(0, -1)
    .flatMap((date) => [
      generateDayPlan(random, date),
      ...generateMoodEntries(random, date, mix.moodsPerDay),
      ...Array.from({ length: drawCount(random, mix.tasksPerDay) }, () => generateDoneTask(random, date)),
      ...Array.from({ length: drawCount(random, mix.focusSessionsPerDay) }, () =>
        generateFocusSession(random, date),
      ),
      ...generateJournalSession(random, date, drawCount(random, mix.journalExchangesPerDay)),
    ]);
  return [...habitRecords, ...dailyRecords, ...generateOpenTasks(random, today)];
}
