import type { Entry } from '@/domain/entries/entry';
import { forEachClockHour } from '@/domain/time/clock-time';
import { clipRange, containsTime, getDurationMin, type TimeRange } from '@/domain/time/time-range';

import { assignColumns, type ColumnPosition } from './assign-columns';
import { toAxisMin, toAxisSpan, type AxisSpan } from './axis-span';

export const MIN_BLOCK_HEIGHT = 16;
const MIN_GAP_DURATION_MIN = 15;

/** The span is the drawn extent: clipped to the day, and at least MIN_BLOCK_HEIGHT high. */
export type Block = AxisSpan &
  ColumnPosition & { entry: Entry; isContinued: boolean; continuesNextDay: boolean };

/** The span is the part of `range` that no block is drawn over. */
export type Gap = AxisSpan & { range: TimeRange };

/** `entries` overlap `dayRange` and are sorted by start. `hourHeight` is in points. */
export function layoutBlocks(
  entries: readonly Entry[],
  dayRange: TimeRange,
  hourHeight: number,
): Block[] {
  const shortestSpanMin = (MIN_BLOCK_HEIGHT * 60) / hourHeight;
  return assignColumns(
    entries.map((entry) => {
      const { startMin, endMin } = toAxisSpan(clipRange(entry, dayRange), dayRange);
      return {
        entry,
        startMin,
        endMin: Math.max(endMin, startMin + shortestSpanMin),
        isContinued: entry.startMs < dayRange.startMs,
        continuesNextDay: entry.endMs > dayRange.endMs,
      };
    }),
  );
}

/** Finds the unlogged ranges between blocks and, on today, between the last block and `nowMs`. */
export function findGaps(blocks: readonly Block[], dayRange: TimeRange, nowMs: number): Gap[] {
  const lastGapEndMs = containsTime(dayRange, nowMs) ? nowMs : -Infinity;
  const gaps: Gap[] = [];
  let loggedUntilMs = -Infinity;
  let drawnUntilMin = 0;

  blocks.forEach((block, blockIndex) => {
    loggedUntilMs = Math.max(loggedUntilMs, block.entry.endMs);
    drawnUntilMin = Math.max(drawnUntilMin, block.endMin);
    const endMs = blocks[blockIndex + 1]?.entry.startMs ?? lastGapEndMs;
    const range = { startMs: loggedUntilMs, endMs };
    const endMin = toAxisMin(endMs, dayRange);
    if (getDurationMin(range) >= MIN_GAP_DURATION_MIN && endMin > drawnUntilMin) {
      gaps.push({ range, startMin: drawnUntilMin, endMin });
    }
  });
  return gaps;
}

/** Returns the start of each clock hour, and the end of the day. */
export function listHourMarks(dayRange: TimeRange): number[] {
  const timesMs: number[] = [];
  forEachClockHour(dayRange, (_hour, part) => timesMs.push(part.startMs));
  return [...timesMs, dayRange.endMs];
}
