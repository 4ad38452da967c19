import { buildMoodEntry } from '@/test/builders';

import { buildMoodLine } from './mood-chart';

const DATES = ['2027-01-12', '2027-01-13', '2027-01-14'];
const SIZE = { width: 300, height: 100 };

function buildMorningLine(entries) {
  const collection = new Map([['2027-01', new Map(entries.map((entry) => [entry.id, entry]))]]);
  return buildMoodLine(collection, DATES, 'morning', SIZE);
}

it('draws a higher score nearer the top', () => {
  const { points } = buildMorningLine([
    buildMoodEntry({ date: DATES[0], score: 1 }),
    buildMoodEntry({ date: DATES[1], score: 5 }),
  ]);

  expect(points).toMatchObject([
    { x: 50, y: 90 },
    { x: 150, y: 10 },
  ]);
});

it('leaves a gap in the line at a slot with no entry', () => {
  const { path } = buildMorningLine([buildMoodEntry({ date: DATES[0] }), buildMoodEntry({ date: DATES[2] })]);

  expect(path).toBe('M50,50ZM250,50Z');
});

it('draws no point for a locked entry', () => {
  expect(buildMorningLine([{ ...buildMoodEntry(), content: null }]).points).toEqual([]);
});
