import { screen } from '@testing-library/react-native';

import { FakeCalendarSource } from '@/dev/fakes/fake-calendar-source';
import { buildPreferenceDrafts } from '@/lib/preferences';
import { renderApp, resumeAppAt, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

async function renderWithCalendar({ scenario = 'events', calendarLinked = true, route = '/' } = {}) {
  const calendarSource = new FakeCalendarSource();
  calendarSource.setScenario(scenario);
  const app = await renderApp({
    route,
    services: { calendarSource },
    records: buildPreferenceDrafts({ calendarLinked }),
  });
  await waitForDuration();
  return app;
}

it('offers no connection while the feature flag is off', async () => {
  const { user } = await renderApp({ route: '/settings' });

  await user.press(getButton('Calendar, Coming soon'));

  expect(screen.getByText(/^Calendar arrives in a later update/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect calendar' })).toBeNull();
});

it.each([
  ['events', 'Calendar, Connected'],
  ['denied', 'Calendar, Not connected'],
])('with the %s scenario, connecting leaves Settings at "%s"', async (scenario, expectedName) => {
  const { user } = await renderWithCalendar({ scenario, calendarLinked: false, route: '/settings' });
  await user.press(getButton('Connect calendar'));

  await user.press(getButton('Connect calendar'));
  await user.press(getButton('Back'));

  expect(getButton(expectedName)).toBeOnTheScreen();
});

it('shows the next event on Today with the time until it starts', async () => {
  await renderWithCalendar();

  expect(screen.getByText('Team catch-up')).toBeOnTheScreen();
  expect(screen.getByText('In 90 min')).toBeOnTheScreen();
});

it('says when today has no events', async () => {
  await renderWithCalendar({ scenario: 'empty' });

  expect(screen.getByText('Nothing on your calendar today.')).toBeOnTheScreen();
});

it('does not call a day empty when its events could not be read', async () => {
  const { phone } = await renderWithCalendar();
  await runAndSettle(() => phone.setOnline(false));

  await resumeAppAt(phone, '2027-01-15T09:00');

  expect(screen.getByText('We’ll show today’s events once we can reach your calendar.')).toBeOnTheScreen();
});

it('hides the strip when access is denied', async () => {
  await renderWithCalendar({ scenario: 'denied' });

  expect(screen.queryByRole('heading', { name: 'Your day' })).toBeNull();
});

it('reconnects from Today after access has expired', async () => {
  const { user } = await renderWithCalendar({ scenario: 'expired' });
  await user.press(getButton('Reconnect calendar'));

  await user.press(getButton('Reconnect calendar'));
  await user.press(getButton('Back'));

  expect(screen.getByText('Team catch-up')).toBeOnTheScreen();
});
