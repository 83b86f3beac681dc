import Papa from 'papaparse';

import type { ProgressReporter } from '@/domain/process-in-slices';

import { ImportError } from '../import-errors';

const CHUNK_LENGTH = 64 * 1024;

export type TableRow = { rowNumber: number; cells: string[]; hasStrayQuote?: boolean };

/** A `newline` of LF also reads CRLF, so that one file can mix the two. */
export type Dialect = { delimiter: string; newline: '\n' | '\r' };

type ParsedRow = Papa.ParseStepResult<string[]>;

/** Parses `text`, which has no byte order mark, a chunk at a time. */
export async function parseRows(
  text: string,
  dialect: Dialect,
  visitRow: (row: TableRow) => void,
  reportProgress: ProgressReporter,
): Promise<void> {
  let rowNumber = 0;
  let nextRowOffset = 0;

  while (nextRowOffset < text.length) {
    const chunkOffset = nextRowOffset;
    await reportProgress(chunkOffset / text.length);
    const rows = parseChunk(text, chunkOffset, dialect);
    for (const { data: cells, errors, meta } of rows) {
      rowNumber += 1;
      const hasStrayQuote = errors.length > 0;
      // Later rows have merged into one cell, so skipping only this row would lose them.
      if (hasStrayQuote && cells.some((cell) => cell.includes(dialect.newline))) {
        throw new ImportError(`Row ${rowNumber} has a quotation mark that isn't closed properly.`);
      }
      nextRowOffset = chunkOffset + meta.cursor;
      // The CR of a CRLF stays in the last cell, unless that cell is quoted.
      const isLastCellQuoted = /"\r?\n?$/.test(text.substring(nextRowOffset - 3, nextRowOffset));
      if (!isLastCellQuoted) cells.push((cells.pop() ?? '').replace(/\r$/, ''));
      visitRow({ rowNumber, cells, hasStrayQuote });
    }
    if (rows.length === 0) return;
  }
}

/** Returns the complete rows in the chunk at `offset`. The chunk grows until it holds one. */
function parseChunk(text: string, offset: number, dialect: Dialect): ParsedRow[] {
  for (let length = CHUNK_LENGTH; ; length *= 2) {
    const rows: ParsedRow[] = [];
    Papa.parse<string[]>(text.slice(offset, offset + length), {
      ...dialect,
      step: (row) => rows.push(row),
    });
    if (offset + length >= text.length) return rows;
    if (rows.length > 1) return rows.slice(0, -1);
  }
}
