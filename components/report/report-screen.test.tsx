import { screen } from 'expo-router/testing-library';

import { listDatesEndingOn } from '@/lib/app-date';
import {
  buildDayPlan,
  buildDoneTask,
  buildFocusSession,
  buildHabit,
  buildHabitCheck,
  buildMoodEntry,
  TODAY,
} from '@/test/builders';
import { renderApp, resumeAppAt, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

const medicine = buildHabit({ name: 'Medicine' });
const walk = buildHabit({ name: 'Short walk' });
const FREE_RECORDS = [
  medicine,
  walk,
  ...listDatesEndingOn(TODAY, 3).map((date) => buildHabitCheck(medicine, date)),
  ...listDatesEndingOn('2027-01-10', 4).map((date) => buildHabitCheck(walk, date)),
  buildMoodEntry({ date: '2027-01-07', score: 1 }),
  buildMoodEntry({ date: '2027-01-08', score: 3 }),
  buildMoodEntry({ date: TODAY, score: 4 }),
  buildDoneTask({ doneDate: '2026-12-30' }),
  buildFocusSession({ date: '2026-12-30', cyclesCompleted: 2 }),
  buildDayPlan({ firstStepDone: true }),
];
const PATTERN_RECORDS = listDatesEndingOn(TODAY, 10).flatMap((date, index) => [
  buildDayPlan({ date, mode: index < 5 ? 'rest' : 'office' }),
  buildMoodEntry({ date, score: index < 5 ? 4 : 3 }),
  buildFocusSession({ date, startHour: 14 }),
]);

describe('the free report', () => {
  it('shows the total points with their action count', async () => {
    await renderApp({ route: '/report', records: FREE_RECORDS });

    // 7 checks × 3 + 3 moods × 5 + 1 task × 5 + 2 focus phases × 10 + 1 first step × 10
    expect(screen.getByText('71')).toBeOnTheScreen();
    expect(screen.getByText('points from 14 small wins')).toBeOnTheScreen();
  });

  it('shows the 7-day mood average', async () => {
    await renderApp({ route: '/report', records: FREE_RECORDS });

    // (3 + 4) / 2, because 7 January is the eighth day back
    expect(screen.getByLabelText('7-day mood: 3.5')).toBeOnTheScreen();
  });

  it('shows the longest current streak', async () => {
    await renderApp({ route: '/report', records: FREE_RECORDS });

    expect(screen.getByLabelText('Medicine: 3 days')).toBeOnTheScreen();
  });

  it('shows an ended streak as a fresh start, with its best', async () => {
    await renderApp({ route: '/report', records: FREE_RECORDS });

    expect(screen.getByText('Fresh start today')).toBeOnTheScreen();
    expect(screen.getByText('4 ticks · best 4')).toBeOnTheScreen();
  });

  it('leads a member without habits to the Habits tab', async () => {
    const { user } = await renderApp();
    await user.press(getButton('Your report'));

    await user.press(getButton(/^Start with one small habit/));

    expect(screen).toHavePathname('/habits');
  });

  it('keeps the completed actions of an earlier month by day', async () => {
    const { user } = await renderApp({ route: '/report', records: FREE_RECORDS });

    await user.press(getButton('Previous month'));

    expect(screen.getByRole('img', { name: /30 December: 3 small wins/ })).toBeOnTheScreen();
  });

  it('links from the locked deep view to the paywall', async () => {
    const { user } = await renderApp({ route: '/report' });

    await user.press(getButton('See Premium'));

    expect(screen).toHavePathname('/paywall');
  });
});

describe('badges', () => {
  it('explains a locked badge and its progress', async () => {
    const { user } = await renderApp({ route: '/report', records: FREE_RECORDS });

    await user.press(getButton('7-day streak, 4 of 7'));

    expect(screen.getByText(/^4 of 7 so far/)).toBeOnTheScreen();
  });

  it('shows a card for a new badge, which goes by itself', async () => {
    const { user } = await renderApp();

    await user.press(screen.getByRole('radio', { name: 'Good' }));
    expect(screen.getByText('New badge: First check-in')).toBeOnTheScreen();

    await waitForDuration(5000);
    expect(screen.queryByText('New badge: First check-in')).not.toBeOnTheScreen();
  });
});

describe('the deep view', () => {
  it('gives a chart one sentence with its sample size', async () => {
    await renderApp({ route: '/report', plan: 'premium', records: PATTERN_RECORDS });

    expect(screen.getByText('Rest days tend to feel best · 10 days')).toBeOnTheScreen();
    expect(screen.getByText(/start between 14:00 and 16:00 · 10 days/)).toBeOnTheScreen();
  });

  it('gives a chart a text form', async () => {
    await renderApp({ route: '/report', plan: 'premium', records: PATTERN_RECORDS });

    expect(screen.getByRole('img', { name: 'Rest, 5 days: average mood 4.0 out of 5' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /14:00: 10 sessions/ })).toBeOnTheScreen();
  });

  it('says "Not enough yet" on each chart with little data', async () => {
    await renderApp({ route: '/report', plan: 'premium', records: FREE_RECORDS });

    expect(screen.getAllByText(/^Not enough yet\./)).toHaveLength(3);
  });

  it('is hidden once Premium has lapsed', async () => {
    const { phone } = await renderApp({ route: '/report', plan: 'premium', records: PATTERN_RECORDS });

    await resumeAppAt(phone, '2027-03-01T09:00');

    expect(screen.queryByText(/^Rest days tend/)).not.toBeOnTheScreen();
    expect(getButton('See Premium')).toBeOnTheScreen();
  });
});
