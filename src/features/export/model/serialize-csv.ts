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
const PLAIN_WORDS_PATTERN = /^[^\s'",=+\-@][^",\r\n]*$/;

/** Returns the file's text in consecutive parts. */
export async function serializeCsv(
  entries: readonly Entry[],
  getCategory: CategoryLookup,
  includesNotes: boolean,
): Promise<string[]> {
  const textParts = [BYTE_ORDER_MARK + HEADER + NEWLINE];

  function formatRow(entry: Entry): string {
    const times = `${toLocalDate(entry.startMs)},${toClockTime(entry.startMs)},${toClockTime(entry.endMs)}`;
    const title = formatCell(entry.title);
    const category = formatCell(getCategory(entry.categoryId).name);
    const highImpact = entry.highImpact ? 'yes' : 'no';
    const notes = includesNotes ? formatCell(entry.notes) : '';
    return `${times},${entry.durationMin},${title},${category},${highImpact},${notes}${NEWLINE}`;
  }

  await processInSlices(entries, (slice) => textParts.push(slice.map(formatRow).join('')));
  return textParts;
}

/** Most cells are plain words. Passing those through papaparse too would double the export time. */
function formatCell(text: string): string {
  if (text === '' || PLAIN_WORDS_PATTERN.test(text)) return text;
  return Papa.unparse([[text]], { escapeFormulae: FORMULA_PATTERN });
}
