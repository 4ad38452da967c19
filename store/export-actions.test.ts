import { readFileSync } from 'node:fs';

import { parse as parseCsv } from 'papaparse';

import { generateHistory } from '@/dev/sample-data/generate-history';
import { listHabits } from '@/lib/habits/habits';
import { computeHabitStreak } from '@/lib/habits/streaks';
import { computeTotalPoints } from '@/lib/progress/points';
import { listRecords } from '@/lib/records/collection';
import {
  buildDoneTask,
  buildFocusSession,
  buildHabit,
  buildHabitCheck,
  buildMoodEntry,
  buildTask,
  NOW,
  TODAY,
} from '@/test/builders';
import { getCollections, listPhoneRecords } from '@/test/phone-queries';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { importRecords, pickImportFile, shareCsvExport, shareJsonExport } from './export-actions';

const SPECIAL_CHARACTER_NOTE = '=SUM(A1), "quoted"\n今日は 🙂';

function getSharedText(phone) {
  return phone.services.fileSharing.shareFile.mock.lastCall[0].text;
}

async function exportJson(phone) {
  await shareJsonExport(phone.member);
  return getSharedText(phone);
}

async function exportCsvRows(phone, tableName) {
  await shareCsvExport(phone.member, tableName);
  return parseCsv(getSharedText(phone), { header: true }).data;
}

async function importJson(phone, text) {
  phone.services.fileSharing.pickFile.mockResolvedValue({
    name: 'export.json',
    bytes: new TextEncoder().encode(text),
  });
  const preview = await pickImportFile(phone.member);
  await importRecords(phone.member, preview, jest.fn());
  return preview;
}

async function createPhoneWithOfflineNote() {
  const phone = await createMemberPhone();
  phone.setOnline(false);
  await phone.member.saveRecords(() => [buildMoodEntry({ note: SPECIAL_CHARACTER_NOTE })]);
  return phone;
}

describe('a note saved offline with CSV syntax, Japanese, an emoji and a leading = (E1)', () => {
  it('is identical in the JSON export', async () => {
    const { records } = JSON.parse(await exportJson(await createPhoneWithOfflineNote()));

    expect(records[0].content.note).toBe(SPECIAL_CHARACTER_NOTE);
  });

  it('is text, not a formula, in the CSV export', async () => {
    const [row] = await exportCsvRows(await createPhoneWithOfflineNote(), 'moods');

    expect(row.note).toBe(`'${SPECIAL_CHARACTER_NOTE}`);
  });
});

describe('the CSV exports', () => {
  const habit = buildHabit({ name: 'Medicine' });
  const task = buildTask({ title: 'Reply to school', dueDate: TODAY });
  const records = [habit, buildHabitCheck(habit), task, buildFocusSession({ taskId: task.id })];

  it.each([
    [
      'habit-checks',
      { date: TODAY, habit: 'Medicine', status: 'done', checked_at: '2027-01-14T08:12:00.000Z' },
    ],
    ['tasks', { title: 'Reply to school', status: 'open', due_date: TODAY, done_at: '' }],
    ['focus-sessions', { date: TODAY, focused_minutes: '25', completed: 'true', task: 'Reply to school' }],
  ])('write one row per record of %s', async (tableName, expectedRow) => {
    const phone = await createMemberPhone({ records });

    expect(await exportCsvRows(phone, tableName)).toMatchObject([expectedRow]);
  });
});

describe('importing an export into an empty account (E2)', () => {
  let source;
  let target;
  let exportedJson;

  beforeEach(async () => {
    const history = generateHistory({ seed: 7, now: new Date(NOW), dayCount: 200 });
    source = await createMemberPhone({ records: [...history, buildDoneTask({ deleted: true })] });
    await advanceTime();
    exportedJson = await exportJson(source);
    target = await createMemberPhone();
    await importJson(target, exportedJson);
  });

  it('gives the same records', () => {
    expect(getCollections(target)).toEqual(getCollections(source));
  });

  it('gives the same streaks and points', () => {
    const [actualFigures, expectedFigures] = [target, source].map(getCollections).map((collections) => ({
      points: computeTotalPoints(collections),
      streaks: listHabits(collections.habit).map((habit) =>
        computeHabitStreak(habit, collections.habitCheck, TODAY),
      ),
    }));

    expect(actualFigures).toEqual(expectedFigures);
  });

  it('adds nothing the second time', async () => {
    expect((await importJson(target, exportedJson)).records).toEqual([]);
  });
});

describe('importing into the account that the file came from', () => {
  const task = buildTask({ title: 'Reply to school' });

  it('keeps an edit made after the export', async () => {
    const phone = await createMemberPhone({ records: [task] });
    const exportedJson = await exportJson(phone);
    await phone.member.saveRecords(() => [{ ...task, title: 'Edited later' }]);

    await importJson(phone, exportedJson);

    expect(listPhoneRecords(phone, 'task')).toMatchObject([{ title: 'Edited later' }]);
  });

  it('brings a record deleted after the export back, on the server too', async () => {
    const phone = await createMemberPhone({ records: [task] });
    const exportedJson = await exportJson(phone);
    await phone.member.saveRecords(() => [{ ...task, deleted: true }]);
    await advanceTime();

    await importJson(phone, exportedJson);
    await advanceTime();

    expect(phone.server.listRecords('task')).toMatchObject([{ title: 'Reply to school', deleted: false }]);
  });
});

it('imports every record of a version 1 file unchanged', async () => {
  const text = readFileSync('test/fixtures/export-v1.json', 'utf8');
  const phone = await createMemberPhone();

  await importJson(phone, text);

  expect(Object.values(getCollections(phone)).flatMap(listRecords)).toEqual(JSON.parse(text).records);
});
