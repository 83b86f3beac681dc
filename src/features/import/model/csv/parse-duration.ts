import { getCell, type Columns } from './columns';

const CLOCK_DURATION_PATTERN = /^(\d+):([0-5]?\d)(?::([0-5]?\d))?$/;
const DECIMAL_PATTERN = /^\d+([.,]\d+)?(e[+-]?\d+)?$/i;
/** A spreadsheet can write 1,000 to 1,440 minutes with a thousands separator. */
const THOUSANDS_PATTERN = /^1[.,'’\s](?=\d{3}(?![\de]))/i;

function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function parseClockDuration(text: string): number {
  const [, hours, minutes, seconds = '0'] = CLOCK_DURATION_PATTERN.exec(text) ?? [];
  return Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
}

/** Returns null without a readable duration. A bare number counts only if its header has a unit. */
export function readDurationMin(cells: readonly string[], columns: Columns): number | null {
  const hoursText = getCell(cells, columns, 'durationHours');
  const hourCount = parseDecimal(hoursText);
  const minuteCount = parseDecimal(
    getCell(cells, columns, 'durationMinutes').replace(THOUSANDS_PATTERN, '1'),
  );
  // Whole hours beside a plain "Minutes" column of under 60 are two parts of one duration.
  const isMinutePart = columns.durationMinutes?.alias === 'minutes' && minuteCount < 60;
  if (isMinutePart && Number.isInteger(hourCount)) return Math.round(hourCount * 60 + minuteCount);

  const clockDurationMin = parseClockDuration(getCell(cells, columns, 'duration') || hoursText);
  const durationMin = [minuteCount, clockDurationMin, hourCount * 60].find(Number.isFinite);
  return durationMin === undefined ? null : Math.round(durationMin);
}
