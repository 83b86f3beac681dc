import fc from 'fast-check';

import { compareByStart } from '@/domain/entries/entry';
import { toClockTime } from '@/domain/time/clock-time';
import { getDayRange } from '@/domain/time/local-date';
import { MINUTE_MS } from '@/domain/time/time-range';
import { buildRange, toTimeMs } from '@dev/fixtures/builders';
import timeCases from '@dev/fixtures/time-cases.json';
import { assertProperty } from '@test/support/assert-property';
import { setTimeZone } from '@test/support/time-zone';

import { findGaps, layoutBlocks, listHourMarks } from './day-layout';

const DAY_RANGE = buildRange('00:00', '2027-01-08 00:00');

function layoutTimes(times, hourHeight = 64) {
  return layoutBlocks(
    times.map((text) => buildRange(...text.split('–'))),
    DAY_RANGE,
    hourHeight,
  );
}

const listColumns = (blocks) =>
  blocks.map((block) => `${block.columnIndex} of ${block.columnCount}`);

describe.each(timeCases)('$name', ({ timeZone, startAt, endAt, expected }) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(expected.timeline)(
    '$date lasts $dayLengthMin minutes',
    ({ date, dayStartAt, dayLengthMin }) => {
      const startMs = Date.parse(dayStartAt);

      expect(getDayRange(date)).toEqual({ startMs, endMs: startMs + dayLengthMin * MINUTE_MS });
    },
  );

  test.each(expected.timeline)(
    'is placed by elapsed time on $date',
    ({ date, startOffsetMin, clippedDurationMin, continued }) => {
      expect(layoutBlocks([buildRange(startAt, endAt)], getDayRange(date), 64)).toMatchObject([
        {
          startMin: startOffsetMin,
          endMin: startOffsetMin + clippedDurationMin,
          isContinued: continued,
        },
      ]);
    },
  );
});

describe('columns', () => {
  test('a chain of overlaps reuses the first free column', () => {
    expect(listColumns(layoutTimes(['09:00–10:00', '09:30–10:30', '10:00–11:00']))).toEqual([
      '0 of 2',
      '1 of 2',
      '0 of 2',
    ]);
  });

  test('consecutive quarter hours stay in one column', () => {
    expect(listColumns(layoutTimes(['10:00–10:15', '10:15–10:30']))).toEqual(['0 of 1', '0 of 1']);
  });

  test('consecutive 5-minute entries sit side by side, so both can be tapped', () => {
    expect(listColumns(layoutTimes(['10:00–10:05', '10:05–10:10']))).toEqual(['0 of 2', '1 of 2']);
  });

  test('zooming in returns 5-minute entries to one column', () => {
    expect(listColumns(layoutTimes(['10:00–10:05', '10:05–10:10'], 288))).toEqual([
      '0 of 1',
      '0 of 1',
    ]);
  });

  test('no block hides another', () => {
    const rangeArbitrary = fc
      .tuple(fc.nat(1439), fc.integer({ min: 1, max: 300 }))
      .map(([startMin, durationMin]) => {
        const startMs = DAY_RANGE.startMs + startMin * MINUTE_MS;
        return { startMs, endMs: startMs + durationMin * MINUTE_MS };
      });

    assertProperty(
      fc.property(fc.array(rangeArbitrary, { maxLength: 30 }), (ranges) => {
        const blocks = layoutBlocks(ranges.sort(compareByStart), DAY_RANGE, 64);
        const hiddenBlocks = blocks.filter((block, index) =>
          blocks
            .slice(index + 1)
            .some(
              (later) =>
                later.startMin < block.endMin &&
                (later.columnIndex === block.columnIndex ||
                  later.columnCount !== block.columnCount),
            ),
        );

        expect(hiddenBlocks).toEqual([]);
      }),
    );
  });
});

test.each(['00:00–01:00', '23:00–2027-01-08 00:00'])(
  '%s is not marked as crossing midnight',
  (times) => {
    expect(layoutTimes([times])).toMatchObject([{ isContinued: false, continuesNextDay: false }]);
  },
);

test('a repeated hour has two marks', () => {
  expect(listHourMarks(getDayRange('2026-10-25')).slice(1, 5).map(toClockTime)).toEqual([
    '01:00',
    '02:00',
    '02:00',
    '03:00',
  ]);
});

describe('gaps', () => {
  function listGaps(times, now = '2027-01-09 12:00') {
    return findGaps(layoutTimes(times), DAY_RANGE, toTimeMs(now)).map((gap) => gap.range);
  }

  test('start at 15 minutes', () => {
    expect(listGaps(['09:00–10:00', '10:14–11:00', '11:15–12:00'])).toEqual([
      buildRange('11:00', '11:15'),
    ]);
  });

  test('do not appear inside a longer entry', () => {
    expect(listGaps(['09:00–13:00', '09:30–10:00', '12:00–12:30'])).toEqual([]);
  });

  test('run from the last entry to now on today', () => {
    expect(listGaps(['13:00–14:00'], '14:40')).toEqual([buildRange('14:00', '14:40')]);
  });
});
