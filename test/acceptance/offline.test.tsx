import { screen } from '@testing-library/react-native';

import { buildHabit, TODAY } from '@/test/builders';
import { renderApp, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

async function renderOffline(options = {}) {
  const app = await renderApp(options);
  await runAndSettle(() => app.phone.setOnline(false));
  return app;
}

function getHabitCheckbox() {
  return screen.getByRole('checkbox', { name: 'Short walk' });
}

describe('acceptance check 10: offline', () => {
  it('checks a habit without a connection', async () => {
    const { user } = await renderOffline({ route: '/habits', records: [buildHabit()] });

    await user.press(getHabitCheckbox());

    expect(getHabitCheckbox()).toBeChecked();
  });

  it('opens Learn and an article without a connection', async () => {
    const { user } = await renderOffline();

    await user.press(getButton('All articles'));
    await user.press(getButton(/^Getting assessed/));

    expect(screen.getByRole('heading', { name: 'One thing to try' })).toBeOnTheScreen();
    expect(screen.getByText(/^Pebblestep is not a medical device/)).toBeOnTheScreen();
  });

  it('puts the check on the server after reconnecting', async () => {
    const habit = buildHabit();
    const { user, phone, server } = await renderOffline({ route: '/habits', records: [habit] });
    await user.press(getHabitCheckbox());
    await waitForDuration();
    expect(server.listRecords('habitCheck')).toEqual([]);

    await runAndSettle(() => phone.setOnline(true), 1000);

    expect(server.listRecords('habitCheck')).toMatchObject([{ habitId: habit.id, date: TODAY, done: true }]);
  });
});
