import type { Entry } from '@/domain/entries/entry';
import { calculateTotals, type Totals } from '@/domain/entries/totals';
import { forEachClockHour } from '@/domain/time/clock-time';
import { toTimeRange, type WeekStart } from '@/domain/time/date-range';
import { getDayRange, toLocalDate } from '@/domain/time/local-date';
import { clipRange, MINUTE_MS, type TimeRange } from '@/domain/time/time-range';
import type { EntryReader } from '@/store/entry-reader';

import { calculateBars, getChartedRange, type BarSeries } from './bars';
import { getComparedRange, type Period } from './period';

export type Insights = {
  totals: Totals;
  activeDayCount: number;
  longestEntry: Entry;
  /** Indexed by local clock hour. */
  minutesByHour: number[];
  barSeries: BarSeries;
};

/** Returns null when no minute of `period` is logged. */
export function calculateInsights(
  entryReader: EntryReader,
  period: Period,
  weekStart: WeekStart,
): Insights | null {
  const range = toTimeRange(period);
  const chartedRange = getChartedRange(period, weekStart);
  const chartedEntries = entryReader.listOverlapping(toTimeRange(chartedRange));
  const entries = entryReader.listOverlapping(range);
  if (entries.length === 0) return null;

  return {
    totals: calculateTotals(entries, range),
    activeDayCount: countActiveDays(entries, range),
    longestEntry: entries.reduce((longest, entry) =>
      entry.durationMin > longest.durationMin ? entry : longest,
    ),
    minutesByHour: sumMinutesByHour(entries, range),
    barSeries: calculateBars(chartedEntries, chartedRange, weekStart),
  };
}

export function calculateComparedMinutes(
  entryReader: EntryReader,
  period: Period,
  nowMs: number,
): number {
  const range = getComparedRange(period, nowMs);
  return calculateTotals(entryReader.listOverlapping(range), range).durationMin;
}

export function sumMinutesByHour(entries: readonly TimeRange[], range: TimeRange): number[] {
  const minutesByHour = new Array<number>(24).fill(0);
  function addMinutes(hour: number, { startMs, endMs }: TimeRange): void {
    minutesByHour[hour] = (minutesByHour[hour] ?? 0) + (endMs - startMs) / MINUTE_MS;
  }
  for (const entry of entries) forEachClockHour(clipRange(entry, range), addMinutes);
  return minutesByHour;
}

function countActiveDays(sortedEntries: readonly Entry[], range: TimeRange): number {
  let dayCount = 0;
  let countedUntilMs = range.startMs;
  for (const entry of sortedEntries) {
    while (countedUntilMs < entry.endMs && countedUntilMs < range.endMs) {
      countedUntilMs = getDayRange(toLocalDate(Math.max(countedUntilMs, entry.startMs))).endMs;
      dayCount += 1;
    }
  }
  return dayCount;
}
