import { listDatesEndingOn } from '@/lib/app-date';
import {
  buildCollections,
  buildHabit,
  buildHabitCheck,
  buildJournalMessage,
  buildJournalSession,
  buildMoodEntry,
  TODAY,
} from '@/test/builders';

import { buildAppointmentSummary } from './summary';
import { renderSummaryDocument } from './summary-document';

const LOCALE = { languageTag: 'en-GB', regionCode: 'GB', firstWeekday: 1, uses24HourClock: true };

function buildSummary(records, { questions = '', ...options } = {}) {
  const habitIds = records.filter(({ type }) => type === 'habit').map(({ id }) => id);
  const defaults = { dayCount: 14, habitIds, includesNotes: false, includesJournal: false };
  return buildAppointmentSummary(buildCollections(records), { ...defaults, ...options }, questions, TODAY);
}

function renderHtml(records, options = {}) {
  return renderSummaryDocument(buildSummary(records, options), LOCALE).html;
}

function buildCheckAt(habit, date, localTime) {
  return buildHabitCheck(habit, date, { checkedAt: new Date(localTime).toISOString() });
}

describe('mood', () => {
  it('averages the entries of the range only', () => {
    const html = renderHtml([
      buildMoodEntry({ date: '2026-12-31', score: 1 }),
      buildMoodEntry({ date: '2027-01-01', score: 2 }),
      buildMoodEntry({ date: TODAY, score: 3 }),
      buildMoodEntry({ date: TODAY, slot: 'evening', score: 5 }),
    ]);

    expect(html).toContain('Average 3.3 out of 5, from 3 check-ins on 2 of 14 days');
  });

  it('reports a locked entry as left out instead of not recorded', () => {
    const html = renderHtml([{ ...buildMoodEntry(), content: null }]);

    expect(html).toContain('Left out: 1 check-in that this phone can’t open');
    expect(html).not.toContain('Not recorded in this period');
  });

  it('counts an entry without a tag as unrecorded instead of low or good', () => {
    const { tagCounts } = buildSummary([
      buildMoodEntry({ date: '2027-01-10', tags: ['sleep'], tagLevels: { sleep: 'low' } }),
      buildMoodEntry({ date: '2027-01-11', tags: ['sleep'], tagLevels: { sleep: 'low' } }),
      buildMoodEntry({ date: '2027-01-12', tags: ['sleep'], tagLevels: { sleep: 'good' } }),
      buildMoodEntry({ date: '2027-01-13', tags: ['sleep'] }),
      buildMoodEntry({ date: '2027-01-14' }),
    ]);

    expect(tagCounts).toContainEqual({
      tag: 'sleep',
      lowCount: 2,
      goodCount: 1,
      unratedCount: 1,
      unrecordedCount: 1,
    });
  });
});

describe('habits', () => {
  it('separates checked days, rest days and days that were not recorded', () => {
    const habit = buildHabit({ startDate: '2027-01-09' });

    const html = renderHtml([
      habit,
      buildCheckAt(habit, '2027-01-09', '2027-01-09T10:40'),
      buildCheckAt(habit, '2027-01-10', '2027-01-10T10:05'),
      buildCheckAt(habit, '2027-01-11', '2027-01-11T18:00'),
      buildHabitCheck(habit, '2027-01-12', { done: false, isRestDay: true }),
    ]);

    expect(html).toContain('Ticked on 3 days · Usually around 10:40 · 1 rest day · Not recorded on 2 days');
  });

  it('orders a check after midnight as the latest of its day', () => {
    const habit = buildHabit();

    const html = renderHtml([
      habit,
      buildCheckAt(habit, '2027-01-09', '2027-01-09T23:00'),
      buildCheckAt(habit, '2027-01-10', '2027-01-10T23:50'),
      buildCheckAt(habit, '2027-01-11', '2027-01-12T00:30'),
    ]);

    expect(html).toContain('Usually around 23:50');
  });

  it('shows a check that was made on a later day without a time', () => {
    const habit = buildHabit();

    const html = renderHtml([habit, buildCheckAt(habit, '2027-01-12', '2027-01-14T15:47')]);

    expect(html).toContain('<td class="done">✓</td>');
    expect(html).not.toContain('15:47');
  });

  it('shows no time for a check that was undone', () => {
    const habit = buildHabit();

    expect(
      renderHtml([habit, { ...buildCheckAt(habit, TODAY, `${TODAY}T15:47`), done: false }]),
    ).not.toContain('15:47');
  });
});

describe('private text', () => {
  const chat = buildJournalSession({ summary: 'SUMMARY_TEXT' });
  const privateNote = buildJournalSession({ kind: 'note', summary: '' });
  const records = [
    buildMoodEntry({ note: 'MOOD_NOTE_TEXT' }),
    chat,
    buildJournalMessage(chat, { text: 'CHAT_MESSAGE_TEXT' }),
    privateNote,
    buildJournalMessage(privateNote, { text: 'PRIVATE_NOTE_TEXT' }),
    buildJournalSession({ date: '2026-12-31', summary: 'OUT_OF_RANGE_TEXT' }),
  ];

  it.each([
    [{}, null],
    [{ includesNotes: true }, ['MOOD_NOTE_TEXT']],
    [{ includesJournal: true }, ['SUMMARY_TEXT', 'PRIVATE_NOTE_TEXT']],
  ])('with options=%j includes %j', (options, expectedTexts) => {
    expect(renderHtml(records, options).match(/[A-Z_]+_TEXT/g)).toEqual(expectedTexts);
  });

  it('keeps the newest notes and counts the rest when they do not all fit', () => {
    const entries = listDatesEndingOn(TODAY, 84).map((date) =>
      buildMoodEntry({ date, note: `Note of ${date}` }),
    );

    const html = renderHtml(entries, { dayCount: 84, includesNotes: true });

    const shownNotes = html.match(/Note of [\d-]+/g);
    expect(shownNotes[0]).toBe(`Note of ${TODAY}`);
    expect(html).toContain(`${84 - shownNotes.length} earlier notes didn’t fit on two pages`);
  });

  it('marks a long journal entry as shortened without splitting an emoji', () => {
    const html = renderHtml([buildJournalSession({ summary: `a${'😀'.repeat(400)}` })], {
      includesJournal: true,
    });

    expect(html).toContain(`a${'😀'.repeat(399)}… (shortened)`);
  });
});

describe('the document', () => {
  it('escapes the user’s text in a habit name, a note, the journal and a question', () => {
    const text = `<img src="x" alt='&'>`;

    const html = renderHtml(
      [buildHabit({ name: text }), buildMoodEntry({ note: text }), buildJournalSession({ summary: text })],
      {
        questions: text,
        includesNotes: true,
        includesJournal: true,
      },
    );

    expect(html).not.toContain('<img');
    expect(html.match(/&lt;img src=&quot;x&quot; alt=&#39;&amp;&#39;&gt;/g)).toHaveLength(4);
  });

  it('refers to no other resource', () => {
    expect(renderHtml([buildHabit(), buildMoodEntry()])).not.toMatch(/https?:|src=|href=|url\(|@import/);
  });

  it.each([
    ['US', 'letter'],
    ['JP', 'a4'],
    [null, 'a4'],
  ])('in regionCode=%s has paperSize=%s', (regionCode, paperSize) => {
    expect(renderSummaryDocument(buildSummary([]), { ...LOCALE, regionCode })).toMatchObject({ paperSize });
  });
});
