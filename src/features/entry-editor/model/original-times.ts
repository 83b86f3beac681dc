import type { Entry } from '@/domain/entries/entry';
import type { Formatter } from '@/domain/formatting/formatter';
import { formatTimestamp } from '@/domain/time/timestamp';

/** Returns `Logged as 10:00–11:15 (UTC+1)`, or null when the entry has the current zone's offset. */
export function describeOriginalTimes(entry: Entry, formatter: Formatter): string | null {
  const storedOffset = formatOffset(entry.startAt);
  if (storedOffset === formatOffset(formatTimestamp(entry.startMs))) return null;

  const [start, end] = [entry.startAt, entry.endAt].map((timestamp) =>
    formatter.formatClockTime(timestamp.slice(11, 16)),
  );
  return `Logged as ${start}–${end} (${storedOffset})`;
}

/** `UTC`, `UTC+1` or `UTC-3:30`. */
function formatOffset(timestamp: string): string {
  const [, sign, hours = '00', minutes = '00'] = /([+-])(\d\d):(\d\d)$/.exec(timestamp) ?? [];
  if (hours === '00' && minutes === '00') return 'UTC';
  return `UTC${sign}${Number(hours)}${minutes === '00' ? '' : `:${minutes}`}`;
}
