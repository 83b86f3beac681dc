import { createFormatter } from './formatter';

const TODAY = '2027-01-07';
const britishFormatter = createFormatter('24h', 'dayFirst');
const americanFormatter = createFormatter('12h', 'monthFirst');

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['15:17', '3:17 PM'],
])('%s is %s on the 12-hour clock', (clockTime, expected) => {
  expect(americanFormatter.formatClockTime(clockTime)).toBe(expected);
});

test.each([
  ['Thursday 7 January 2027', britishFormatter],
  ['Thursday, January 7, 2027', americanFormatter],
])('the region decides the order in "%s"', (expected, formatter) => {
  expect(formatter.formatDate(TODAY, { weekday: 'long', month: 'long', year: true })).toBe(
    expected,
  );
});

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-06', 'Yesterday'],
  ['2027-01-05', '5 Jan'],
  ['2026-12-17', '17 Dec 2026'],
])('the relative form of %s is "%s"', (date, expected) => {
  expect(britishFormatter.formatRelativeDate(date, TODAY, { month: 'short' })).toBe(expected);
});

test.each([
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2027-01-05', '2027-01-05', '5 Jan'],
  ['2026-01-08', '2027-01-07', '8 Jan 2026 – 7 Jan 2027'],
])('the range %s to %s is "%s"', (from, to, expected) => {
  expect(britishFormatter.formatDateRange({ from, to }, TODAY)).toBe(expected);
});
