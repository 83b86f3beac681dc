import { toClockTime } from '@/domain/time/clock-time';
import {
  countDays,
  getMonthRange,
  getWeekRange,
  toTimeRange,
  type DateRange,
  type WeekStart,
} from '@/domain/time/date-range';
import {
  addDays,
  combineDateAndTime,
  getDayOffset,
  toLocalDate,
  type LocalDate,
} from '@/domain/time/local-date';
import type { TimeRange } from '@/domain/time/time-range';

export type CalendarUnit = 'day' | 'week' | 'month';
export type PeriodKind = CalendarUnit | 'custom';
export type Period = DateRange & { kind: PeriodKind };

export function getCalendarRange(
  unit: CalendarUnit,
  date: LocalDate,
  weekStart: WeekStart,
): DateRange {
  if (unit === 'day') return { from: date, to: date };
  return unit === 'week' ? getWeekRange(date, weekStart) : getMonthRange(date);
}

/** A month shifts by calendar months, and every other period by its own length. */
export function shiftPeriod(period: Period, periodCount: number): Period {
  const { kind, from, to } = period;
  if (kind === 'month') return { kind, ...getMonthRange(from, periodCount) };
  const dayCount = countDays(period) * periodCount;
  return { kind, from: addDays(from, dayCount), to: addDays(to, dayCount) };
}

/** Returns the previous period, cut at the same day and clock time if `period` is unfinished. */
export function getComparedRange(period: Period, nowMs: number): TimeRange {
  const previousPeriod = shiftPeriod(period, -1);
  const { startMs, endMs } = toTimeRange(previousPeriod);
  const today = toLocalDate(nowMs);
  if (period.to < today) return { startMs, endMs };

  const sameDay = addDays(previousPeriod.from, getDayOffset(period.from, today));
  return { startMs, endMs: Math.min(endMs, combineDateAndTime(sameDay, toClockTime(nowMs))) };
}
