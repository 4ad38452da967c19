/** Collects the content of an appointment summary. */
import { SUMMARY_STRINGS } from '@/constants/strings/appointment';
import { MOOD_SCORE_LABELS, MOOD_SLOT_LABELS } from '@/constants/strings/mood';
import { DAY_START_HOUR, getAppDate, type IsoDate, listDatesEndingOn, shiftDate } from '@/lib/app-date';
import { findHabitCheck, listHabits } from '@/lib/habits/habits';
import { getHabitDayStatus, type HabitDayStatus } from '@/lib/habits/schedule';
import { compareNewestFirst, listSessionMessages } from '@/lib/journal/journal-sessions';
import { listMoodEntriesOnDates, MOOD_TAGS } from '@/lib/mood/mood-entries';
import { type Collection, type Collections, listRecords } from '@/lib/records/collection';
import type {
  Habit,
  HabitCheck,
  JournalMessage,
  JournalSession,
  MoodEntry,
  MoodTag,
} from '@/lib/records/types';
import { normalizeSingleLine } from '@/lib/text';

import { parseQuestions } from './questions';

/** Each is a whole number of rows in a habit's table. */
export const SUMMARY_DAY_COUNTS = [14, 28, 84] as const;
const MAX_EXCERPT_LENGTH = 400;

export interface SummaryOptions {
  dayCount: (typeof SUMMARY_DAY_COUNTS)[number];
  habitIds: readonly string[];
  includesNotes: boolean;
  includesJournal: boolean;
}

export interface TagCounts {
  tag: MoodTag;
  lowCount: number;
  goodCount: number;
  /** Entries that have the tag without a level. */
  unratedCount: number;
  /** Entries without the tag. */
  unrecordedCount: number;
}

export interface HabitDay {
  date: IsoDate;
  status: HabitDayStatus;
  /** Null for a check made on a later date, whose time says nothing about `date`. */
  checkedAt: Date | null;
}

export interface HabitSummary {
  name: string;
  days: HabitDay[];
  medianCheckedAt: Date | null;
}

export interface Excerpt {
  date: IsoDate;
  label: string;
  text: string;
}

export interface AppointmentSummary {
  startDate: IsoDate;
  endDate: IsoDate;
  dates: IsoDate[];
  questions: string[];
  moodEntries: Collection<MoodEntry>;
  tagCounts: TagCounts[];
  habits: HabitSummary[];
  /** Newest first. Null when not chosen. */
  notes: Excerpt[] | null;
  /** Newest first. Null when not chosen. */
  journal: Excerpt[] | null;
}

function countTagLevels(entries: readonly MoodEntry[], tag: MoodTag): TagCounts {
  const contents = entries.flatMap(({ content }) => content ?? []);
  const levels = contents.filter(({ tags }) => tags.includes(tag)).map(({ tagLevels }) => tagLevels[tag]);
  return {
    tag,
    lowCount: levels.filter((level) => level === 'low').length,
    goodCount: levels.filter((level) => level === 'good').length,
    unratedCount: levels.filter((level) => !level).length,
    unrecordedCount: contents.length - levels.length,
  };
}

function getMinuteOfAppDate(instant: Date): number {
  return ((instant.getHours() - DAY_START_HOUR + 24) % 24) * 60 + instant.getMinutes();
}

function getHabitDay(habit: Habit, checks: Collection<HabitCheck>, date: IsoDate): HabitDay {
  const check = findHabitCheck(checks, habit.id, date);
  const checkedAt = check?.done && check.checkedAt ? new Date(check.checkedAt) : null;
  return {
    date,
    status: getHabitDayStatus(habit, checks, date),
    checkedAt: checkedAt && getAppDate(checkedAt) === date ? checkedAt : null,
  };
}

function summarizeHabit(
  habit: Habit,
  checks: Collection<HabitCheck>,
  dates: readonly IsoDate[],
): HabitSummary {
  const days = dates.map((date) => getHabitDay(habit, checks, date));
  const checkTimes = days
    .flatMap(({ checkedAt }) => checkedAt ?? [])
    .sort((left, right) => getMinuteOfAppDate(left) - getMinuteOfAppDate(right));
  return { name: habit.name, days, medianCheckedAt: checkTimes[Math.floor(checkTimes.length / 2)] ?? null };
}

function buildExcerpt(date: IsoDate, label: string, fullText: string): Excerpt {
  const codePoints = Array.from(normalizeSingleLine(fullText));
  const text = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return {
    date,
    label,
    text: codePoints.length > MAX_EXCERPT_LENGTH ? SUMMARY_STRINGS.formatShortened(text) : text,
  };
}

function listNoteExcerpts(entries: readonly MoodEntry[]): Excerpt[] {
  return entries
    .flatMap(({ date, slot, content }) =>
      content?.note.trim()
        ? buildExcerpt(
            date,
            `${MOOD_SLOT_LABELS[slot]}, ${MOOD_SCORE_LABELS[content.score].toLowerCase()}`,
            content.note,
          )
        : [],
    )
    .reverse();
}

/** A chat gives only its summary, never its messages. */
function getJournalText(
  { id, kind, content }: JournalSession,
  messages: Collection<JournalMessage>,
): string | undefined {
  return kind === 'chat' ? content?.summary : listSessionMessages(messages, id)[0]?.content?.text;
}

function listJournalExcerpts(
  { journalSession, journalMessage }: Collections,
  dates: readonly IsoDate[],
): Excerpt[] {
  const includedDates = new Set(dates);
  return listRecords(journalSession)
    .filter(({ date }) => includedDates.has(date))
    .sort(compareNewestFirst)
    .flatMap((session) => {
      const text = getJournalText(session, journalMessage)?.trim();
      return text ? buildExcerpt(session.date, SUMMARY_STRINGS.journal.kinds[session.kind], text) : [];
    });
}

/** With `includesJournal`, the `journalSession` and `journalMessage` collections must be loaded. */
export function buildAppointmentSummary(
  collections: Collections,
  { dayCount, habitIds, includesNotes, includesJournal }: SummaryOptions,
  questionsText: string,
  today: IsoDate,
): AppointmentSummary {
  const dates = listDatesEndingOn(today, dayCount);
  const entries = listMoodEntriesOnDates(collections.moodEntry, dates);
  return {
    startDate: shiftDate(today, 1 - dayCount),
    endDate: today,
    dates,
    questions: parseQuestions(questionsText),
    moodEntries: collections.moodEntry,
    tagCounts: MOOD_TAGS.map((tag) => countTagLevels(entries, tag)),
    habits: listHabits(collections.habit)
      .filter(({ id }) => habitIds.includes(id))
      .map((habit) => summarizeHabit(habit, collections.habitCheck, dates)),
    notes: includesNotes ? listNoteExcerpts(entries) : null,
    journal: includesJournal ? listJournalExcerpts(collections, dates) : null,
  };
}
