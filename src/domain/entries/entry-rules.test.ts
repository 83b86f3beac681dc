import { buildRange, toTimeMs } from '@dev/fixtures/builders';
import timeCases from '@dev/fixtures/time-cases.json';

import { getDurationMin } from '../time/time-range';
import { findTimeError } from './entry-rules';

const NOW_MS = toTimeMs('14:40');

test.each([
  ['12:00', '12:01', null],
  ['12:00', '12:00', 'endNotAfterStart'],
  ['12:00', '11:00', 'endNotAfterStart'],
  ['2027-01-06 12:00', '12:00', null],
  ['2027-01-06 12:00', '12:01', 'tooLong'],
  ['14:00', '14:45', null],
  ['14:00', '14:46', 'inFuture'],
])('at 14:40, %s to %s has the error %s', (startAt, endAt, expected) => {
  expect(findTimeError(buildRange(startAt, endAt), NOW_MS)).toBe(expected);
});

describe.each(timeCases)('$name', ({ startAt, endAt, expected }) => {
  test('the duration is elapsed time', () => {
    expect(getDurationMin(buildRange(startAt, endAt))).toBe(expected.durationMin);
  });

  test('the 24-hour limit applies to elapsed time', () => {
    expect(findTimeError(buildRange(startAt, endAt), NOW_MS) === null).toBe(
      expected.isValidDuration,
    );
  });
});
