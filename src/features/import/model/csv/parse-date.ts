import { getMonthName } from '@/domain/formatting/calendar-names';
import type { DateOrder } from '@/domain/formatting/date-order';
import { isLocalDate, type LocalDate } from '@/domain/time/local-date';
import { padNumber } from '@/domain/time/pad-number';

const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*\s+/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})\.?$/;
const DAY_AND_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]+([a-z]{3,})[-/., ]+(\d{4}|\d{2})$/i;
const NAME_AND_DAY_PATTERN = /^([a-z]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d{2})$/i;
/** In `24-05-06` the year can be first or last, so it is not read. */
const AMBIGUOUS_YEAR_PATTERN = /^\d{2}-\d{2}-\d{2}$/;
/** An earlier year is a spreadsheet's zero date or a typing error. */
const MIN_YEAR = 1971;

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) =>
  getMonthName(index, 'long').toLowerCase(),
);

/** `dateOrder` applies only to an all-numeric date that ends in its year. */
export function parseDate(dateText: string, dateOrder: DateOrder): LocalDate | null {
  const text = dateText.replace(WEEKDAY_PREFIX_PATTERN, '');
  if (AMBIGUOUS_YEAR_PATTERN.test(text)) return null;

  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  const dayFirst = (dateOrder === 'dayFirst' && yearLast) || DAY_AND_NAME_PATTERN.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = yearLast ?? NAME_AND_DAY_PATTERN.exec(text);
  return monthFirst && buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);
}

function buildDate(yearText = '', monthText = '', dayText = ''): LocalDate | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const month =
    Number(monthText) ||
    MONTH_NAMES.findIndex((name) => name.startsWith(monthText.toLowerCase())) + 1;
  const date = `${year}-${padNumber(month)}-${padNumber(Number(dayText))}`;
  return year >= MIN_YEAR && isLocalDate(date) ? date : null;
}
