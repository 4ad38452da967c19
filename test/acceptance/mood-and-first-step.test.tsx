import { screen } from '@testing-library/react-native';

import catalogue from '@/content/first-steps.json';
import { listRecords } from '@/lib/records/collection';
import { buildDayPlan, buildMoodEntry } from '@/test/builders';
import { renderApp } from '@/test/render-app';

describe('acceptance check 1: mood save', () => {
  it('shows the morning check and 5 points on Today', async () => {
    const { user } = await renderApp({ now: '2027-01-14T09:00' });

    await user.press(screen.getByRole('radio', { name: 'Low' }));

    expect(screen.getByRole('button', { name: /^Morning check-in/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '5 points' })).toBeOnTheScreen();
  });

  it('puts one point on the chart', async () => {
    const { user } = await renderApp({ now: '2027-01-14T09:00' });
    await user.press(screen.getByRole('radio', { name: 'Low' }));

    await user.press(screen.getByRole('button', { name: 'History' }));

    expect(screen.getByRole('img', { name: 'Mood chart. Today morning: Low' })).toBeOnTheScreen();
  });
});

describe('acceptance check 2: mood edit', () => {
  it('keeps one entry, with the new score', async () => {
    const { user, phone } = await renderApp({ records: [buildMoodEntry({ slot: 'morning', score: 2 })] });

    await user.press(screen.getByRole('button', { name: /^Morning check-in/ }));
    await user.press(screen.getByRole('radio', { name: 'Good' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    const entries = listRecords(phone.member.repository.collections.getState().moodEntry);
    expect(entries).toMatchObject([{ slot: 'morning', content: { score: 4 } }]);
  });
});

describe('acceptance check 11: mode changes the step', () => {
  it('shows a suggestion tagged Study', async () => {
    const { user } = await renderApp({ records: [buildDayPlan({ mode: 'rest' })] });

    await user.press(screen.getByRole('radio', { name: 'Study' }));

    const shownSteps = catalogue.filter(({ text }) => screen.queryByText(text));
    expect(shownSteps).toMatchObject([{ modes: ['study'] }]);
  });
});
