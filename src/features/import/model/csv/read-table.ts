import Papa from 'papaparse';

import type { ProgressReporter } from '@/domain/process-in-slices';

import { checkRowCount, ImportError } from '../import-errors';
import { matchColumns, type Columns } from './columns';
import { parseRows, type Dialect, type TableRow } from './parse-rows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const HEADER_SEARCH_LENGTH = 64 * 1024;

type Table = {
  columns: Columns;
  columnCount: number;
  /** Excludes title rows, headers, empty rows and a summary table. */
  rows: TableRow[];
};

type Header = TableRow & { dialect: Dialect; columns: Columns };

export async function readTable(text: string, reportProgress: ProgressReporter): Promise<Table> {
  const header = findHeader(text);
  const isPadded = header.cells.slice(1).every((cell) => cell.startsWith(' '));
  const rows: TableRow[] = [];
  let isInSummary = false;

  function addRow(row: TableRow): void {
    const { rowNumber, cells } = row;
    if (rowNumber <= header.rowNumber || cells.every((cell) => cell.trim() === '')) return;
    checkRowCount(rowNumber - header.rowNumber);

    // Files that were joined together repeat the header.
    if (cells.every((cell, index) => cell === header.cells[index])) isInSummary = false;
    else if (isSummaryHeader(cells)) isInSummary = true;
    else if (!isInSummary)
      rows.push(isPadded ? { ...row, cells: cells.map((cell) => cell.trim()) } : row);
  }

  // A typed file can have a space after each delimiter, which would hide an opening quotation mark.
  const { delimiter } = header.dialect;
  const source = isPadded ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;
  await parseRows(source, header.dialect, addRow, reportProgress);
  return { columns: header.columns, columnCount: header.cells.length, rows };
}

/** The delimiter is the one that yields a header. papaparse's own guess fails on a title row. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const { data, meta } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
    });
    const dialect: Dialect = { delimiter, newline: meta.linebreak === '\r' ? '\r' : '\n' };
    for (const [rowIndex, cells] of data.entries()) {
      const columns = matchColumns(cells);
      if (columns) return { rowNumber: rowIndex + 1, cells, dialect, columns };
    }
  }
  throw new ImportError(
    text.trim() === ''
      ? 'This file is empty.'
      : 'This file has no usable columns. It needs a header row that names a title or project, a start, and an end or duration.',
  );
}

/** aTimeLogger ends its export with a table of totals and percentages. */
function isSummaryHeader(cells: readonly string[]): boolean {
  return (
    cells.some((cell) => /^\s*(%|percent)\s*$/i.test(cell)) &&
    cells.some((cell) => /^\s*duration\s*$/i.test(cell))
  );
}
