import { checkAge } from './age-check';

it.each([
  ['1', '2014', 'eligible'],
  ['2', '2014', 'underAge'],
  ['０４', '１９９４', 'eligible'],
  ['', '1994', 'invalidMonth'],
  ['13', '1994', 'invalidMonth'],
  ['4', '', 'invalidYear'],
  ['4', '94', 'invalidYear'],
  ['4', '2027', 'invalidYear'],
])('in January 2027, month "%s" and year "%s" give %s', (month, year, expectedResult) => {
  expect(checkAge(month, year, new Date('2027-01-14T09:00'))).toBe(expectedResult);
});
