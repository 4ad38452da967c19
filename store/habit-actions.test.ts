import { getAppDate } from '@/lib/app-date';
import { getStarterInput } from '@/lib/habits/starters';
import { buildHabit, buildHabitCheck, TODAY } from '@/test/builders';
import { buildChecksEndingOn, getHabits, getStreak } from '@/test/habit-helpers';
import { getPoints, listPhoneRecords } from '@/test/phone-queries';
import { addPhoneWithKey, syncPhones } from '@/test/sync-helpers';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { addStarterHabits, deleteHabit, pauseHabit, resumeHabit, saveHabit } from './habit-actions';
import { checkHabit, setRestDay, uncheckHabit } from './habit-check-actions';
import { saveMoodEntry } from './mood-actions';

const habit = buildHabit();

function checkToday(phone) {
  return checkHabit(phone.member, getHabits(phone)[0], getAppDate(new Date()));
}

function getChecks(phone) {
  return listPhoneRecords(phone, 'habitCheck');
}

describe('checking', () => {
  it('D1: counts a check at 01:30 for the day before', async () => {
    const records = [habit, ...buildChecksEndingOn(habit, '2027-01-10', 6)];
    const phone = await createMemberPhone({ now: '2027-01-12T01:30', records });

    await checkToday(phone);

    expect(getChecks(phone).at(-1).date).toBe('2027-01-11');
    expect(getStreak(phone).currentStreak).toBe(7);
  });

  it('H3: restores a streak when yesterday is checked afterwards', async () => {
    const phone = await createMemberPhone({
      records: [habit, ...buildChecksEndingOn(habit, '2027-01-12', 5)],
    });
    expect(getStreak(phone).currentStreak).toBe(0);

    await checkHabit(phone.member, habit, '2027-01-13');
    expect(getStreak(phone).currentStreak).toBe(6);

    await checkToday(phone);
    expect(getStreak(phone).currentStreak).toBe(7);
  });

  it('records no time for a check made three days afterwards', async () => {
    const phone = await createMemberPhone({ records: [habit] });

    await checkHabit(phone.member, habit, '2027-01-11');

    expect(getChecks(phone)).toMatchObject([{ done: true, checkedAt: null }]);
  });

  it.each([
    ['four days ago', habit, '2027-01-10'],
    ['tomorrow', habit, '2027-01-15'],
    ['an inactive day', buildHabit({ weekdays: [0] }), TODAY],
  ])('refuses a check for %s', async (_, testedHabit, date) => {
    const phone = await createMemberPhone({ records: [testedHabit] });

    await checkHabit(phone.member, testedHabit, date);

    expect(getChecks(phone)).toEqual([]);
  });

  it('reverses the points of a check that is undone', async () => {
    const phone = await createMemberPhone({ records: [habit, buildHabitCheck(habit)] });

    await uncheckHabit(phone.member, habit, TODAY);

    expect(getPoints(phone)).toBe(0);
  });
});

describe('H1: after a check in Tokyo on 10 February, in Los Angeles on 9 February', () => {
  async function checkAndChangeTimeZone() {
    setTimeZone('Asia/Tokyo');
    const records = [habit, ...buildChecksEndingOn(habit, '2027-02-09', 3)];
    const phone = await createMemberPhone({ now: '2027-02-10T09:00', records });
    await checkToday(phone);
    setTimeZone('America/Los_Angeles');
    return phone;
  }

  it('keeps the check in the streak', async () => {
    const phone = await checkAndChangeTimeZone();

    expect(getAppDate(new Date())).toBe('2027-02-09');
    expect(getStreak(phone).currentStreak).toBe(4);
  });

  it('awards nothing when 10 February comes again', async () => {
    const phone = await checkAndChangeTimeZone();
    jest.setSystemTime(new Date('2027-02-10T09:00'));

    await checkToday(phone);

    expect(getPoints(phone)).toBe(12);
  });
});

describe('inactive days', () => {
  it('H2: judges past days by the schedule in force then', async () => {
    const partTimeHabit = buildHabit({ startDate: '2027-01-04', weekdays: [1, 3, 5] });
    const checks = ['04', '06', '08', '11', '13', '15'].map((day) =>
      buildHabitCheck(partTimeHabit, `2027-01-${day}`),
    );
    const phone = await createMemberPhone({ now: '2027-01-18T09:00', records: [partTimeHabit, ...checks] });

    await saveHabit(phone.member, partTimeHabit.id, { weekdays: [0, 1, 2, 3, 4, 5, 6] });
    await checkToday(phone);

    expect(getStreak(phone).currentStreak).toBe(7);
  });

  it('H4: skips two rest days, which earn no points', async () => {
    const records = [habit, ...buildChecksEndingOn(habit, '2027-01-13', 4)];
    const phone = await createMemberPhone({ now: '2027-01-14T09:00', records });

    await setRestDay(phone.member, habit, true);
    jest.setSystemTime(new Date('2027-01-15T09:00'));
    await setRestDay(phone.member, habit, true);
    jest.setSystemTime(new Date('2027-01-16T09:00'));
    await checkToday(phone);

    expect(getStreak(phone).currentStreak).toBe(5);
    expect(getPoints(phone)).toBe(15);
  });

  it('continues the streak after a pause of two months', async () => {
    const phone = await createMemberPhone({ records: [habit, ...buildChecksEndingOn(habit, TODAY, 4)] });

    await pauseHabit(phone.member, habit);
    jest.setSystemTime(new Date('2027-03-14T09:00'));
    await resumeHabit(phone.member, habit);
    await checkToday(phone);

    expect(getStreak(phone).currentStreak).toBe(5);
  });

  it('does not replace a check with a rest day', async () => {
    const phone = await createMemberPhone({ records: [habit, buildHabitCheck(habit)] });

    await setRestDay(phone.member, habit, true);

    expect(getChecks(phone)).toMatchObject([{ done: true, isRestDay: false }]);
  });
});

it('keeps the points of a deleted habit', async () => {
  const phone = await createMemberPhone({ records: [habit, ...buildChecksEndingOn(habit, TODAY, 2)] });

  await deleteHabit(phone.member, habit);

  expect(getPoints(phone)).toBe(6);
});

it('adds a starter once on a double tap', async () => {
  const phone = await createMemberPhone();
  const addStarter = () => addStarterHabits(phone.member, [getStarterInput('water')]);

  await Promise.all([addStarter(), addStarter()]);

  expect(getHabits(phone)).toMatchObject([{ name: 'Drink water' }]);
});

it('ignores the second tap of a double tap on another starter', async () => {
  const phone = await createMemberPhone();
  await addStarterHabits(phone.member, [getStarterInput('water')]);

  await advanceTime(200);
  await addStarterHabits(phone.member, [getStarterInput('walk')]);

  expect(getHabits(phone)).toMatchObject([{ name: 'Drink water' }]);
});

it('adds another starter a second later', async () => {
  const phone = await createMemberPhone();
  await addStarterHabits(phone.member, [getStarterInput('water')]);

  await advanceTime(1000);
  await addStarterHabits(phone.member, [getStarterInput('walk')]);

  expect(getHabits(phone)).toMatchObject([{ name: 'Drink water' }, { name: 'Short walk' }]);
});

it('S2: merges the same check and mood slot from two offline phones into 8 points', async () => {
  const firstPhone = await createMemberPhone({ records: [habit] });
  const secondPhone = await addPhoneWithKey(firstPhone);
  const phones = [firstPhone, secondPhone];

  for (const phone of phones) phone.setOnline(false);
  for (const [phone, score] of [
    [firstPhone, 2],
    [secondPhone, 4],
  ]) {
    await checkToday(phone);
    await saveMoodEntry(phone.member, { date: TODAY, slot: 'morning' }, { score });
    await advanceTime();
  }
  for (const phone of phones) phone.setOnline(true);
  await syncPhones(secondPhone, firstPhone, secondPhone);

  for (const phone of phones) {
    expect(getChecks(phone)).toMatchObject([{ date: TODAY, done: true }]);
    expect(listPhoneRecords(phone, 'moodEntry')).toMatchObject([{ content: { score: 4 } }]);
    expect(getPoints(phone)).toBe(8);
  }
});
