import { listDatesEndingOn } from '@/lib/app-date';
import {
  buildCollections,
  buildDayPlan,
  buildFocusSession,
  buildHabit,
  buildHabitCheck,
  buildMoodEntry,
  TODAY,
} from '@/test/builders';

import {
  compareMoodByHabitCompletion,
  compareMoodByMode,
  computeFocusHours,
  PATTERN_DAY_COUNT,
} from './patterns';

/** 17 October 2026 to 14 January 2027. */
const DATES = listDatesEndingOn(TODAY, PATTERN_DAY_COUNT);

function buildDailyScores(endDate, scores) {
  return listDatesEndingOn(endDate, scores.length).map((date, index) =>
    buildMoodEntry({ date, score: scores[index] }),
  );
}

describe('compareMoodByMode', () => {
  function buildModeDays(mode, endDate, scores) {
    return buildDailyScores(endDate, scores).flatMap((entry) => [
      entry,
      buildDayPlan({ date: entry.date, mode }),
    ]);
  }

  function compareRecords(records) {
    return compareMoodByMode(buildCollections(records), DATES);
  }

  it('averages each mode, highest first, and names the one that leads', () => {
    const comparison = compareRecords([
      ...buildModeDays('office', '2026-12-31', [2, 3, 3, 2, 4, 1]), // 15 / 6
      ...buildModeDays('rest', '2027-01-10', [4, 5, 4, 3, 5]), // 21 / 5
    ]);

    expect(comparison).toEqual({
      groups: [
        { key: 'rest', dayCount: 5, averageScore: 4.2 },
        { key: 'office', dayCount: 6, averageScore: 2.5 },
      ],
      finding: { highestKey: 'rest', dayCount: 11 },
    });
  });

  it('gives a day with two entries the same weight as a day with one', () => {
    const { groups } = compareRecords([
      ...buildModeDays('home', TODAY, [2, 2, 2, 2, 4]),
      buildMoodEntry({ date: TODAY, slot: 'evening', score: 5 }), // (2 + 2 + 2 + 2 + 4.5) / 5
    ]);

    expect(groups).toEqual([{ key: 'home', dayCount: 5, averageScore: 2.5 }]);
  });

  it('gives a mode with four days no average and compares nothing with it', () => {
    const comparison = compareRecords([
      ...buildModeDays('home', '2026-12-31', [3, 3, 3, 3, 3]),
      ...buildModeDays('rest', TODAY, [5, 5, 5, 5]),
    ]);

    expect(comparison.groups).toContainEqual({ key: 'rest', dayCount: 4, averageScore: null });
    expect(comparison.finding).toBeNull();
  });

  it.each([
    { lead: '0.2', restScores: [4, 4, 4, 4, 4], highestKey: 'rest' },
    { lead: '0.03', restScores: [4, 4, 4, 4, 4, 3], highestKey: null },
  ])('reports highestKey=$highestKey for a lead of $lead', ({ restScores, highestKey }) => {
    const { finding } = compareRecords([
      ...buildModeDays('home', '2026-12-31', [4, 4, 4, 4, 3]),
      ...buildModeDays('rest', TODAY, restScores),
    ]);

    expect(finding.highestKey).toBe(highestKey);
  });

  it('does not count a day without a plan as Home', () => {
    expect(compareRecords(buildDailyScores(TODAY, [3, 3, 3, 3, 3])).groups).toEqual([]);
  });

  it('leaves out a locked entry', () => {
    expect(compareRecords([buildDayPlan(), { ...buildMoodEntry(), content: null }]).groups).toEqual([]);
  });
});

describe('compareMoodByHabitCompletion', () => {
  function compareRecords(records) {
    return compareMoodByHabitCompletion(buildCollections(records), DATES, TODAY);
  }

  it('groups days by whether all, some or none of their habits were checked', () => {
    const [walk, water] = [buildHabit(), buildHabit()];

    const comparison = compareRecords([
      walk,
      water,
      ...listDatesEndingOn('2027-01-10', 10).map((date) => buildHabitCheck(walk, date)),
      ...listDatesEndingOn('2027-01-05', 5).map((date) => buildHabitCheck(water, date)),
      ...buildDailyScores('2027-01-05', [4, 4, 3, 5, 3]), // 19 / 5
      ...buildDailyScores('2027-01-10', [3, 2, 3, 4, 3]), // 15 / 5
      ...buildDailyScores('2027-01-12', [1, 2]),
    ]);

    expect(comparison).toEqual({
      groups: [
        { key: 'all', dayCount: 5, averageScore: 3.8 },
        { key: 'some', dayCount: 5, averageScore: 3 },
        { key: 'none', dayCount: 2, averageScore: null },
      ],
      finding: { highestKey: 'all', dayCount: 10 },
    });
  });

  it('leaves out a rest day', () => {
    const habit = buildHabit();
    const restDay = buildHabitCheck(habit, '2027-01-10', { done: false, isRestDay: true });

    expect(compareRecords([habit, restDay, buildMoodEntry({ date: '2027-01-10' })]).groups).toEqual([]);
  });

  it('leaves out today while a habit can still be checked', () => {
    expect(compareRecords([buildHabit(), buildMoodEntry({ date: TODAY })]).groups).toEqual([]);
  });
});

describe('computeFocusHours', () => {
  function buildDailySessions(startHours) {
    return listDatesEndingOn(TODAY, startHours.length).map((date, index) =>
      buildFocusSession({ date, startHour: startHours[index] }),
    );
  }

  function computeFromSessions(sessions) {
    return computeFocusHours(buildCollections(sessions).focusSession, DATES);
  }

  it('finds the two consecutive hours in which the most sessions started', () => {
    const { bars, ...totals } = computeFromSessions(buildDailySessions([9, 9, 10, 10, 10, 15, 15, 15, 15]));

    expect(totals).toEqual({ sessionCount: 9, dayCount: 9, peak: { startHour: 9, endHour: 11 } });
    expect(bars.filter(({ sessionCount }) => sessionCount > 0)).toEqual([
      { hour: 9, sessionCount: 2, isPeak: true },
      { hour: 10, sessionCount: 3, isPeak: true },
      { hour: 15, sessionCount: 4, isPeak: false },
    ]);
  });

  it('finds a peak that spans midnight', () => {
    expect(computeFromSessions(buildDailySessions([23, 23, 23, 0, 0])).peak).toEqual({
      startHour: 23,
      endHour: 1,
    });
  });

  it('finds no peak in eight sessions on four days', () => {
    const sessions = [...buildDailySessions([9, 9, 9, 9]), ...buildDailySessions([10, 10, 10, 10])];

    expect(computeFromSessions(sessions)).toMatchObject({ sessionCount: 8, dayCount: 4, peak: null });
  });

  it.each([
    ['has no completed cycle', { cyclesCompleted: 0 }],
    ['is deleted', { deleted: true }],
    ['is older than the range', { date: '2026-10-16' }],
  ])('leaves out a session that %s', (_, fields) => {
    expect(computeFromSessions([buildFocusSession(fields)]).sessionCount).toBe(0);
  });
});
