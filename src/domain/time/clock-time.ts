import { padNumber } from './pad-number';
import { MINUTE_MS, type TimeRange } from './time-range';

/** A time of day, `HH:mm`, on the 24-hour clock. */
export type ClockTime = string;

export const MINUTES_PER_DAY = 1440;

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function toMinuteOfDay(clockTime: ClockTime): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** A `minuteOfDay` outside 0–1439 wraps around midnight. */
export function fromMinuteOfDay(minuteOfDay: number): ClockTime {
  const wrappedMinute = ((minuteOfDay % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padNumber(Math.floor(wrappedMinute / 60))}:${padNumber(wrappedMinute % 60)}`;
}

/** Returns the time of day at `timeMs` in the device's time zone. */
export function toClockTime(timeMs: number): ClockTime {
  const time = new Date(timeMs);
  return `${padNumber(time.getHours())}:${padNumber(time.getMinutes())}`;
}

/**
 * Calls `visitHour` for each part of `range` that lies within one local clock hour.
 * `range` must start and end on whole minutes.
 */
export function forEachClockHour(
  range: TimeRange,
  visitHour: (hour: number, part: TimeRange) => void,
): void {
  let startMs = range.startMs;
  while (startMs < range.endMs) {
    // Adding elapsed minutes always advances. Setting the hour does not, in a repeated hour.
    const start = new Date(startMs);
    const endMs = Math.min(range.endMs, startMs + (60 - start.getMinutes()) * MINUTE_MS);
    visitHour(start.getHours(), { startMs, endMs });
    startMs = endMs;
  }
}
