import { buildEntry, buildRange, toTimeMs } from '@dev/fixtures/builders';

import { getDefaultRange } from './default-range';

function getRangeAfter(latestEndAt, now) {
  const entries = [buildEntry({ startAt: '08:00', endAt: latestEndAt })];
  return getDefaultRange('2027-01-07', entries, toTimeMs(now));
}

test('an empty day gives the 30 minutes before now, rounded down to 5 minutes', () => {
  expect(getDefaultRange('2027-01-07', [], toTimeMs('14:04'))).toEqual(
    buildRange('13:30', '14:00'),
  );
});

test('just after midnight the range starts yesterday', () => {
  expect(getDefaultRange('2027-01-07', [], toTimeMs('00:10'))).toEqual(
    buildRange('2027-01-06 23:40', '00:10'),
  );
});

test('a past day gives 09:00 to 09:30', () => {
  expect(getDefaultRange('2027-01-05', [], toTimeMs('14:04'))).toEqual(
    buildRange('2027-01-05 09:00', '2027-01-05 09:30'),
  );
});

test('continues from an entry that ended exactly 3 hours ago', () => {
  expect(getRangeAfter('11:00', '14:00')).toEqual(buildRange('11:00', '14:00'));
});

test('ignores an entry that ended more than 3 hours ago', () => {
  expect(getRangeAfter('10:59', '14:00')).toEqual(buildRange('13:30', '14:00'));
});

test('does not round the end to before the latest entry', () => {
  expect(getRangeAfter('14:03', '14:04')).toEqual(buildRange('14:03', '14:04'));
});

test('falls back to 30 minutes when less than a minute is left', () => {
  expect(getRangeAfter('14:04', '14:04')).toEqual(buildRange('13:34', '14:04'));
});

test('the latest entry is the one with the latest end, even if it began yesterday', () => {
  const entries = [
    buildEntry({ startAt: '2027-01-06 23:00', endAt: '07:00' }),
    buildEntry({ startAt: '03:00', endAt: '03:15' }),
  ];

  expect(getDefaultRange('2027-01-07', entries, toTimeMs('08:00'))).toEqual(
    buildRange('07:00', '08:00'),
  );
});
