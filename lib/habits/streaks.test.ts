import fc from 'fast-check';

import { getIsoMonth, getWeekday, shiftDate } from '@/lib/app-date';
import { computeTotalPoints } from '@/lib/progress/points';
import { buildCollections, buildHabit, buildHabitCheck, TODAY } from '@/test/builders';
import { buildChecksEndingOn } from '@/test/habit-helpers';

import { reviseHabit } from './habit-input';
import { computeHabitStreak } from './streaks';

/** Replaces only the partition of `check`, as the repository does. */
function addCheck(checks, check) {
  const month = getIsoMonth(check.date);
  return new Map(checks).set(month, new Map(checks.get(month)).set(check.id, check));
}

function buildCheckCollection(checks) {
  return buildCollections(checks).habitCheck;
}

it('does not call a new habit reset', () => {
  const streak = computeHabitStreak(buildHabit(), buildCheckCollection([]), TODAY);

  expect(streak).toEqual({ currentStreak: 0, bestStreak: 0, totalCheckCount: 0, isStreakReset: false });
});

it('keeps the streak while today is unchecked', () => {
  const habit = buildHabit();
  const checks = buildCheckCollection(buildChecksEndingOn(habit, '2027-01-13', 20));

  expect(computeHabitStreak(habit, checks, '2027-01-14').currentStreak).toBe(20);
});

it('ends the streak in a month that has no check at all', () => {
  const habit = buildHabit();
  const checks = buildCheckCollection([
    buildHabitCheck(habit, '2026-12-31'),
    buildHabitCheck(habit, '2027-02-01'),
  ]);

  expect(computeHabitStreak(habit, checks, '2027-02-01')).toMatchObject({ currentStreak: 1, bestStreak: 1 });
});

it('ignores the checks of another habit', () => {
  const checks = buildCheckCollection(buildChecksEndingOn(buildHabit(), TODAY, 3));

  expect(computeHabitStreak(buildHabit(), checks, TODAY).totalCheckCount).toBe(0);
});

it('reads no earlier month again after a check, with five years of history', () => {
  const habit = buildHabit({ startDate: '2022-01-01' });
  const checks = buildCheckCollection(buildChecksEndingOn(habit, shiftDate(TODAY, -1), 1825));
  computeHabitStreak(habit, checks, TODAY);
  const readSpies = [...checks.values()].map((partition) => jest.spyOn(partition, 'get'));

  const streak = computeHabitStreak(habit, addCheck(checks, buildHabitCheck(habit, TODAY)), TODAY);

  expect(streak.currentStreak).toBe(1826);
  expect(readSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

describe('against a day-by-day calculation', () => {
  const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  /** The user changes the schedule or not, then behaves one way for `dayCount` days. */
  const periodArbitrary = fc.record({
    changes: fc.oneof(
      { arbitrary: fc.constant({}), weight: 4 },
      { arbitrary: fc.record({ weekdays: weekdaysArbitrary, archived: fc.constant(false) }), weight: 2 },
      { arbitrary: fc.record({ archived: fc.boolean() }), weight: 1 },
    ),
    action: fc.constantFrom('check', 'check', 'check', 'skip', 'rest', 'uncheck'),
    dayCount: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 65 })),
  });
  const FIELDS_BY_ACTION = {
    check: {},
    rest: { done: false, checkedAt: null, isRestDay: true },
    uncheck: { done: false, checkedAt: null },
  };

  /** Yields the records of each day, with figures from counters that never read those records. */
  function* simulateDays(weekdays, periods) {
    let today = '2026-12-20';
    let habit = buildHabit({ startDate: today, weekdays });
    let checks = buildCheckCollection([]);
    let schedule = { weekdays, archived: false };
    const expected = { currentStreak: 0, bestStreak: 0, totalCheckCount: 0, isStreakReset: false, points: 0 };

    for (const { changes, action, dayCount } of periods) {
      if (Object.keys(changes).length > 0) habit = reviseHabit(habit, changes, today);
      schedule = { ...schedule, ...changes };
      for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
        const isActive = !schedule.archived && schedule.weekdays.includes(getWeekday(today));
        if (isActive && action !== 'skip') {
          checks = addCheck(checks, buildHabitCheck(habit, today, FIELDS_BY_ACTION[action]));
        }
        if (isActive && action === 'check') {
          expected.currentStreak += 1;
          expected.bestStreak = Math.max(expected.bestStreak, expected.currentStreak);
          expected.totalCheckCount += 1;
          expected.isStreakReset = false;
          expected.points += 3;
        }
        yield { habit, checks, today, expected };

        if (isActive && ['skip', 'uncheck'].includes(action) && expected.currentStreak > 0) {
          expected.currentStreak = 0;
          expected.isStreakReset = true;
        }
        today = shiftDate(today, 1);
      }
    }
  }

  it('gives the same streaks, total and points on every day', () => {
    const property = fc.property(
      weekdaysArbitrary,
      fc.array(periodArbitrary, { minLength: 1 }),
      (weekdays, periods) => {
        for (const { habit, checks, today, expected } of simulateDays(weekdays, periods)) {
          const points = computeTotalPoints({ ...buildCollections([]), habitCheck: checks });
          expect({ ...computeHabitStreak(habit, checks, today), points }).toEqual(expected);
        }
      },
    );

    fc.assert(property, { seed: 20270114, numRuns: 100 });
  });
});
