import { screen } from '@testing-library/react-native';

import { buildPreferenceDrafts } from '@/lib/preferences';
import { buildFocusSession, buildTask } from '@/test/builders';
import { listPhoneRecords } from '@/test/phone-queries';
import { renderApp, resumeAppAt, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

it('starts focus on a task with one tap from Today', async () => {
  const { user } = await renderApp({ records: [buildTask()] });

  await user.press(getButton('Start focus on Reply to school'));

  expect(screen.getByText(/^Focus · ends at 0?9:25/)).toBeOnTheScreen();
  expect(getButton('Reply to school')).toBeOnTheScreen();
});

it('counts down, and holds the time while paused', async () => {
  const { user } = await renderApp({ route: '/focus' });
  await user.press(getButton('Start'));
  await waitForDuration(3000);

  await user.press(getButton('Pause'));
  await waitForDuration(5000);

  expect(screen.getByRole('timer')).toHaveTextContent('24:57');
});

it('counts only finished phases as cycles, and all minutes', async () => {
  const stoppedSession = buildFocusSession({ phase: 'abandoned', cyclesCompleted: 0, focusedSeconds: 600 });
  await renderApp({
    route: '/focus',
    records: [buildFocusSession(), stoppedSession, buildFocusSession({ date: '2027-01-13' })],
  });

  expect(screen.getByText('Cycle 2 · 35 min today')).toBeOnTheScreen();
});

it('shows the minutes of a stopped phase', async () => {
  const { user, phone } = await renderApp({ route: '/focus' });
  await user.press(getButton('Start'));
  await resumeAppAt(phone, '2027-01-14T09:12:30');

  await user.press(getButton('Stop'));

  expect(screen.getByText('12 minutes of focus')).toBeOnTheScreen();
});

it('completes the picked task from the result', async () => {
  const { user, phone } = await renderApp({ route: '/focus', records: [buildTask()] });
  await user.press(getButton('Choose a task'));
  await user.press(getButton('Reply to school'));
  await waitForDuration();
  await user.press(getButton('Start'));
  await resumeAppAt(phone, '2027-01-14T10:00');

  await user.press(getButton('Task is done'));

  expect(listPhoneRecords(phone, 'task')).toMatchObject([{ status: 'done' }]);
});

it('adds a task without leaving the running timer', async () => {
  const { user, phone } = await renderApp({ route: '/focus' });
  await user.press(getButton('Start'));

  await user.paste(screen.getByLabelText('Park a thought for later'), 'Buy stamps');
  await user.press(getButton('Add'));

  expect(listPhoneRecords(phone, 'task')).toMatchObject([{ title: 'Buy stamps' }]);
  expect(getButton('Pause')).toBeOnTheScreen();
});

it('runs, and says that it cannot notify, when permission is denied', async () => {
  const { user, phone } = await renderApp({ route: '/focus' });
  phone.services.notifier.promptResult = 'denied';

  await user.press(getButton('Start'));

  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  expect(getButton('Pause')).toBeOnTheScreen();
});

it('stops the Premium focus length at 90 minutes', async () => {
  const records = buildPreferenceDrafts({ focusMinutes: 89 });
  const { user } = await renderApp({ route: '/focus', plan: 'premium', records });
  await user.press(getButton('Change timer lengths'));

  await user.press(getButton('Longer focus'));

  expect(screen.getByText('90 min')).toBeOnTheScreen();
  expect(getButton('Longer focus')).toBeDisabled();
});

describe('the two-minute trial', () => {
  async function renderEndedTrial() {
    const app = await renderApp({ route: '/task/task', records: [buildTask({ id: 'task' })] });
    await app.user.press(getButton('Just two minutes'));
    await resumeAppAt(app.phone, '2027-01-14T09:02:01');
    return app;
  }

  it('asks "Keep going?" when it ends', async () => {
    await renderEndedTrial();

    expect(screen.getByRole('heading', { name: 'Keep going?' })).toBeOnTheScreen();
  });

  it.each([
    ['Keep going', /^Focus · ends at/],
    ['That’s enough', 'Ready when you are'],
  ])('follows the answer "%s"', async (answer, expectedCaption) => {
    const { user } = await renderEndedTrial();

    await user.press(getButton(answer));

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });
});
