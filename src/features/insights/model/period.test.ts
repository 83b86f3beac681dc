import { buildRange, toTimeMs } from '@dev/fixtures/builders';

import { getComparedRange, shiftPeriod } from './period';

const WEEK = { kind: 'week', from: '2027-01-04', to: '2027-01-10' };

test('a custom range shifts by its own length', () => {
  expect(shiftPeriod({ kind: 'custom', from: '2027-01-05', to: '2027-01-07' }, -1)).toMatchObject({
    from: '2027-01-02',
    to: '2027-01-04',
  });
});

test('a finished period is compared with the whole period before it', () => {
  expect(getComparedRange(WEEK, toTimeMs('2027-01-11 00:00'))).toEqual(
    buildRange('2026-12-28 00:00', '2027-01-04 00:00'),
  );
});

test('an unfinished period is compared with the same part of the one before', () => {
  expect(getComparedRange(WEEK, toTimeMs('14:40'))).toEqual(
    buildRange('2026-12-28 00:00', '2026-12-31 14:40'),
  );
});

test('30 March is compared with February and no more', () => {
  const march = { kind: 'month', from: '2027-03-01', to: '2027-03-31' };

  expect(getComparedRange(march, toTimeMs('2027-03-30 12:00'))).toEqual(
    buildRange('2027-02-01 00:00', '2027-03-01 00:00'),
  );
});
