import { screen } from '@testing-library/react-native';

import catalogue from '@/content/first-steps.json';
import { buildDayPlan, buildHabit, buildHabitCheck, buildMoodEntry } from '@/test/builders';
import { renderApp, restartApp, resumeAppAt, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

function findShownStep() {
  return catalogue.find(({ text }) => screen.queryByText(text));
}

describe('the day', () => {
  it('files a mood at 01:30 under the evening of the previous date (D1)', async () => {
    const { user, server } = await renderApp({ now: '2027-01-12T01:30' });

    await user.press(screen.getByRole('radio', { name: 'Okay' }));
    await waitForDuration();

    expect(server.listRecords('moodEntry')).toMatchObject([{ date: '2027-01-11', slot: 'evening' }]);
  });

  it('says after midnight that it is still the previous day', async () => {
    await renderApp({ now: '2027-01-12T01:30' });

    expect(screen.getByText(/^Still Monday/)).toBeOnTheScreen();
  });

  it('shows the new day on resume, before any tap (D2)', async () => {
    const { phone } = await renderApp({ now: '2027-01-11T23:00' });

    await resumeAppAt(phone, '2027-01-12T09:00');

    expect(screen.getByText(/^Tuesday,? 12 January/)).toBeOnTheScreen();
  });

  it('files a mood at 04:30 under that morning when the clocks have gone forward (D3)', async () => {
    setTimeZone('America/New_York');
    const { user, server } = await renderApp({ now: '2027-03-14T04:30' });

    await user.press(screen.getByRole('radio', { name: 'Okay' }));
    await waitForDuration();

    expect(server.listRecords('moodEntry')).toMatchObject([{ date: '2027-03-14', slot: 'morning' }]);
  });

  it('asks about the evening at 16:00 while the app stays open', async () => {
    await renderApp({ now: '2027-01-14T15:59', records: [buildMoodEntry({ slot: 'morning' })] });

    await waitForDuration(60_000);

    expect(screen.getByRole('heading', { name: 'How’s your evening?' })).toBeOnTheScreen();
  });

  it('says so when the mood, the first step and every habit are done', async () => {
    const habit = buildHabit();

    await renderApp({
      records: [buildMoodEntry(), buildDayPlan({ firstStepDone: true }), habit, buildHabitCheck(habit)],
    });

    expect(screen.getByText('That’s everything for now')).toBeOnTheScreen();
  });

  it('says that changes are safe while offline', async () => {
    const { phone } = await renderApp();

    await runAndSettle(() => phone.setOnline(false));

    expect(screen.getByText('Offline. Everything is saved on this phone.')).toBeOnTheScreen();
  });
});

describe('a low mood', () => {
  it('offers Rest mode', async () => {
    const { user } = await renderApp({ records: [buildMoodEntry({ score: 1 })] });

    await user.press(getButton('Switch to Rest mode'));

    expect(screen.getByRole('radio', { name: 'Rest' })).toBeChecked();
  });

  it('is saved without a celebration', async () => {
    const { user, phone } = await renderApp();

    await user.press(screen.getByRole('radio', { name: 'Rough' }));

    expect(phone.services.haptics.playSuccess).not.toHaveBeenCalled();
  });
});

describe('the first step', () => {
  it('earns 10 points', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Done'));

    expect(getButton('10 points')).toBeOnTheScreen();
  });

  it('counts as one completed action', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Done'));

    expect(screen.getByText('1 small win')).toBeOnTheScreen();
  });

  it('gives its points back on Undo', async () => {
    const { user } = await renderApp({ records: [buildDayPlan({ firstStepDone: true }), buildMoodEntry()] });

    await user.press(getButton('Undo'));

    expect(getButton('5 points')).toBeOnTheScreen();
  });

  it('allows two swaps', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Swap · 2 left'));
    await user.press(getButton('Swap · 1 left'));

    expect(getButton('No swaps left')).toBeDisabled();
  });

  it('is the same after a restart', async () => {
    const { phone } = await renderApp();
    const expectedStepId = findShownStep().id;

    await restartApp(phone);

    expect(findShownStep().id).toBe(expectedStepId);
  });

  it('writes no record until the user acts', async () => {
    const { server } = await renderApp();

    await waitForDuration();

    expect(server.listRecords()).toEqual([]);
  });

  it('counts its minutes down on the wall clock', async () => {
    const { user, phone } = await renderApp({ records: [buildDayPlan({ firstStepId: 'home-01' })] });
    await user.press(getButton('Start a 2-minute countdown'));

    await restartApp(phone, { now: Date.now() + 90_000 });

    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  it('earns nothing for a finished countdown', async () => {
    const { user, phone } = await renderApp();
    await user.press(getButton(/minute countdown$/));

    await resumeAppAt(phone, '2027-01-14T09:06');
    await waitForDuration();

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
    expect(screen.getByText('A fresh day')).toBeOnTheScreen();
  });
});

it('does not ask about the morning in the afternoon', async () => {
  await renderApp({ now: '2027-01-14T13:00' });

  expect(screen.getByRole('heading', { name: 'How’s your day?' })).toBeOnTheScreen();
});
