import { fromMinuteOfDay } from './clock-time';
import { isLocalDate } from './local-date';
import { MINUTE_MS } from './time-range';

const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-][01]\d:[0-5]\d)$/;
const LAST_DAY_IN_EVERY_MONTH = '28';

/** Formats `timeMs` as ISO 8601 local time with its offset: `2027-01-07T14:00:00+01:00`. */
export function formatTimestamp(timeMs: number): string {
  const offsetMin = -Math.round(new Date(timeMs).getTimezoneOffset());
  const localTime = new Date(timeMs + offsetMin * MINUTE_MS).toISOString().slice(0, 19);
  return `${localTime}${offsetMin < 0 ? '-' : '+'}${fromMinuteOfDay(Math.abs(offsetMin))}`;
}

/**
 * Parses an ISO 8601 timestamp that has an offset, and returns NaN for any other text.
 * `Date.parse` alone is not enough: on Hermes it does not range-check the fields.
 */
export function parseTimestamp(text: string): number {
  if (!TIMESTAMP_PATTERN.test(text)) return NaN;
  const dateExists = text.slice(8, 10) <= LAST_DAY_IN_EVERY_MONTH || isLocalDate(text.slice(0, 10));
  return dateExists ? Date.parse(text) : NaN;
}
