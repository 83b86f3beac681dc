import { combineDateAndTime, toLocalDate, type LocalDate } from '../time/local-date';
import { floorToMinutes, HOUR_MS, MINUTE_MS, type TimeRange } from '../time/time-range';
import type { Entry } from './entry';

const DEFAULT_DURATION_MS = 30 * MINUTE_MS;
const MAX_CONTINUATION_GAP_MS = 3 * HOUR_MS;
const END_ROUNDING_MIN = 5;

/** Returns the entry with the latest end. */
export function findLatestEntry(entries: readonly Entry[]): Entry | null {
  return entries.reduce<Entry | null>(
    (latest, entry) => (latest === null || entry.endMs >= latest.endMs ? entry : latest),
    null,
  );
}

/** Returns the times that a new entry on `date` starts with. A future `date` counts as today. */
export function getDefaultRange(
  date: LocalDate,
  todayEntries: readonly Entry[],
  nowMs: number,
): TimeRange {
  if (date < toLocalDate(nowMs)) {
    return { startMs: combineDateAndTime(date, '09:00'), endMs: combineDateAndTime(date, '09:30') };
  }

  const latestEndMs = findLatestEntry(todayEntries)?.endMs ?? -Infinity;
  const currentMinuteMs = floorToMinutes(nowMs);
  const roundedEndMs = floorToMinutes(nowMs, END_ROUNDING_MIN);
  const endMs = latestEndMs >= roundedEndMs ? currentMinuteMs : roundedEndMs;
  const continuesLatestEntry =
    latestEndMs < endMs && currentMinuteMs - latestEndMs <= MAX_CONTINUATION_GAP_MS;
  return { startMs: continuesLatestEntry ? latestEndMs : endMs - DEFAULT_DURATION_MS, endMs };
}
