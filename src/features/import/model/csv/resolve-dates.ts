import type { DateOrder } from '@/domain/formatting/date-order';
import type { LocalDate } from '@/domain/time/local-date';

import { AmbiguousDatesError, ImportError } from '../import-errors';
import { parseDate } from './parse-date';

type Reading = { text: string } & Record<DateOrder, LocalDate | null>;

/** Parses every date text of one file in a single order. An unreadable text maps to null. */
export function resolveDates(
  dateTexts: Set<string>,
  chosenOrder?: DateOrder,
): Map<string, LocalDate | null> {
  checkYearPosition([...dateTexts].filter(Boolean));
  const readings = [...dateTexts].map((text) => ({
    text,
    dayFirst: parseDate(text, 'dayFirst'),
    monthFirst: parseDate(text, 'monthFirst'),
  }));
  const dateOrder = chosenOrder ?? detectDateOrder(readings);
  return new Map(readings.map((reading) => [reading.text, reading[dateOrder]]));
}

/** A two-digit year is read as the last part. If the first part varies less, that is the year. */
function checkYearPosition(dateTexts: readonly string[]): void {
  if (!dateTexts.every((text) => /^\d\d[/.]\d\d[/.]\d\d$/.test(text))) return;
  const firstParts = new Set(dateTexts.map((text) => text.slice(0, 2)));
  const lastParts = new Set(dateTexts.map((text) => text.slice(-2)));
  if (firstParts.size < lastParts.size) {
    throw new ImportError(
      `Dates like “${dateTexts[0]}” don't show which part is the year. Write the year with four digits.`,
    );
  }
}

function detectDateOrder(readings: readonly Reading[]): DateOrder {
  const onlyDayFirst = readings.find(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const onlyMonthFirst = readings.find(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (onlyDayFirst && onlyMonthFirst) {
    throw new ImportError(
      `This file mixes dates with the day first (“${onlyDayFirst.text}”) and the month first (“${onlyMonthFirst.text}”). Write them all the same way.`,
    );
  }
  if (onlyDayFirst) return 'dayFirst';
  if (onlyMonthFirst) return 'monthFirst';

  for (const { text, dayFirst, monthFirst } of readings) {
    // Every region that separates a year-last date with dots writes the day first.
    if (dayFirst && monthFirst && dayFirst !== monthFirst && !text.includes('.')) {
      throw new AmbiguousDatesError({ text, dayFirst, monthFirst });
    }
  }
  return 'dayFirst';
}
