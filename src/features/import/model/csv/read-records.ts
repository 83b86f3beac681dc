import { findTimeError, type TimeError } from '@/domain/entries/entry-rules';
import { createStageReporter, forEachInSlices } from '@/domain/process-in-slices';
import type { TimeRange } from '@/domain/time/time-range';

import { ImportError, RowError } from '../import-errors';
import type { ImportContext, SkippedRow } from '../import-plan';
import type { TableRow } from './parse-rows';
import { readEdgeTexts, readRange } from './read-range';
import { readTable } from './read-table';
import { readTextFields, type TextFields } from './read-text-fields';
import { resolveDates } from './resolve-dates';

const TIME_ERROR_REASONS: Record<TimeError, string> = {
  endNotAfterStart: 'It lasts under a minute.',
  tooLong: 'It lasts over 24 hours.',
  inFuture: 'It ends in the future.',
};

export type CsvRecord = TextFields & TimeRange & { rowNumber: number };

/** Reads each data row of a CSV file into a record, or into a skipped row with its reason. */
export async function readRecords(
  text: string,
  {
    nowMs,
    dateOrder,
    reportProgress,
  }: Pick<ImportContext, 'nowMs' | 'dateOrder' | 'reportProgress'>,
): Promise<{ records: CsvRecord[]; skippedRows: SkippedRow[] }> {
  const { columns, columnCount, rows } = await readTable(
    text,
    createStageReporter(reportProgress, 0, 0.25),
  );
  if (rows.length === 0) throw new ImportError('This file has a header, but no rows below it.');

  const dateTexts = new Set<string>();
  function collectDateTexts({ cells }: TableRow): void {
    dateTexts.add(readEdgeTexts(cells, columns, 'start').dateText);
    dateTexts.add(readEdgeTexts(cells, columns, 'end').dateText);
  }
  await forEachInSlices(rows, collectDateTexts, createStageReporter(reportProgress, 0.25, 0.4));
  const datesByText = resolveDates(dateTexts, dateOrder);

  const records: CsvRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  function addRow(row: TableRow): void {
    const { rowNumber, cells } = row;
    try {
      checkCellCount(row, columnCount);
      const range = readRange(cells, columns, datesByText);
      checkRange(range, nowMs);
      records.push({ rowNumber, ...range, ...readTextFields(cells, columns) });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ rowNumber, reason: error.message });
    }
  }
  await forEachInSlices(rows, addRow, createStageReporter(reportProgress, 0.4, 1));

  return { records, skippedRows };
}

function checkCellCount({ cells, hasStrayQuote }: TableRow, columnCount: number): void {
  if (hasStrayQuote && cells.length !== columnCount)
    throw new RowError("It has a quotation mark that isn't closed properly.");
  if (cells.slice(columnCount).some((cell) => cell.trim() !== '')) {
    throw new RowError('It has more columns than the header.');
  }
}

function checkRange(range: TimeRange, nowMs: number): void {
  if (range.endMs < range.startMs) throw new RowError('It ends before it starts.');
  const timeError = findTimeError(range, nowMs);
  if (timeError) throw new RowError(TIME_ERROR_REASONS[timeError]);
}
