import { listDatesEndingOn } from '@/lib/app-date';
import { buildPreferenceDrafts } from '@/lib/preferences';
import { buildHabit, TODAY } from '@/test/builders';
import { listNotifications } from '@/test/phone-queries';
import { createPhoneWithPermission, listFireTimes } from '@/test/reminder-helpers';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { deleteHabit, pauseHabit, saveHabit } from './habit-actions';
import { checkHabit, setRestDay } from './habit-check-actions';
import { saveMoodEntry } from './mood-actions';

const MORNING_REMINDER = buildPreferenceDrafts({ morningReminder: '08:00' });
const EVENING_REMINDER = buildPreferenceDrafts({ eveningReminder: '21:00' });
const medicine = buildHabit({ name: 'Medicine', reminderTime: '12:00', showsNameInReminder: true });

function listDailyTimes(lastDate, time) {
  return listDatesEndingOn(lastDate, 14).map((date) => `${date} ${time}`);
}

describe('mood reminders', () => {
  it('N1: schedules 14 days ahead, so day 9 has its reminder without the app being opened', async () => {
    const phone = await createPhoneWithPermission(MORNING_REMINDER);

    phone.killApp();

    expect(await listFireTimes(phone)).toEqual(listDailyTimes('2027-01-27', '08:00'));
  });

  it('N2: keeps one reminder a day after five launches and a change of time', async () => {
    const phone = await createPhoneWithPermission(MORNING_REMINDER);
    for (let launchCount = 0; launchCount < 5; launchCount += 1) {
      await phone.launchApp();
      await advanceTime();
    }

    await phone.member.saveRecords(() => buildPreferenceDrafts({ morningReminder: '09:30' }));

    expect(await listFireTimes(phone)).toEqual(listDailyTimes('2027-01-27', '09:30'));
  });

  it('N3: skips only the slot that is already logged', async () => {
    const phone = await createPhoneWithPermission([...MORNING_REMINDER, ...EVENING_REMINDER]);

    await saveMoodEntry(phone.member, { date: TODAY, slot: 'morning' }, { score: 3 });

    expect((await listFireTimes(phone)).slice(0, 2)).toEqual(['2027-01-14 21:00', '2027-01-15 08:00']);
  });

  it('N4: moves a reminder set in New York to 21:00 in Los Angeles', async () => {
    setTimeZone('America/New_York');
    const phone = await createPhoneWithPermission(EVENING_REMINDER, `${TODAY}T12:00`);

    setTimeZone('America/Los_Angeles');
    phone.resumeApp();
    await advanceTime();

    expect(await listFireTimes(phone)).toEqual(listDailyTimes('2027-01-27', '21:00'));
  });

  it('keeps the local time across a daylight saving change', async () => {
    const phone = await createPhoneWithPermission(MORNING_REMINDER, '2027-03-22T05:00');

    expect(await listFireTimes(phone)).toEqual(listDailyTimes('2027-04-04', '08:00'));
  });

  it('treats 00:30 as the end of the same app date', async () => {
    const phone = await createPhoneWithPermission(buildPreferenceDrafts({ eveningReminder: '00:30' }));

    expect((await listNotifications(phone))[0]).toMatchObject({
      fireAt: Date.parse('2027-01-15T00:30'),
      moodEntry: { date: TODAY, slot: 'evening' },
    });
  });
});

describe('habit reminders', () => {
  it('fires only on the active weekdays', async () => {
    const phone = await createPhoneWithPermission([buildHabit({ weekdays: [1], reminderTime: '18:00' })]);

    expect(await listFireTimes(phone)).toEqual(['2027-01-18 18:00', '2027-01-25 18:00']);
  });

  it.each([
    ['is done', ({ member }) => checkHabit(member, medicine, TODAY)],
    ['is a rest day', ({ member }) => setRestDay(member, medicine, true)],
  ])('skips a day that %s', async (_, changeDay) => {
    const phone = await createPhoneWithPermission([medicine]);

    await changeDay(phone);

    expect((await listFireTimes(phone))[0]).toBe('2027-01-15 12:00');
  });

  it.each([
    ['paused', pauseHabit],
    ['deleted', deleteHabit],
  ])('cancels every reminder of a %s habit', async (_, changeHabit) => {
    const phone = await createPhoneWithPermission([medicine]);

    await changeHabit(phone.member, medicine);

    expect(await listFireTimes(phone)).toEqual([]);
  });

  it('removes the name and Done when the user hides the name', async () => {
    const phone = await createPhoneWithPermission([medicine]);
    expect((await listNotifications(phone))[0]).toMatchObject({
      title: 'Medicine',
      category: 'doneOrSnooze',
    });

    await saveHabit(phone.member, medicine.id, { showsNameInReminder: false });
    await advanceTime();

    expect(JSON.stringify(await listNotifications(phone))).not.toMatch(/Medicine|doneOrSnooze/);
  });

  it('fills what the mood reminders leave of 60, soonest first', async () => {
    const habits = Array.from({ length: 4 }, () => buildHabit({ reminderTime: '12:00' }));
    const phone = await createPhoneWithPermission([...MORNING_REMINDER, ...EVENING_REMINDER, ...habits]);

    const scheduled = await listNotifications(phone);

    expect(scheduled.filter(({ moodEntry }) => moodEntry)).toHaveLength(28);
    expect(scheduled.flatMap(({ habitCheck }) => habitCheck?.date ?? [])).toEqual(
      listDatesEndingOn('2027-01-21', 8).flatMap((date) => habits.map(() => date)),
    );
  });
});

describe('reconciliation', () => {
  it('does not cancel a timer notification', async () => {
    const phone = await createPhoneWithPermission([]);
    const timer = {
      id: 'timer:other',
      channel: 'timer',
      title: 'Break',
      body: '',
      route: '/focus',
      fireAt: Date.now() + 60_000,
    };
    await phone.services.notifier.scheduleNotification(timer);

    await phone.member.reminders.reconcileReminders();

    expect(await listNotifications(phone)).toEqual([timer]);
  });

  it('keeps a reminder that the phone is late to deliver', async () => {
    const phone = await createPhoneWithPermission([medicine]);

    jest.setSystemTime(new Date(`${TODAY}T12:02`));
    phone.resumeApp();
    await advanceTime();

    expect((await listFireTimes(phone))[0]).toBe('2027-01-14 12:00');
  });

  it('does not schedule a time that has passed', async () => {
    const phone = await createPhoneWithPermission([medicine]);

    await saveHabit(phone.member, medicine.id, { reminderTime: '07:00' });

    expect((await listFireTimes(phone))[0]).toBe('2027-01-15 07:00');
  });

  it('defers a burst of changes into one run', async () => {
    const phone = await createPhoneWithPermission([medicine]);
    const scheduleSpy = jest.spyOn(phone.services.notifier, 'scheduleNotification');

    for (const reminderTime of ['13:00', '14:00', '15:00'])
      await saveHabit(phone.member, medicine.id, { reminderTime });
    expect(scheduleSpy).not.toHaveBeenCalled();

    await advanceTime();
    expect(scheduleSpy).toHaveBeenCalledTimes(14);
  });

  it('runs without the delay when the app goes to the background', async () => {
    const phone = await createPhoneWithPermission([medicine]);

    await pauseHabit(phone.member, medicine);
    phone.setLifecycleState('background');
    await advanceTime(0);

    expect(await listNotifications(phone)).toEqual([]);
  });

  it('reschedules nothing on an ordinary resume', async () => {
    const phone = await createPhoneWithPermission([medicine]);
    const scheduleSpy = jest.spyOn(phone.services.notifier, 'scheduleNotification');

    phone.resumeApp();
    await advanceTime();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('reschedules everything on return from the exact-alarm setting', async () => {
    const phone = await createPhoneWithPermission([medicine]);
    const scheduleSpy = jest.spyOn(phone.services.notifier, 'scheduleNotification');

    await phone.member.reminders.openExactAlarmSettings();
    phone.resumeApp();
    await advanceTime();

    expect(scheduleSpy).toHaveBeenCalledTimes(14);
  });

  it('starts once permission is granted in the phone’s settings', async () => {
    const phone = await createMemberPhone({ records: [medicine] });
    expect(await listFireTimes(phone)).toEqual([]);

    phone.services.notifier.permission = 'granted';
    phone.resumeApp();
    await advanceTime();

    expect(await listFireTimes(phone)).toHaveLength(14);
  });

  it('schedules nothing after a sign-out that interrupts a run', async () => {
    const phone = await createPhoneWithPermission([medicine]);
    jest
      .spyOn(phone.services.notifier, 'getPermission')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100, 'granted')));
    void phone.member.reminders.reconcileReminders();

    await phone.stores.session.signOut();

    expect(await listFireTimes(phone)).toEqual([]);
  });
});
