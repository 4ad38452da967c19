import { screen } from '@testing-library/react-native';

import { buildDayPlan, buildMoodEntry, NOW } from '@/test/builders';
import { renderPhone } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';
import { createMemberPhone } from '@/test/test-phone';

it('shows Today and the mood history with values that only a newer release knows', async () => {
  const entry = buildMoodEntry({
    note: 'Coffee on the balcony',
    tags: ['weather'],
    tagLevels: { weather: 'stormy' },
  });
  const phone = await createMemberPhone({ records: [entry] });
  const updatedAt = new Date(NOW).toISOString();
  phone.server.storeRecords([
    buildDayPlan({ mode: 'travel', updatedAt }),
    { type: 'badge', id: 'newer_badge', deleted: false, unlockedAt: updatedAt, updatedAt },
    { type: 'preference', id: 'theme', deleted: false, value: 'newer-theme', updatedAt },
  ]);
  const { user } = await renderPhone(phone);

  await user.press(getButton('History'));

  expect(screen.getByText(/Coffee on the balcony/)).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).not.toBeOnTheScreen();
});
