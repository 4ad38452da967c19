import { FakeCalendarSource } from '@/dev/fakes/fake-calendar-source';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { CALENDAR_CACHE } from './calendar-store';

async function createConnectedPhone() {
  const phone = await createMemberPhone({ services: { calendarSource: new FakeCalendarSource() } });
  await phone.member.calendar.connectCalendar();
  await advanceTime();
  return phone;
}

function getCache(phone) {
  return phone.member.localSettings.getValue(CALENDAR_CACHE);
}

async function resumeAppAt(phone, now) {
  phone.setLifecycleState('background');
  jest.setSystemTime(new Date(now));
  phone.setLifecycleState('active');
  await advanceTime();
}

it('sends the server the link preference and no event', async () => {
  const { server } = await createConnectedPhone();

  expect(server.listRecords()).toMatchObject([{ id: 'calendarLinked', value: true }]);
  expect(JSON.stringify(server.requests)).not.toContain('Lunch with Alex');
});

it('keeps today’s events through an offline restart', async () => {
  const phone = await createConnectedPhone();
  phone.setOnline(false);

  await phone.launchApp();
  await advanceTime();

  expect(getCache(phone).events).toHaveLength(3);
});

it('reads the next day’s events when the app date changes', async () => {
  const phone = await createConnectedPhone();
  jest.setSystemTime(new Date('2027-01-15T04:00'));

  await advanceTime(60_000);

  expect(getCache(phone).date).toBe('2027-01-15');
});

it('removes yesterday’s events while offline', async () => {
  const phone = await createConnectedPhone();
  phone.setOnline(false);

  await resumeAppAt(phone, '2027-01-15T09:00');

  expect(getCache(phone)).toBeNull();
});

it.each(['denied', 'expired'])('removes the events when access is %s', async (scenario) => {
  const phone = await createConnectedPhone();
  phone.services.calendarSource.setScenario(scenario);

  await resumeAppAt(phone, '2027-01-14T10:00');

  expect(getCache(phone)).toBeNull();
});

it('keeps today’s events when a later read fails', async () => {
  const phone = await createConnectedPhone();
  jest.spyOn(phone.services.calendarSource, 'listEvents').mockRejectedValue(new Error('Unreachable'));

  await resumeAppAt(phone, '2027-01-14T10:00');

  expect(getCache(phone).events).toHaveLength(3);
});

it('discards events that arrive after disconnecting', async () => {
  const phone = await createConnectedPhone();
  const result = await phone.services.calendarSource.listEvents('2027-01-14');
  phone.services.calendarSource.listEvents = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, result));
  await resumeAppAt(phone, '2027-01-14T10:00');

  await phone.member.calendar.disconnectCalendar();
  await advanceTime(5000);

  expect(phone.member.calendar.state.getState().status).toBe('unlinked');
  expect(getCache(phone)).toBeNull();
});
