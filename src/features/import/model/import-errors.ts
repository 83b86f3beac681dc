import type { LocalDate } from '@/domain/time/local-date';

/** A file that cannot be imported. The user reads the message. */
export class ImportError extends Error {}

/** A row that cannot be imported. The user reads the message beside its row number. */
export class RowError extends Error {}

/** The first ambiguous date in a file, and its meaning in each order. */
export type DateExample = { text: string; dayFirst: LocalDate; monthFirst: LocalDate };

/** A file that can be imported only once the user gives the order of day and month. */
export class AmbiguousDatesError extends ImportError {
  readonly example: DateExample;

  constructor(example: DateExample) {
    super(`Dates like “${example.text}” don't show whether the day or the month comes first.`);
    this.example = example;
  }
}

const MAX_ROW_COUNT = 500_000;

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportError('This file has over 500,000 rows. Split it into smaller files.');
  }
}
