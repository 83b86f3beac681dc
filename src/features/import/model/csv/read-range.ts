import { MAX_DURATION_MIN } from '@/domain/entries/entry-rules';
import { truncateText } from '@/domain/text/code-points';
import { addDays, toWallClockMs, type LocalDate } from '@/domain/time/local-date';
import { DAY_MS, getDurationMin, MINUTE_MS, type TimeRange } from '@/domain/time/time-range';

import { RowError } from '../import-errors';
import { getCell, type Columns } from './columns';
import { readDurationMin } from './parse-duration';
import { parseTime, splitDateAndTime, toRoundedTimeMs, type TimeOfDay } from './parse-time';

const MAX_QUOTED_LENGTH = 40;
/** A spreadsheet can write a bare time with its zero date. */
const ZERO_DATE_PATTERN = /\b(1899|1900|1904|1970)\b/;
/** A duration can exclude breaks, so it may differ this much from the time between start and end. */
const MAX_BREAK_MIN = 180;
const EDGE_FIELDS = {
  start: { date: 'startDate', time: 'startTime' },
  end: { date: 'endDate', time: 'endTime' },
} as const;

type Edge = keyof typeof EDGE_FIELDS;

/** A file has the date and the time in two columns, or both in either one. */
export function readEdgeTexts(
  cells: readonly string[],
  columns: Columns,
  edge: Edge,
): { dateText: string; timeText: string } {
  const fields = EDGE_FIELDS[edge];
  const dateCell = splitDateAndTime(getCell(cells, columns, fields.date));
  if (!columns[fields.time]) return dateCell;

  const timeCellText = getCell(cells, columns, fields.time);
  const timeCell = splitDateAndTime(timeCellText);
  const hasOwnDate =
    timeCell.timeText && timeCell.dateText && !ZERO_DATE_PATTERN.test(timeCell.dateText);
  return {
    dateText: hasOwnDate ? timeCell.dateText : dateCell.dateText,
    timeText: timeCell.timeText || timeCellText,
  };
}

/** Throws RowError when the start or the end cannot be determined. */
export function readRange(
  cells: readonly string[],
  columns: Columns,
  datesByText: Map<string, LocalDate | null>,
): TimeRange {
  const start = readEdgeTexts(cells, columns, 'start');
  const end = readEdgeTexts(cells, columns, 'end');
  const startTime = requireValue(parseTime(start.timeText), 'start time', start.timeText);
  const startDate = requireValue(datesByText.get(start.dateText), 'date', start.dateText);
  const startMs = toRoundedTimeMs(startDate, startTime);
  const durationMin = readDurationMin(cells, columns);
  const rangeByDuration =
    durationMin === null ? null : { startMs, endMs: startMs + durationMin * MINUTE_MS };
  if (end.timeText === '' && rangeByDuration) {
    // A spreadsheet can write a bare date as its midnight.
    if (!columns.startTime && startTime.minuteOfDay === 0)
      throw new RowError('It has no start time.');
    return rangeByDuration;
  }

  const endTime = requireValue(parseTime(end.timeText), 'end time', end.timeText);
  const endDate = end.dateText
    ? requireValue(datesByText.get(end.dateText), 'end date', end.dateText)
    : inferEndDate(startDate, startMs, endTime, durationMin);
  const range = { startMs, endMs: toRoundedTimeMs(endDate, endTime) };
  if (!rangeByDuration) return range;

  const resolvedRange = resolveRepeatedHour(range, rangeByDuration.endMs - startMs);
  const mismatchMin = Math.abs(getDurationMin(resolvedRange) - getDurationMin(rangeByDuration));
  if (end.dateText || mismatchMin === 0) return resolvedRange;
  // This app's column is exact, also when the file was written in a zone with other clock changes.
  if (columns.durationMinutes?.alias === 'durationminutes') return rangeByDuration;
  if (mismatchMin > MAX_BREAK_MIN) throw new RowError('Its end and its duration disagree.');
  return resolvedRange;
}

function requireValue<Value>(value: Value | null | undefined, label: string, text: string): Value {
  if (value) return value;
  throw new RowError(
    text === ''
      ? `It has no ${label}.`
      : `Its ${label} “${truncateText(text, MAX_QUOTED_LENGTH)}” can't be read.`,
  );
}

/** Chooses the date that fits `durationMin` best. Without it, an earlier end is on the next day. */
function inferEndDate(
  startDate: LocalDate,
  startMs: number,
  endTime: TimeOfDay,
  durationMin: number | null,
): LocalDate {
  const sameDayDurationMs = toRoundedTimeMs(startDate, endTime) - startMs;
  if (durationMin === null) return sameDayDurationMs < 0 ? addDays(startDate, 1) : startDate;

  // The cap keeps the date representable. Such a row is skipped as too long either way.
  const durationMs = Math.min(durationMin, 3 * MAX_DURATION_MIN) * MINUTE_MS;
  return addDays(startDate, Math.round((durationMs - sameDayDurationMs) / DAY_MS));
}

/** A clock time that occurs twice was read as the earlier one. The duration can show it is not. */
function resolveRepeatedHour(range: TimeRange, durationMs: number): TimeRange {
  const { startMs, endMs } = range;
  // Rounding both ends can change the duration by a minute.
  const isClose = (firstMs: number, secondMs: number): boolean =>
    Math.abs(firstMs - secondMs) <= MINUTE_MS;
  if (isClose(endMs - startMs, durationMs)) return range;

  if (isClose(toWallClockMs(startMs + durationMs), toWallClockMs(endMs)))
    return { startMs, endMs: startMs + durationMs };
  if (isClose(toWallClockMs(endMs - durationMs), toWallClockMs(startMs)))
    return { startMs: endMs - durationMs, endMs };
  return range;
}
