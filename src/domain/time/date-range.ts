import {
  addDays,
  fromDateParts,
  getDateParts,
  getDayOffset,
  getDayRange,
  getWeekdayIndex,
  type LocalDate,
} from './local-date';
import type { TimeRange } from './time-range';

/** A span of calendar dates. Both ends are included. */
export type DateRange = { from: LocalDate; to: LocalDate };

export type WeekStart = 'mon' | 'sun';

export const FIRST_WEEKDAY_INDEX = { sun: 0, mon: 1 } as const;

export function getWeekRange(date: LocalDate, weekStart: WeekStart): DateRange {
  const elapsedDayCount = (getWeekdayIndex(date) - FIRST_WEEKDAY_INDEX[weekStart] + 7) % 7;
  const from = addDays(date, -elapsedDayCount);
  return { from, to: addDays(from, 6) };
}

/** Returns the month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const { year, monthIndex } = getDateParts(date);
  return {
    from: fromDateParts({ year, monthIndex: monthIndex + monthOffset, day: 1 }),
    to: fromDateParts({ year, monthIndex: monthIndex + monthOffset + 1, day: 0 }),
  };
}

export function countDays(range: DateRange): number {
  return getDayOffset(range.from, range.to) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, dayIndex) => addDays(range.from, dayIndex));
}

export function toTimeRange(range: DateRange): TimeRange {
  return { startMs: getDayRange(range.from).startMs, endMs: getDayRange(range.to).endMs };
}
