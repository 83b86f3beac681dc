import type { Entry } from '@/domain/entries/entry';
import { calculateTotals, type Totals } from '@/domain/entries/totals';
import {
  countDays,
  getWeekRange,
  toTimeRange,
  type DateRange,
  type WeekStart,
} from '@/domain/time/date-range';
import { addDays, getEarlierDate } from '@/domain/time/local-date';

import { getCalendarRange, type CalendarUnit, type Period } from './period';

const MAX_DAY_COUNT_FOR_DAILY_BARS = 62;
const MAX_DAY_COUNT_FOR_WEEKLY_BARS = 366;

export type Bar = DateRange & { totals: Totals };
export type BarSeries = { unit: CalendarUnit; bars: Bar[] };

/** A single day is charted within its week. */
export function getChartedRange(period: Period, weekStart: WeekStart): DateRange {
  return period.kind === 'day' ? getWeekRange(period.from, weekStart) : period;
}

function chooseUnit(dayCount: number): CalendarUnit {
  if (dayCount <= MAX_DAY_COUNT_FOR_DAILY_BARS) return 'day';
  return dayCount <= MAX_DAY_COUNT_FOR_WEEKLY_BARS ? 'week' : 'month';
}

/** `entries` are sorted by start, so one pass assigns them to the bars that they overlap. */
export function calculateBars(
  entries: readonly Entry[],
  range: DateRange,
  weekStart: WeekStart,
): BarSeries {
  const unit = chooseUnit(countDays(range));
  const bars: Bar[] = [];
  let firstIndex = 0;
  let endIndex = 0;

  for (let from = range.from; from <= range.to;) {
    const to = getEarlierDate(getCalendarRange(unit, from, weekStart).to, range.to);
    const barRange = toTimeRange({ from, to });
    while ((entries[firstIndex]?.endMs ?? Infinity) <= barRange.startMs) firstIndex += 1;
    while ((entries[endIndex]?.startMs ?? Infinity) < barRange.endMs) endIndex += 1;
    bars.push({ from, to, totals: calculateTotals(entries.slice(firstIndex, endIndex), barRange) });
    from = addDays(to, 1);
  }
  return { unit, bars };
}

/** Returns the top of the value axis in minutes, such that its half is a round number of hours. */
export function getAxisMaximum(bars: readonly Bar[]): number {
  const highestHours = Math.max(...bars.map((bar) => bar.totals.durationMin)) / 60;
  const midpointHours = Math.max(1, highestHours / 2);
  const stepHours = Math.max(1, 10 ** Math.floor(Math.log10(midpointHours)) / 5);
  return 2 * Math.ceil(midpointHours / stepHours) * stepHours * 60;
}
