import { toMinuteOfDay, type ClockTime } from './clock-time';
import { padNumber } from './pad-number';
import { DAY_MS, MINUTE_MS, type TimeRange } from './time-range';

/** A calendar date, `YYYY-MM-DD`, in the device's time zone. Dates compare as strings. */
export type LocalDate = string;

export type DateParts = { year: number; monthIndex: number; day: number };

export function getDateParts(date: LocalDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    monthIndex: Number(date.slice(5, 7)) - 1,
    day: Number(date.slice(8, 10)),
  };
}

/** Out-of-range parts carry over: day 0 is the last day of the previous month. */
export function fromDateParts({ year, monthIndex, day }: DateParts): LocalDate {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

/** Rejects dates that do not exist, such as `2027-02-31`. */
export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && fromDateParts(getDateParts(text)) === text;
}

export function toLocalDate(timeMs: number): LocalDate {
  const time = new Date(timeMs);
  return `${time.getFullYear()}-${padNumber(time.getMonth() + 1)}-${padNumber(time.getDate())}`;
}

/** Returns a number that is equal for two instants with the same local date and clock time. */
export function toWallClockMs(timeMs: number): number {
  return timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const { year, monthIndex, day } = getDateParts(date);
  return fromDateParts({ year, monthIndex, day: day + dayCount });
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

/** Returns `to` minus `from` in calendar days. */
export function getDayOffset(from: LocalDate, to: LocalDate): number {
  // Date.parse reads a date-only string as UTC, where every day has 24 hours.
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** A `clockTime` that a clock change skips moves forward; a repeated one is the earlier instant. */
export function combineDateAndTime(date: LocalDate, clockTime: ClockTime): number {
  const { year, monthIndex, day } = getDateParts(date);
  return new Date(year, monthIndex, day, 0, toMinuteOfDay(clockTime)).getTime();
}

export function getDayRange(date: LocalDate): TimeRange {
  const { year, monthIndex, day } = getDateParts(date);
  return {
    startMs: new Date(year, monthIndex, day).getTime(),
    endMs: new Date(year, monthIndex, day + 1).getTime(),
  };
}
