import { screen } from '@testing-library/react-native';

import { buildMoodEntry } from '@/test/builders';
import { listPhoneRecords } from '@/test/phone-queries';
import { renderApp } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

describe('acceptance check 1: mood save', () => {
  it('shows the morning check and 5 points on Today', async () => {
    const { user } = await renderApp({ now: '2027-01-14T09:00' });

    await user.press(screen.getByRole('radio', { name: 'Low' }));

    expect(getButton(/^Morning check-in/)).toBeOnTheScreen();
    expect(getButton('5 points')).toBeOnTheScreen();
  });

  it('puts one point on the chart', async () => {
    const { user } = await renderApp({ now: '2027-01-14T09:00' });
    await user.press(screen.getByRole('radio', { name: 'Low' }));

    await user.press(getButton('History'));

    expect(screen.getByRole('img', { name: 'Mood chart. Today morning: Low' })).toBeOnTheScreen();
  });
});

describe('acceptance check 2: mood edit', () => {
  it('keeps one entry, with the new score', async () => {
    const { user, phone } = await renderApp({ records: [buildMoodEntry({ slot: 'morning', score: 2 })] });

    await user.press(getButton(/^Morning check-in/));
    await user.press(screen.getByRole('radio', { name: 'Good' }));
    await user.press(getButton('Save'));

    const entries = listPhoneRecords(phone, 'moodEntry');
    expect(entries).toMatchObject([{ slot: 'morning', content: { score: 4 } }]);
  });
});
