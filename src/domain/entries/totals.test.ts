import fc from 'fast-check';

import { buildEntry } from '@dev/fixtures/builders';
import { assertProperty } from '@test/support/assert-property';

import { getWeekRange, toTimeRange } from '../time/date-range';
import { getDayRange } from '../time/local-date';
import { calculatePercentages } from './percentages';
import { calculateTotals } from './totals';

test.each([
  ['2027-01-05', 90],
  ['2027-01-06', 75],
])('22:30 to 01:15 gives %s its %i minutes', (date, expectedMinutes) => {
  const entry = buildEntry({ startAt: '2027-01-05 22:30', endAt: '2027-01-06 01:15' });

  expect(calculateTotals([entry], getDayRange(date)).durationMin).toBe(expectedMinutes);
});

test.each([
  ['2027-01-03', { durationMin: 120, entryCount: 1, highImpactCount: 1 }],
  ['2027-01-04', { durationMin: 120, entryCount: 0, highImpactCount: 0 }],
])('an entry from Sunday into Monday gives the week of %s %o', (date, expected) => {
  const entry = buildEntry({
    startAt: '2027-01-03 22:00',
    endAt: '2027-01-04 02:00',
    highImpact: true,
  });

  expect(calculateTotals([entry], toTimeRange(getWeekRange(date, 'mon')))).toMatchObject(expected);
});

test('overlapping minutes count for each entry', () => {
  expect(calculateTotals([buildEntry(), buildEntry()]).durationMin).toBe(120);
});

test('categories are ranked by duration', () => {
  const entries = [buildEntry({ categoryId: 'study', endAt: '10:30' }), buildEntry()];

  expect(calculateTotals(entries).categoryTotals).toEqual([
    { categoryId: 'work', durationMin: 60, percent: 67 },
    { categoryId: 'study', durationMin: 30, percent: 33 },
  ]);
});

test('three equal shares are 34%, 33% and 33%', () => {
  expect(calculatePercentages([20, 20, 20])).toEqual([34, 33, 33]);
});

test('percentages always add up to 100', () => {
  assertProperty(
    fc.property(fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1 }), (values) => {
      expect(calculatePercentages(values).reduce((sum, percent) => sum + percent)).toBe(100);
    }),
  );
});
