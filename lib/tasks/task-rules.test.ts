import { createDateFormatter } from '@/lib/date-formatter';
import { buildCollections, buildDoneTask, buildTask, TODAY } from '@/test/builders';

import { listCompletedMonths } from './completed-tasks';
import { listOpenTasks } from './open-tasks';
import { describeDueDate, describeSteps } from './task-description';
import { getTitleError } from './task-input';

const buildCollection = (tasks) => buildCollections(tasks).task;
const listIds = (tasks) => tasks.map(({ id }) => id);

describe('listOpenTasks', () => {
  it('puts the earliest due date first, then undated tasks, oldest first', () => {
    const collection = buildCollection([
      buildTask({ id: 'new-undated', createdAt: '2027-01-10T08:00:00.000Z' }),
      buildTask({ id: 'due-later', dueDate: '2027-02-01' }),
      buildTask({ id: 'old-undated', createdAt: '2026-11-10T08:00:00.000Z' }),
      buildTask({ id: 'due-earlier', dueDate: '2027-01-02' }),
    ]);

    expect(listIds(listOpenTasks(collection))).toEqual([
      'due-earlier',
      'due-later',
      'old-undated',
      'new-undated',
    ]);
  });

  it('leaves out done and deleted tasks', () => {
    expect(listOpenTasks(buildCollection([buildDoneTask(), buildTask({ deleted: true })]))).toEqual([]);
  });
});

describe('listCompletedMonths', () => {
  const collection = buildCollection([
    buildDoneTask({ id: 'december', createdAt: '2026-11-01T08:00:00.000Z', doneDate: '2026-12-30' }),
    buildDoneTask({ id: 'earlier', createdAt: '2026-11-02T08:00:00.000Z', doneDate: '2027-01-03' }),
    buildDoneTask({ id: 'later', doneDate: '2027-01-14' }),
  ]);

  it('groups by the month of completion, newest first', () => {
    expect(listCompletedMonths(collection, 12).map(({ tasks }) => listIds(tasks))).toEqual([
      ['later', 'earlier'],
      ['december'],
    ]);
  });

  it('returns at most maxMonthCount months', () => {
    expect(listCompletedMonths(collection, 1)).toMatchObject([{ month: '2027-01' }]);
  });
});

it.each([
  ['2026-12-20', 'Waiting since 20 Dec 2026'],
  ['2027-01-07', 'Waiting since 7 Jan'],
  ['2027-01-11', 'Waiting since Monday'],
  ['2027-01-13', 'Waiting since yesterday'],
  ['2027-01-14', 'Today'],
  ['2027-01-15', 'Tomorrow'],
  ['2027-01-20', 'Wednesday'],
  ['2027-01-21', '21 Jan'],
])('on Thursday 14 January, describes the due date %s as "%s"', (dueDate, expectedText) => {
  expect(describeDueDate(dueDate, TODAY, createDateFormatter({ languageTag: 'en-GB' }))).toBe(expectedText);
});

it('names only the next step', () => {
  const steps = [
    { title: 'Check my week', done: true },
    { title: 'Find the number', done: false },
    { title: 'Make the call', done: false },
  ];

  expect(describeSteps(steps)).toBe('Next: Find the number · 1 of 3 steps');
});

describe('getTitleError', () => {
  it('accepts 100 code points', () => {
    expect(getTitleError('🪨'.repeat(100))).toBeNull();
  });

  it('says how many characters are over the limit', () => {
    expect(getTitleError('a'.repeat(103))).toContain('Take out 3 characters');
  });
});
