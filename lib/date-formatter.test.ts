import { createDateFormatter } from './date-formatter';

const britishFormatter = createDateFormatter({
  languageTag: 'en-GB',
  firstWeekday: 1,
  uses24HourClock: true,
});
const americanFormatter = createDateFormatter({
  languageTag: 'en-US',
  firstWeekday: 0,
  uses24HourClock: false,
});

it('orders day and month as the locale does', () => {
  expect([
    britishFormatter.formatShortDate('2027-01-14'),
    americanFormatter.formatShortDate('2027-01-14'),
  ]).toEqual(['14 Jan', 'Jan 14']);
});

it('follows the 24-hour setting of the phone', () => {
  expect(britishFormatter.formatTimeOfDay('21:00')).toBe('21:00');
  expect(americanFormatter.formatTimeOfDay('21:00')).toMatch(/^9:00\sPM$/);
});

it('starts the week on the first weekday of the locale', () => {
  expect(britishFormatter.listWeekdays()).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

it('uses the Gregorian calendar in a locale whose default is another one', () => {
  expect(createDateFormatter({ languageTag: 'th-TH' }).formatMonth('2027-01')).toContain('2027');
});

it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('does not shift a date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(createDateFormatter({ languageTag: 'en-GB' }).formatDateWithYear('2027-01-01')).toBe('1 Jan 2027');
});
