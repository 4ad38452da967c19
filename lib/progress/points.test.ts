import fc from 'fast-check';

import { listDatesEndingOn } from '@/lib/app-date';
import {
  buildCollections,
  buildDayPlan,
  buildDoneTask,
  buildFocusSession,
  buildHabit,
  buildHabitCheck,
  buildMoodEntry,
  buildTask,
  TODAY,
} from '@/test/builders';

import { computeTotalPoints, countActionsOnDate } from './points';

const HABIT = buildHabit();
const dailyActivities = fc.array(
  fc.record({
    hasMood: fc.boolean(),
    hasCheck: fc.boolean(),
    hasFirstStep: fc.boolean(),
    taskCount: fc.nat(3),
    focusCount: fc.nat(3),
  }),
  { maxLength: 100, size: 'max' },
);

/** An action that was not taken leaves the record of an undone one. */
function buildRecords({ hasMood, hasCheck, hasFirstStep, taskCount, focusCount }, date) {
  return [
    { ...buildMoodEntry({ date }), deleted: !hasMood },
    buildHabitCheck(HABIT, date, { done: hasCheck }),
    buildDayPlan({ date, firstStepDone: hasFirstStep }),
    buildTask(),
    buildFocusSession({ date, phase: 'abandoned', cyclesCompleted: 0 }),
    ...Array.from({ length: taskCount }, () => buildDoneTask({ doneDate: date })),
    ...Array.from({ length: focusCount }, () => buildFocusSession({ date })),
  ];
}

function buildHistory(days) {
  const dates = listDatesEndingOn(TODAY, days.length);
  return {
    dates,
    collections: buildCollections(days.flatMap((day, index) => buildRecords(day, dates[index]))),
  };
}

it('gives the same total as adding up each day', () => {
  const property = fc.property(dailyActivities, (days) => {
    let expectedPoints = 0;
    for (const day of days) {
      expectedPoints +=
        5 * day.hasMood + 3 * day.hasCheck + 10 * day.hasFirstStep + 5 * day.taskCount + 10 * day.focusCount;
    }

    expect(computeTotalPoints(buildHistory(days).collections)).toBe(expectedPoints);
  });

  fc.assert(property, { seed: 1 });
});

it('counts each action on its own date', () => {
  const property = fc.property(dailyActivities, (days) => {
    const { dates, collections } = buildHistory(days);
    const expectedCounts = days.map(
      (day) => day.hasMood + day.hasCheck + day.hasFirstStep + day.taskCount + day.focusCount,
    );

    expect(dates.map((date) => countActionsOnDate(collections, date))).toEqual(expectedCounts);
  });

  fc.assert(property, { seed: 1 });
});

it('keeps the points of a completed task that was deleted', () => {
  expect(computeTotalPoints(buildCollections([buildDoneTask({ deleted: true })]))).toBe(5);
});

it('keeps the points of a mood entry that is locked', () => {
  expect(computeTotalPoints(buildCollections([{ ...buildMoodEntry(), content: null }]))).toBe(5);
});
