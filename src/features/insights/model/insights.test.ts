import fc from 'fast-check';

import { createEntry } from '@/domain/entries/entry';
import { MINUTE_MS } from '@/domain/time/time-range';
import { buildEntry, buildRange } from '@dev/fixtures/builders';
import { openStore, seedReplicas } from '@dev/fixtures/open-store';
import timeCases from '@dev/fixtures/time-cases.json';
import { assertProperty } from '@test/support/assert-property';
import { setTimeZone } from '@test/support/time-zone';

import { calculateBars } from './bars';
import { calculateInsights, sumMinutesByHour } from './insights';

const WEEK = { kind: 'week', from: '2027-01-04', to: '2027-01-10' };

function calculateFor(entries, period) {
  return calculateInsights(openStore(seedReplicas({ entries })).getState().entries, period, 'mon');
}

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

describe.each(timeCases)('$name', ({ timeZone, startAt, endAt, expected }) => {
  const range = buildRange(startAt, endAt);
  beforeEach(() => setTimeZone(timeZone));

  test('splits by local clock hour', () => {
    expect(sumMinutesByHour([range], range)).toEqual(expected.minutesByHour);
  });

  test('splits by local date', () => {
    const dates = Object.keys(expected.minutesByDate);
    const { bars } = calculateBars([range], { from: dates[0], to: dates.at(-1) }, 'mon');

    expect(Object.fromEntries(bars.map((bar) => [bar.from, bar.totals.durationMin]))).toEqual(
      expected.minutesByDate,
    );
  });
});

describe.each(['Europe/Berlin', 'Australia/Lord_Howe', 'America/Santiago'])(
  'around a clock change in %s',
  (timeZone) => {
    const period = { kind: 'custom', from: '2026-03-28', to: '2026-04-06' };
    const insightsArbitrary = fc
      .array(
        fc.tuple(
          fc.nat(14 * 1440),
          fc.integer({ min: 1, max: 1440 }),
          fc.constantFrom('work', 'rest'),
        ),
      )
      .map((rows) =>
        rows.map(([startMin, durationMin, categoryId], index) => {
          const startMs = Date.parse('2026-03-26') + startMin * MINUTE_MS;
          return createEntry(
            String(index),
            { ...buildEntry({ categoryId }), startMs, endMs: startMs + durationMin * MINUTE_MS },
            0,
          );
        }),
      )
      .map((entries) => calculateFor(entries, period))
      .filter(Boolean);
    beforeEach(() => setTimeZone(timeZone));

    test('minutes by category, by day and by hour have the same sum', () => {
      assertProperty(
        fc.property(insightsArbitrary, ({ totals, barSeries, minutesByHour }) => {
          const expectedMinutes = sumValues(
            totals.categoryTotals.map(({ durationMin }) => durationMin),
          );

          expect(sumValues(barSeries.bars.map((bar) => bar.totals.durationMin))).toBe(
            expectedMinutes,
          );
          expect(sumValues(minutesByHour)).toBe(expectedMinutes);
        }),
      );
    });

    test('every day with a logged minute is active', () => {
      assertProperty(
        fc.property(insightsArbitrary, ({ activeDayCount, barSeries }) => {
          expect(activeDayCount).toBe(
            barSeries.bars.filter((bar) => bar.totals.durationMin > 0).length,
          );
        }),
      );
    });
  },
);

test('the longest entry has its full duration, also when the period clips it', () => {
  const entries = [
    buildEntry({ startAt: '2027-01-03 22:00', endAt: '2027-01-04 00:30' }),
    buildEntry(),
  ];

  expect(calculateFor(entries, WEEK).longestEntry.durationMin).toBe(150);
});

test('a day is charted within its week', () => {
  const { bars } = calculateFor([buildEntry()], {
    kind: 'day',
    from: '2027-01-07',
    to: '2027-01-07',
  }).barSeries;

  expect(bars.map((bar) => bar.totals.durationMin)).toEqual([0, 0, 0, 60, 0, 0, 0]);
});

test.each([
  ['2026-11-07', 'day'],
  ['2026-11-06', 'week'],
  ['2026-01-07', 'week'],
  ['2026-01-06', 'month'],
])('bars from %s to 7 January 2027 group by %s', (from, expectedUnit) => {
  expect(calculateBars([], { from, to: '2027-01-07' }, 'mon').unit).toBe(expectedUnit);
});
