import { buildDaySchedule } from './day-schedule';

function buildEvent(title, startTime, endTime, allDay = false) {
  return { id: title, title, start: `2027-01-14T${startTime}`, end: `2027-01-14T${endTime}`, allDay };
}

function listTimings(events, time) {
  return buildDaySchedule(events, new Date(`2027-01-14T${time}`)).map(({ title, timing }) => [title, timing]);
}

it('puts the current event first and ended events last', () => {
  const events = [
    buildEvent('Dinner', '19:00', '20:00'),
    buildEvent('Birthday', '00:00', '23:59', true),
    buildEvent('Breakfast', '07:00', '08:00'),
    buildEvent('Pick-up', '15:00', '16:00'),
    buildEvent('Lunch', '12:00', '13:00'),
    buildEvent('Meeting', '09:00', '10:00'),
  ];

  expect(listTimings(events, '09:30')).toEqual([
    ['Meeting', 'current'],
    ['Lunch', 'next'],
    ['Pick-up', 'later'],
    ['Dinner', 'later'],
    ['Birthday', 'allDay'],
    ['Breakfast', 'ended'],
  ]);
});

it.each([
  ['08:59', 'next'],
  ['09:00', 'current'],
  ['10:00', 'ended'],
])('at %s marks an event from 09:00 to 10:00 as %s', (time, expectedTiming) => {
  expect(listTimings([buildEvent('Meeting', '09:00', '10:00')], time)).toEqual([['Meeting', expectedTiming]]);
});

it('orders events with different UTC offsets by their instants', () => {
  const events = [
    buildEvent('London', '11:00Z', '12:00Z'),
    buildEvent('Tokyo', '19:00+09:00', '20:00+09:00'),
  ];

  expect(listTimings(events, '09:00Z')).toEqual([
    ['Tokyo', 'next'],
    ['London', 'later'],
  ]);
});
