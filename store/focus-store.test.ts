import { MINUTE_MS } from '@/lib/durations';
import { getRemainingMs } from '@/lib/focus/timer';
import { buildPreferenceDrafts } from '@/lib/preferences';
import { buildTask, TODAY } from '@/test/builders';
import { getPoints, listNotifications, listPhoneRecords } from '@/test/phone-queries';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { FOCUS_TIMER } from './focus-store';

const getTimer = (phone) => phone.member.localSettings.getValue(FOCUS_TIMER);
const listSessions = (phone) => listPhoneRecords(phone, 'focusSession');
const getTimeMs = (time) => new Date(`${TODAY}T${time}`).getTime();

async function startFocusAtTen(options = {}) {
  const phone = await createMemberPhone({ now: `${TODAY}T10:00`, ...options });
  await phone.member.focus.startFocus(null);
  return phone;
}

async function relaunchAt(phone, timeMs) {
  phone.killApp();
  jest.setSystemTime(timeMs);
  await phone.launchApp();
}

describe('a cycle', () => {
  it('starts the break by itself', async () => {
    const phone = await startFocusAtTen();

    await advanceTime(25 * MINUTE_MS);

    expect(getTimer(phone)).toMatchObject({
      status: 'running',
      phase: 'break',
      endsAtMs: getTimeMs('10:30'),
    });
  });

  it('waits for a tap after the break', async () => {
    const phone = await startFocusAtTen();

    await advanceTime(40 * MINUTE_MS);

    expect(getTimer(phone).status).toBe('ended');
  });

  it('syncs the finished phase with its task and hour', async () => {
    const phone = await createMemberPhone({ now: `${TODAY}T10:00`, records: [buildTask({ id: 'task' })] });
    await phone.member.focus.startFocus('task');

    await advanceTime(26 * MINUTE_MS);

    expect(phone.server.listRecords('focusSession')).toMatchObject([
      {
        taskId: 'task',
        date: TODAY,
        startHour: 10,
        phase: 'finished',
        cyclesCompleted: 1,
        focusedSeconds: 1500,
      },
    ]);
  });

  it.each(['stopTimer', 'skipPhase'])('keeps the minutes and awards nothing after %s', async (actionName) => {
    const phone = await startFocusAtTen();
    await advanceTime(12 * MINUTE_MS);

    await phone.member.focus[actionName]();
    await advanceTime(30 * MINUTE_MS);

    expect(listSessions(phone)).toMatchObject([{ phase: 'abandoned', focusedSeconds: 720 }]);
    expect(getPoints(phone)).toBe(0);
  });

  it('keeps the award when the break is stopped', async () => {
    const phone = await startFocusAtTen();
    await advanceTime(26 * MINUTE_MS);

    await phone.member.focus.stopTimer();

    expect(getPoints(phone)).toBe(10);
  });

  it('leaves paused time out of the focused seconds', async () => {
    const phone = await startFocusAtTen();
    await advanceTime(5 * MINUTE_MS);
    await phone.member.focus.pauseTimer();
    await advanceTime(30 * MINUTE_MS);

    await phone.member.focus.stopTimer();

    expect(listSessions(phone)).toMatchObject([{ focusedSeconds: 300 }]);
  });

  it('creates one record after a double tap on Start', async () => {
    const phone = await createMemberPhone();

    await Promise.all([phone.member.focus.startFocus(null), phone.member.focus.startFocus(null)]);
    await advanceTime(30 * MINUTE_MS);

    expect(listSessions(phone)).toHaveLength(1);
  });

  it.each(['startFocus', 'startTrial'])(
    'keeps a running focus phase after %s on another task',
    async (actionName) => {
      const phone = await startFocusAtTen();
      await advanceTime(20 * MINUTE_MS);

      await phone.member.focus[actionName]('other-task');

      expect(getTimer(phone)).toMatchObject({ phase: 'focus', endsAtMs: getTimeMs('10:25') });
    },
  );

  it('awards a phase whose end passed just before Stop', async () => {
    const phone = await startFocusAtTen();
    jest.setSystemTime(getTimeMs('10:25'));

    await phone.member.focus.stopTimer();

    expect(getPoints(phone)).toBe(10);
  });

  it('records no negative time after the clock is set back', async () => {
    const phone = await startFocusAtTen();
    jest.setSystemTime(getTimeMs('09:00'));

    await phone.member.focus.stopTimer();

    expect(listSessions(phone)).toMatchObject([{ focusedSeconds: 0 }]);
  });

  it('writes no session for the two-minute countdown', async () => {
    const phone = await createMemberPhone();
    await phone.member.focus.startTrial('task');

    await advanceTime(2 * MINUTE_MS);

    expect(getTimer(phone)).toMatchObject({ status: 'ended', phase: 'trial' });
    expect(listSessions(phone)).toEqual([]);
  });
});

describe('after a kill', () => {
  it('F1: shows 10 minutes left at 10:15, then one finished phase and 10 points at 13:00', async () => {
    const phone = await startFocusAtTen();
    await advanceTime(10 * MINUTE_MS);

    await relaunchAt(phone, getTimeMs('10:15'));
    expect(getRemainingMs(getTimer(phone), new Date())).toBe(10 * MINUTE_MS);

    await relaunchAt(phone, getTimeMs('13:00'));
    expect(listSessions(phone)).toMatchObject([{ phase: 'finished' }]);
    expect(getPoints(phone)).toBe(10);
  });

  it('F2: stays paused at 12 minutes for 2 hours, with no notification', async () => {
    const phone = await startFocusAtTen();
    await advanceTime(13 * MINUTE_MS);
    await phone.member.focus.pauseTimer();
    expect(await listNotifications(phone)).toEqual([]);

    await relaunchAt(phone, getTimeMs('12:13'));

    expect(getTimer(phone)).toMatchObject({ status: 'paused', remainingMs: 12 * MINUTE_MS });
  });

  it('awards once when the session was saved and the timer was not', async () => {
    const phone = await startFocusAtTen();
    const settingsWhileRunning = new Map(phone.services.settingsStorage.values);
    await advanceTime(26 * MINUTE_MS);
    phone.services.settingsStorage.values = settingsWhileRunning;

    await relaunchAt(phone, getTimeMs('13:00'));

    expect(getPoints(phone)).toBe(10);
  });

  it('credits the start date and is idle when opened the next day', async () => {
    const phone = await startFocusAtTen();

    await relaunchAt(phone, new Date('2027-01-15T09:00').getTime());

    expect(listSessions(phone)).toMatchObject([{ date: TODAY, cyclesCompleted: 1 }]);
    expect(getTimer(phone).status).toBe('idle');
  });
});

it('retries the award after a failed write', async () => {
  const phone = await startFocusAtTen();
  phone.services.recordStorage.isFull = true;
  await advanceTime(26 * MINUTE_MS);

  phone.services.recordStorage.isFull = false;
  await advanceTime(MINUTE_MS);

  expect(getPoints(phone)).toBe(10);
});

it('returns to 25 and 5 minutes when Premium lapses offline', async () => {
  const records = buildPreferenceDrafts({ focusMinutes: 50, breakMinutes: 10 });
  const phone = await createMemberPhone({ plan: 'premium', records });
  phone.setOnline(false);
  await relaunchAt(phone, Date.parse(phone.server.profile.premiumExpiresAt) + MINUTE_MS);

  await phone.member.focus.startFocus(null);

  expect(getTimer(phone).session).toMatchObject({ focusMin: 25, breakMin: 5 });
});

describe('notifications', () => {
  it('schedules the end of both phases at the start', async () => {
    const phone = await startFocusAtTen();

    expect(await listNotifications(phone)).toMatchObject([
      { id: 'timer:focus', channel: 'timer', route: '/focus', fireAt: getTimeMs('10:25') },
      { id: 'timer:break', channel: 'timer', route: '/focus', fireAt: getTimeMs('10:30') },
    ]);
  });

  it('moves both by the length of a pause', async () => {
    const phone = await startFocusAtTen();
    await phone.member.focus.pauseTimer();
    await advanceTime(10 * MINUTE_MS);

    await phone.member.focus.resumeTimer();

    expect(await listNotifications(phone)).toMatchObject([
      { fireAt: getTimeMs('10:35') },
      { fireAt: getTimeMs('10:40') },
    ]);
  });

  it('keeps only the break after a skip', async () => {
    const phone = await startFocusAtTen();

    await phone.member.focus.skipPhase();

    expect(await listNotifications(phone)).toMatchObject([{ id: 'timer:break', fireAt: getTimeMs('10:05') }]);
  });

  it('never names the task', async () => {
    const phone = await createMemberPhone({ records: [buildTask({ id: 'task', title: 'Call the clinic' })] });

    await phone.member.focus.startFocus('task');

    expect(JSON.stringify(await listNotifications(phone))).not.toContain('clinic');
  });

  it('schedules them on resume after permission is granted in the system settings', async () => {
    const phone = await createMemberPhone();
    phone.services.notifier.promptResult = 'denied';
    await phone.member.focus.startFocus(null);

    phone.setLifecycleState('background');
    phone.services.notifier.permission = 'granted';
    phone.setLifecycleState('active');
    await advanceTime(0);

    expect(await listNotifications(phone)).toHaveLength(2);
  });
});

describe('the wake lock', () => {
  it('is held while the timer runs', async () => {
    const phone = await startFocusAtTen();

    await advanceTime(26 * MINUTE_MS);

    expect(phone.wakeLockCount).toBe(1);
  });

  it.each([
    ['a pause', (phone) => phone.member.focus.pauseTimer()],
    ['the end of the break', () => advanceTime(30 * MINUTE_MS)],
    ['a move to the background', (phone) => phone.setLifecycleState('background')],
    ['a sign-out', (phone) => phone.stores.session.signOut()],
  ])('is released by %s', async (_, runAction) => {
    const phone = await startFocusAtTen();

    await runAction(phone);
    await advanceTime(0);

    expect(phone.wakeLockCount).toBe(0);
  });
});
