import { fromMinuteOfDay, MINUTES_PER_DAY } from '@/domain/time/clock-time';
import { addDays, combineDateAndTime, type LocalDate } from '@/domain/time/local-date';
import { DAY_MS, MINUTE_MS } from '@/domain/time/time-range';

/** Matches where the time begins in a cell that can start with a date. */
const TIME_START_PATTERN = /(?:^|[\s,]+(?:at\s+)?|T)(?=\d{1,2}(?::\d|\s*[ap]\.?m\b))/i;
const TIME_PATTERN =
  /^(\d{1,2})(?::([0-5]?\d)(?::([0-5]?\d)(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(.*)$/i;
const OFFSET_PATTERN = /^(?:Z|UTC|GMT)?(?:([+-])([01]?\d)(?::?([0-5]\d))?)?$/i;

/** A spreadsheet cell without a date format: days since 30 December 1899, with a fraction. */
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

export type TimeOfDay = {
  /** Up to 1440, for `24:00`. */
  minuteOfDay: number;
  seconds: number;
  /** Null for the device's zone. */
  offsetMin: number | null;
};

/** Splits a cell that holds a date, a time or both. A missing part is empty. */
export function splitDateAndTime(text: string): { dateText: string; timeText: string } {
  if (SERIAL_PATTERN.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
    const timestamp = new Date(SERIAL_EPOCH_MS + seconds * 1000).toISOString();
    return { dateText: timestamp.slice(0, 10), timeText: timestamp.slice(11, 19) };
  }

  const match = TIME_START_PATTERN.exec(text);
  if (!match) return { dateText: text, timeText: '' };
  return {
    dateText: text.slice(0, match.index),
    timeText: text.slice(match.index + match[0].length),
  };
}

export function parseTime(timeText: string): TimeOfDay | null {
  const [, hourText, minuteText, secondText = '0', meridiem, offsetText = ''] =
    TIME_PATTERN.exec(timeText) ?? [];
  const offset = OFFSET_PATTERN.exec(offsetText);
  // A bare number could be a count of hours, or a spreadsheet's serial time.
  if (!offset || (minuteText === undefined && !meridiem)) return null;

  let hour = Number(hourText);
  if (meridiem) {
    if (hour > 12) return null;
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const minuteOfDay = hour * 60 + Number(minuteText ?? 0);
  if (minuteOfDay > MINUTES_PER_DAY) return null;

  const [, sign, offsetHours = '0', offsetMinutes = '0'] = offset;
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  return {
    minuteOfDay,
    seconds: Number(secondText),
    offsetMin: offsetText === '' ? null : offsetMin,
  };
}

/** Returns the instant of `time` on `date`, rounded to the nearest minute. */
export function toRoundedTimeMs(
  date: LocalDate,
  { minuteOfDay, seconds, offsetMin }: TimeOfDay,
): number {
  const roundingMs = seconds >= 30 ? MINUTE_MS : 0;
  // Date.parse reads a date-only string as midnight UTC.
  if (offsetMin !== null)
    return Date.parse(date) + (minuteOfDay - offsetMin) * MINUTE_MS + roundingMs;
  const localDate = minuteOfDay === MINUTES_PER_DAY ? addDays(date, 1) : date;
  return combineDateAndTime(localDate, fromMinuteOfDay(minuteOfDay)) + roundingMs;
}
