import { screen } from '@testing-library/react-native';

import { buildHabit } from '@/test/builders';
import { buildChecksEndingOn } from '@/test/habit-helpers';
import { listPhoneRecords } from '@/test/phone-queries';
import { renderApp, waitForDuration } from '@/test/render-app';

const habit = buildHabit({ name: 'Short walk' });

describe('acceptance check 4: streak count', () => {
  const records = [habit, ...buildChecksEndingOn(habit, '2027-01-13', 6)];

  it('shows a streak of 7 after the seventh check', async () => {
    const { user } = await renderApp({ route: '/habits', now: '2027-01-14T09:00', records });

    await user.press(screen.getByRole('checkbox', { name: /^Short walk/ }));

    expect(screen.getByRole('checkbox', { name: /^Short walk, 7-day streak · best 7/ })).toBeChecked();
  });

  it('unlocks the 7-day badge', async () => {
    const { user, phone } = await renderApp({ route: '/habits', now: '2027-01-14T09:00', records });

    await user.press(screen.getByRole('checkbox', { name: /^Short walk/ }));
    await waitForDuration();

    expect(listPhoneRecords(phone, 'badge')).toMatchObject([{ id: 'streak_7' }]);
  });
});

describe('acceptance check 5: missed day', () => {
  it('shows a streak of 0 with "Fresh start today"', async () => {
    const records = [habit, ...buildChecksEndingOn(habit, '2027-01-12', 5)];

    await renderApp({ route: '/habits', now: '2027-01-14T09:00', records });

    expect(screen.getByText('Fresh start today')).toBeOnTheScreen();
    expect(screen.getByText('0-day streak · best 5')).toBeOnTheScreen();
  });
});
