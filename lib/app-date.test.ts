import { countDaysBetween, getAppDate, getMoodSlot, getWeekday, listMonthWeeks, shiftDate } from './app-date';

const TIME_ZONES = ['America/New_York', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2027-01-12T00:00', '2027-01-11', 'evening'],
    ['2027-01-12T03:59', '2027-01-11', 'evening'],
    ['2027-01-12T04:00', '2027-01-12', 'morning'],
    ['2027-01-12T15:59', '2027-01-12', 'morning'],
    ['2027-01-12T16:00', '2027-01-12', 'evening'],
    ['2027-01-01T01:00', '2026-12-31', 'evening'],
  ])('assigns %s to %s, %s', (localTime, expectedDate, expectedSlot) => {
    const now = new Date(localTime);

    expect([getAppDate(now), getMoodSlot(now)]).toEqual([expectedDate, expectedSlot]);
  });

  it('steps through a year without skipping or repeating a date', () => {
    let date = '2027-01-01';

    for (let step = 0; step < 365; step += 1) date = shiftDate(date, 1);

    expect(date).toBe('2028-01-01');
  });

  it('counts whole days across clock changes', () => {
    expect(countDaysBetween('2027-03-01', '2027-10-01')).toBe(214);
  });

  it('numbers Sunday as weekday 0', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });
});

it('keeps 03:30 in the previous day when the clocks have gone back', () => {
  setTimeZone('America/New_York');

  expect(getAppDate(new Date('2027-11-07T03:30'))).toBe('2027-11-06');
});

it('starts the rows of a month on the given weekday', () => {
  const [firstWeek] = listMonthWeeks('2027-01', 1);

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});
