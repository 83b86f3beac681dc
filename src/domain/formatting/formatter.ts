import type { ClockFormat } from '../settings/preferences';
import { toClockTime, type ClockTime } from '../time/clock-time';
import type { DateRange } from '../time/date-range';
import { addDays, getDateParts, getWeekdayIndex, type LocalDate } from '../time/local-date';
import type { TimeRange } from '../time/time-range';
import { getMonthName, getWeekdayName, type NameWidth } from './calendar-names';
import type { DateOrder } from './date-order';

export type DateStyle = { month: NameWidth; weekday?: NameWidth; year?: boolean };

/** Formats dates and times in English, with the user's clock format and the region's date order. */
export type Formatter = {
  /** `15:17` or `3:17 PM`. */
  formatClockTime: (clockTime: ClockTime) => string;
  formatTime: (timeMs: number) => string;
  /** `09:30–11:15` or `9:30 AM–11:15 AM`. */
  formatTimeRange: (range: TimeRange) => string;
  /** From `7 Jan` to `Thursday 7 January 2027`. */
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** `Today`, `Yesterday` or the date, with its year when that is not the year of `today`. */
  formatRelativeDate: (date: LocalDate, today: LocalDate, style: DateStyle) => string;
  /** `28 Dec – 3 Jan`, with years unless the range is recent enough to be unambiguous. */
  formatDateRange: (range: DateRange, today: LocalDate) => string;
};

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

export function createFormatter(clock: ClockFormat, dateOrder: DateOrder): Formatter {
  function formatClockTime(clockTime: ClockTime): string {
    if (clock === '24h') return clockTime;
    const hour = Number(clockTime.slice(0, 2));
    return `${hour % 12 || 12}:${clockTime.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  function formatTime(timeMs: number): string {
    return formatClockTime(toClockTime(timeMs));
  }

  function formatTimeRange(range: TimeRange): string {
    return `${formatTime(range.startMs)}–${formatTime(range.endMs)}`;
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    const { year, monthIndex, day } = getDateParts(date);
    const monthName = getMonthName(monthIndex, style.month);
    const parts = [
      style.weekday && getWeekdayName(getWeekdayIndex(date), style.weekday),
      dateOrder === 'dayFirst' ? `${day} ${monthName}` : `${monthName} ${day}`,
      style.year && year,
    ];
    return parts.filter(Boolean).join(dateOrder === 'dayFirst' ? ' ' : ', ');
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate, style: DateStyle): string {
    if (date === today) return 'Today';
    if (date === addDays(today, -1)) return 'Yesterday';
    const isOtherYear = getDateParts(date).year !== getDateParts(today).year;
    return formatDate(date, { ...style, year: isOtherYear });
  }

  function formatDateRange({ from, to }: DateRange, today: LocalDate): string {
    const needsYear = from < addDays(today, -MAX_AGE_WITHOUT_YEAR_DAYS);
    const style: DateStyle = { month: 'short', year: needsYear };
    if (from === to) return formatDate(from, style);
    return `${formatDate(from, style)} – ${formatDate(to, style)}`;
  }

  return {
    formatClockTime,
    formatTime,
    formatTimeRange,
    formatDate,
    formatRelativeDate,
    formatDateRange,
  };
}
