import Papa from 'papaparse';

import type { CategoryLookup } from '@/domain/categories/category-queries';
import type { Entry } from '@/domain/entries/entry';
import { processInSlices } from '@/domain/process-in-slices';
import { FORMULA_PATTERN } from '@/domain/text/formula-guard';
import { toClockTime } from '@/domain/time/clock-time';
import { toLocalDate } from '@/domain/time/local-date';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = 'date,start,end,duration_minutes,title,category,high_impact,notes';
const NEWLINE = '\r\n';

/** Returns the file's text in consecutive parts. */
export async function serializeCsv(
  entries: readonly Entry[],
  getCategory: CategoryLookup,
  includesNotes: boolean,
): Promise<string[]> {
  const textParts = [BYTE_ORDER_MARK + HEADER + NEWLINE];
  await processInSlices(entries, (slice) => {
    const rows = slice.map((entry) => [
      toLocalDate(entry.startMs),
      toClockTime(entry.startMs),
      toClockTime(entry.endMs),
      entry.durationMin,
      entry.title,
      getCategory(entry.categoryId).name,
      entry.highImpact ? 'yes' : 'no',
      includesNotes ? entry.notes : '',
    ]);
    textParts.push(
      Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }) + NEWLINE,
    );
  });
  return textParts;
}
