import { fireEvent, screen } from '@testing-library/react-native';

import { buildHabit, buildHabitCheck } from '@/test/builders';
import { buildChecksEndingOn, getHabits } from '@/test/habit-helpers';
import { confirmPicker, renderApp, restartApp, runAndSettle, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

const habit = buildHabit({ name: 'Short walk' });

const getCheckbox = (name) => screen.getByRole('checkbox', { name });
const getNameField = () => screen.getByLabelText('Name');

async function chooseMenuItem(user, name) {
  await user.press(getButton('More for Short walk'));
  await user.press(getButton(name));
  await waitForDuration();
  await runAndSettle();
}

describe('Today', () => {
  it('checks a habit with one tap', async () => {
    const { user } = await renderApp({ records: [habit] });

    await user.press(getCheckbox('Short walk'));

    expect(getCheckbox('Short walk')).toBeChecked();
    expect(getButton('3 points')).toBeOnTheScreen();
  });

  it('restores the time of a check on Undo', async () => {
    const medicine = buildHabit({ name: 'Medicine', icon: 'medkit' });
    const { user } = await renderApp({ records: [medicine, buildHabitCheck(medicine)] });
    await user.press(getCheckbox('Medicine'));

    await user.press(getButton('Undo'));

    expect(screen.getByText(/^Medicine · 0?8:12$/)).toBeOnTheScreen();
  });

  it('leaves out a habit that is not due', async () => {
    await renderApp({ records: [buildHabit({ weekdays: [0] })] });

    expect(screen.queryByText('Short walk')).not.toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('D1: extends the streak with a tap at 01:30', async () => {
    const records = [habit, ...buildChecksEndingOn(habit, '2027-01-10', 6)];
    const { user } = await renderApp({ route: '/habits', now: '2027-01-12T01:30', records });

    await user.press(getCheckbox(/^Short walk/));

    expect(getCheckbox(/^Short walk, 7-day streak/)).toBeChecked();
  });

  it('checks yesterday from the week strip', async () => {
    const records = [habit, ...buildChecksEndingOn(habit, '2027-01-12', 5)];
    const { user } = await renderApp({ route: '/habits', records });

    await user.press(getCheckbox('Wednesday, Short walk'));

    expect(screen.getByText('6-day streak · best 6')).toBeOnTheScreen();
  });

  it('makes today a rest day', async () => {
    const { user } = await renderApp({ route: '/habits', records: [habit] });

    await chooseMenuItem(user, /^Make today a rest day/);

    expect(getButton(/^Short walk, Rest day/)).toBeOnTheScreen();
  });

  it('moves a paused habit under Paused', async () => {
    const { user } = await renderApp({ route: '/habits', records: [habit] });

    await chooseMenuItem(user, /^Pause/);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  it('deletes a habit only after confirmation', async () => {
    const { user, phone } = await renderApp({ route: '/habits', records: [habit] });

    await chooseMenuItem(user, 'Delete');
    expect(getHabits(phone)).toHaveLength(1);

    await user.press(getButton('Delete habit'));
    await waitForDuration();
    expect(getHabits(phone)).toEqual([]);
  });
});

describe('the form', () => {
  it('adds a habit with its icon, weekdays and reminder', async () => {
    const { user, phone } = await renderApp({ route: '/habit/edit' });

    await user.paste(getNameField(), 'Read a page');
    await user.press(screen.getByRole('radio', { name: 'Book' }));
    await user.press(getCheckbox('Sunday'));
    await user.press(getButton(/^Reminder/));
    await confirmPicker(phone, '2027-01-14T20:15');
    await user.press(getButton('Add habit'));

    expect(getHabits(phone)).toMatchObject([
      {
        name: 'Read a page',
        icon: 'book',
        weekdays: [1, 2, 3, 4, 5, 6],
        reminderTime: '20:15',
        showsNameInReminder: false,
      },
    ]);
  });

  it('shows an edit in the list', async () => {
    const { user } = await renderApp({ route: '/habits', records: [habit] });
    await chooseMenuItem(user, 'Edit');

    await user.paste(getNameField(), 'Long walk');
    await user.press(getButton('Save'));

    expect(getCheckbox(/^Long walk/)).toBeOnTheScreen();
  });

  it('creates one habit on a double tap', async () => {
    const { user, phone } = await renderApp({ route: '/habit/edit' });
    await user.paste(getNameField(), 'Stretch');
    const button = getButton('Add habit');

    fireEvent.press(button);
    fireEvent.press(button);
    await runAndSettle();

    expect(getHabits(phone)).toHaveLength(1);
  });

  it.each([
    ['an empty', '', 'Give your habit a name.'],
    ['an over-long', 'a'.repeat(41), 'Use up to 40 characters. This one has 41.'],
  ])('refuses %s name and keeps the input', async (_, name, message) => {
    const { user, phone } = await renderApp({ route: '/habit/edit' });

    await user.paste(getNameField(), name);
    await user.press(getButton('Add habit'));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getNameField()).toHaveDisplayValue(name);
    expect(getHabits(phone)).toEqual([]);
  });

  it('refuses a habit with no weekday', async () => {
    const weeklyHabit = buildHabit({ weekdays: [1] });
    const { user, phone } = await renderApp({
      route: `/habit/edit?id=${weeklyHabit.id}`,
      records: [weeklyHabit],
    });

    await user.press(getCheckbox('Monday'));
    await user.press(getButton('Save'));

    expect(screen.getByText('Pick at least one day.')).toBeOnTheScreen();
    expect(getHabits(phone)).toMatchObject([{ weekdays: [1] }]);
  });

  it('keeps typed input after closing the form and restarting', async () => {
    const { user, phone } = await renderApp({ route: '/habit/edit' });
    await user.paste(getNameField(), 'Stretch');
    await user.press(getButton('Close'));

    await restartApp(phone, { route: '/habit/edit' });

    expect(getNameField()).toHaveDisplayValue('Stretch');
  });

  it('opens empty after a save', async () => {
    const { user, phone } = await renderApp({ route: '/habit/edit' });
    await user.paste(getNameField(), 'Stretch');
    await user.press(getButton('Add habit'));

    await restartApp(phone, { route: '/habit/edit' });

    expect(getNameField()).toHaveDisplayValue('');
  });
});

describe('the Medicine starter', () => {
  it('adds one habit per dose time', async () => {
    const { user, phone } = await renderApp({ route: '/habits' });
    await user.press(getButton('Add Medicine'));

    await user.press(getButton(/^Evening/));
    await confirmPicker(phone, '2027-01-14T19:00');
    await user.press(getButton('Add 2 habits'));

    expect(getHabits(phone)).toMatchObject([
      { name: 'Morning medicine', reminderTime: '08:00' },
      { name: 'Evening medicine', reminderTime: '19:00' },
    ]);
  });

  it('says so when its reminders cannot fire', async () => {
    const { user, phone } = await renderApp({ route: '/habits' });
    phone.services.notifier.promptResult = 'denied';

    await user.press(getButton('Add Medicine'));
    await user.press(getButton('Add habit'));

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('the month view', () => {
  const records = [habit, ...buildChecksEndingOn(habit, '2027-01-05', 34)];

  it('keeps the total after the streak has ended', async () => {
    await renderApp({ route: `/habit/${habit.id}`, records });

    expect(screen.getByText('34')).toBeOnTheScreen();
  });

  it('shows the checks of an earlier month', async () => {
    const { user } = await renderApp({ route: `/habit/${habit.id}`, records });

    await user.press(getButton('Previous month'));

    expect(screen.getAllByRole('img', { name: /December, done$/ })).toHaveLength(29);
  });

  it('explains a habit that no longer exists', async () => {
    await renderApp({ route: '/habit/unknown' });

    expect(screen.getByText('This habit is gone')).toBeOnTheScreen();
  });
});
