import { screen } from '@testing-library/react-native';

import { buildMoodEntry } from '@/test/builders';
import { listPhoneRecords } from '@/test/phone-queries';
import { renderApp, restartApp, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

async function chooseDay(user, dayName) {
  await user.press(getButton('Today'));
  await user.press(screen.getByRole('radio', { name: dayName }));
  await waitForDuration();
}

describe('Mood Log', () => {
  it('saves feeling words, tags with their level, and the note', async () => {
    const { user, phone } = await renderApp({ route: '/mood/log' });

    await user.press(screen.getByRole('radio', { name: 'Great' }));
    await user.press(getButton('Add feeling words'));
    await user.press(screen.getByRole('checkbox', { name: 'proud' }));
    await user.press(screen.getByRole('checkbox', { name: 'Sleep' }));
    await user.press(screen.getByRole('radio', { name: 'Low sleep' }));
    await user.paste(screen.getByLabelText('Note'), 'Finished it.');
    await user.press(getButton('Save'));

    expect(listPhoneRecords(phone, 'moodEntry')[0].content).toEqual({
      score: 5,
      feelings: ['proud'],
      tags: ['sleep'],
      tagLevels: { sleep: 'low' },
      note: 'Finished it.',
    });
  });

  it('asks for a face before it saves', async () => {
    const { user } = await renderApp({ route: '/mood/log' });

    await user.press(getButton('Save'));

    expect(screen.getByText('Pick the face that’s closest.')).toBeOnTheScreen();
  });

  it('back-fills three days ago', async () => {
    const { user, phone } = await renderApp({ route: '/mood/log' });

    await chooseDay(user, 'Monday');
    await user.press(screen.getByRole('radio', { name: 'Evening' }));
    await user.press(screen.getByRole('radio', { name: 'Okay' }));
    await user.press(getButton('Save'));

    expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([{ date: '2027-01-11', slot: 'evening' }]);
  });

  it('opens today for a link to a day that can no longer be filled', async () => {
    await renderApp({ route: '/mood/log?date=2027-01-10&slot=morning' });

    expect(getButton('Today')).toBeOnTheScreen();
  });

  it('does not offer this evening in the morning', async () => {
    await renderApp({ route: '/mood/log', now: '2027-01-14T09:00' });

    expect(screen.getByRole('radio', { name: 'Evening' })).toBeDisabled();
  });

  it('carries a typed note along when the day is corrected', async () => {
    const { user } = await renderApp({ route: '/mood/log' });
    await user.paste(screen.getByLabelText('Note'), 'This was yesterday.');

    await chooseDay(user, 'Yesterday');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('This was yesterday.');
  });

  it('keeps a 280-character draft after leaving and a restart (A3)', async () => {
    const note = 'x'.repeat(280);
    const { user, phone } = await renderApp({ route: '/mood/log' });
    await user.paste(screen.getByLabelText('Note'), note);
    await user.press(getButton('Close'));

    await restartApp(phone, { route: '/mood/log' });

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });

  it('accepts a note of 280 emoji', async () => {
    const { user } = await renderApp({ route: '/mood/log' });

    await user.paste(screen.getByLabelText('Note'), '🙂'.repeat(280));

    expect(getButton('Save')).toBeEnabled();
  });

  it('says how far a pasted note is over the limit', async () => {
    const { user } = await renderApp({ route: '/mood/log' });

    await user.paste(screen.getByLabelText('Note'), 'x'.repeat(283));

    expect(screen.getByText(/3 characters over/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('shows the crisis card for a note with crisis language', async () => {
    const { user } = await renderApp({ route: '/mood/log' });

    await user.paste(screen.getByLabelText('Note'), 'I want to end my life');

    expect(screen.getByText('You can talk to someone now')).toBeOnTheScreen();
  });

  it('reverses the points of a deleted entry', async () => {
    const records = [buildMoodEntry(), buildMoodEntry({ date: '2027-01-13' })];
    const { user } = await renderApp({ route: '/mood/log', records });

    await user.press(getButton('Delete check-in'));

    expect(getButton('5 points')).toBeOnTheScreen();
  });

  it('brings a deleted entry back with its note on Undo', async () => {
    const { user, phone } = await renderApp({
      route: '/mood/log',
      records: [buildMoodEntry({ note: 'Keep me' })],
    });
    await user.press(getButton('Delete check-in'));

    await user.press(getButton('Undo'));

    expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([{ content: { note: 'Keep me' } }]);
  });
});

describe('Mood history', () => {
  const records = [
    buildMoodEntry({ date: '2027-01-07', score: 1 }),
    buildMoodEntry({ date: '2027-01-13', slot: 'evening', score: 5 }),
    buildMoodEntry({ date: '2027-01-14', score: 4 }),
  ];

  it('gives a screen reader the chart as text (A2)', async () => {
    await renderApp({ route: '/mood/history', records });

    expect(
      screen.getByRole('img', { name: 'Mood chart. Yesterday evening: Great. Today morning: Good' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['7 days', '4.5'],
    ['30 days', '3.3'],
  ])('averages the entries of the last %s', async (rangeName, expectedAverage) => {
    const { user } = await renderApp({ route: '/mood/history', records });

    await user.press(screen.getByRole('radio', { name: rangeName }));

    expect(screen.getByText(expectedAverage)).toBeOnTheScreen();
  });

  it('summarises each month in the year view', async () => {
    const { user } = await renderApp({ route: '/mood/history', records });

    await user.press(screen.getByRole('radio', { name: 'Year' }));

    expect(screen.getByRole('img', { name: 'January 2027: average 3.3 from 3 check-ins' })).toBeOnTheScreen();
  });

  it('keeps the date and slot of a Tokyo morning entry in London (D4)', async () => {
    setTimeZone('Asia/Tokyo');
    const { user, phone } = await renderApp({ now: '2027-02-10T08:00' });
    await user.press(screen.getByRole('radio', { name: 'Good' }));

    setTimeZone('Europe/London');
    await restartApp(phone, { route: '/mood/history', now: '2027-02-10T18:00' });

    expect(screen.getByRole('img', { name: 'Mood chart. Today morning: Good' })).toBeOnTheScreen();
  });
});
