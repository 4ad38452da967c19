/** The four CSV exports. */
import { unparse } from 'papaparse';

import { compareStrings } from '@/lib/arrays';
import { listMoodEntriesNewestFirst, MOOD_TAGS } from '@/lib/mood/mood-entries';
import { type Collections, findRecord, listRecords } from '@/lib/records/collection';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet runs a cell that starts with one of these. Papa Parse prefixes it with an apostrophe. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

interface CsvTable {
  columns: string[];
  listRows(collections: Collections): unknown[][];
}

const CSV_TABLES = {
  moods: {
    columns: ['date', 'slot', 'score', 'feelings', 'tags', ...MOOD_TAGS, 'note'],
    listRows: ({ moodEntry }) =>
      listMoodEntriesNewestFirst(moodEntry)
        .reverse()
        .flatMap(({ date, slot, content }) => {
          if (!content) return [];
          const { score, feelings, tags, tagLevels, note } = content;
          return [
            [
              date,
              slot,
              score,
              feelings.join('; '),
              tags.join('; '),
              ...MOOD_TAGS.map((tag) => tagLevels[tag]),
              note,
            ],
          ];
        }),
  },
  'habit-checks': {
    columns: ['date', 'habit', 'status', 'checked_at'],
    listRows: ({ habit, habitCheck }) =>
      listRecords(habitCheck)
        .filter(({ done, isRestDay }) => done || isRestDay)
        .sort((left, right) => compareStrings(left.date, right.date))
        .map(({ date, habitId, done, checkedAt }) => [
          date,
          findRecord(habit, habitId)?.name,
          done ? 'done' : 'rest',
          checkedAt,
        ]),
  },
  tasks: {
    columns: ['title', 'status', 'due_date', 'created_at', 'done_at', 'steps'],
    listRows: ({ task }) =>
      listRecords(task)
        .sort((left, right) => compareStrings(left.createdAt, right.createdAt))
        .map(({ title, status, dueDate, createdAt, doneAt, steps }) => [
          title,
          status,
          dueDate,
          createdAt,
          doneAt,
          steps.map((step) => step.title).join('; '),
        ]),
  },
  'focus-sessions': {
    columns: ['date', 'started_at', 'planned_minutes', 'focused_minutes', 'completed', 'task'],
    listRows({ focusSession, task }) {
      const titlesById = new Map(listRecords(task).map(({ id, title }) => [id, title]));
      return listRecords(focusSession)
        .sort((left, right) => compareStrings(left.startedAt, right.startedAt))
        .map(({ date, startedAt, focusMin, focusedSeconds, cyclesCompleted, taskId }) => [
          date,
          startedAt,
          focusMin,
          Math.floor(focusedSeconds / 60),
          cyclesCompleted > 0,
          taskId && titlesById.get(taskId),
        ]);
    },
  },
} satisfies Record<string, CsvTable>;

export type CsvTableName = keyof typeof CSV_TABLES;

export function serializeCsvTable(tableName: CsvTableName, collections: Collections): string {
  const { columns, listRows } = CSV_TABLES[tableName];
  return BYTE_ORDER_MARK + unparse([columns, ...listRows(collections)], { escapeFormulae: FORMULA_PATTERN });
}
