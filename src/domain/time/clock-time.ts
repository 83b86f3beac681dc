import { padNumber } from './pad-number';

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
