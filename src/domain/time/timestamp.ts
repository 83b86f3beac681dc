import { fromMinuteOfDay } from './clock-time';
import { isLocalDate } from './local-date';
import { MINUTE_MS } from './time-range';

const COMMON_YEAR_DAY =
  /(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31/;
const TIME_AND_OFFSET = /(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:[+-][01]\d:[0-5]\d|Z)/;
const TIMESTAMP_PATTERN = new RegExp(
  `^\\d{4}-(?:${COMMON_YEAR_DAY.source})T${TIME_AND_OFFSET.source}$`,
);
const LEAP_DAY_PATTERN = new RegExp(`^\\d{4}-02-29T${TIME_AND_OFFSET.source}$`);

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
  const isValid =
    TIMESTAMP_PATTERN.test(text) || (LEAP_DAY_PATTERN.test(text) && isLocalDate(text.slice(0, 10)));
  return isValid ? Date.parse(text) : NaN;
}
