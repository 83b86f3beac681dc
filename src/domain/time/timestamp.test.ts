import { setTimeZone } from '@test/support/time-zone';

import { listDates } from './date-range';
import { formatTimestamp, parseTimestamp } from './timestamp';

test.each([
  ['Europe/Berlin', '2027-01-07T13:00:00+01:00'],
  ['UTC', '2027-01-07T12:00:00+00:00'],
  ['Asia/Kathmandu', '2027-01-07T17:45:00+05:45'],
  ['America/St_Johns', '2027-01-07T08:30:00-03:30'],
])('formats noon UTC in %s as %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(formatTimestamp(Date.parse('2027-01-07T12:00Z'))).toBe(expected);
});

test.each(['2027-01-31T13:00:00+01:00', '2027-01-31T12:00:00.000Z', '2027-01-31T12:00Z'])(
  'parses %s',
  (text) => {
    expect(parseTimestamp(text)).toBe(Date.UTC(2027, 0, 31, 12));
  },
);

test.each([
  '2027-02-31T10:00:00+01:00',
  '2027-02-29T10:00:00+01:00',
  '2027-01-07T25:00:00+01:00',
  '2027-01-07T10:00:00',
  '2027-01-07',
])('rejects %s', (text) => {
  expect(parseTimestamp(text)).toBeNaN();
});

test('parses every day of a leap year', () => {
  const timestamps = listDates({ from: '2028-01-01', to: '2028-12-31' }).map(
    (date) => `${date}T00:00:00Z`,
  );

  expect(timestamps.map(parseTimestamp)).toEqual(timestamps.map(Date.parse));
});
