import { setTimeZone } from '@test/support/time-zone';

import { addDays, combineDateAndTime, getDayOffset, isLocalDate, toLocalDate } from './local-date';

test('a picked time that a clock change skips moves forward', () => {
  expect(combineDateAndTime('2025-03-30', '02:30')).toBe(Date.parse('2025-03-30T01:30Z'));
});

test('a picked time that occurs twice is the earlier instant', () => {
  expect(combineDateAndTime('2025-10-26', '02:30')).toBe(Date.parse('2025-10-26T00:30Z'));
});

test("an instant takes its date from the device's time zone", () => {
  setTimeZone('Asia/Tokyo');

  expect(toLocalDate(Date.parse('2027-01-07T16:00Z'))).toBe('2027-01-08');
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the day offset is whole across a clock change', () => {
  expect(getDayOffset('2025-03-29', '2025-03-31')).toBe(2);
});

test.each(['2027-02-31', '2027-13-01', '2027-1-7', '0027-01-07', ''])(
  '"%s" is not a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);
