import type { Entry } from '@/domain/entries/entry';
import { matchesFilter, type EntryFilter } from '@/domain/entries/entry-filter';
import { foldText } from '@/domain/text/fold-text';
import type { EntryReader } from '@/store/entry-reader';

/** An entry matches when its title or notes contain every one of the folded `terms`. */
export type SearchQuery = EntryFilter & { terms: readonly string[] };

export type SearchResults = {
  query: SearchQuery;
  /** Newest first. */
  entries: readonly Entry[];
  durationMin: number;
  isComplete: boolean;
};

/** Rendering costs more than scanning a month, so partial results are reported at this rate. */
const REPORT_INTERVAL_MS = 250;

export function parseTerms(text: string): string[] {
  return foldText(text).split(/\s+/).filter(Boolean);
}

function matchesQuery(entry: Entry, query: SearchQuery): boolean {
  if (!matchesFilter(entry, query)) return false;
  const text = foldText(`${entry.title}\n${entry.notes}`);
  return query.terms.every((term) => text.includes(term));
}

/** Scans every month. Reports the first matches at once, more at intervals, and the final result. */
export async function searchEntries(
  entryReader: EntryReader,
  query: SearchQuery,
  onResults: (results: SearchResults) => void,
  signal: AbortSignal,
): Promise<void> {
  const entries: Entry[] = [];
  let durationMin = 0;
  let lastReportMs = -Infinity;

  await entryReader.scanMonths((monthEntries) => {
    const matches = monthEntries.filter((entry) => matchesQuery(entry, query)).reverse();
    for (const entry of matches) {
      entries.push(entry);
      durationMin += entry.durationMin;
    }
    if (matches.length > 0 && performance.now() - lastReportMs >= REPORT_INTERVAL_MS) {
      lastReportMs = performance.now();
      onResults({ query, entries: entries.slice(), durationMin, isComplete: false });
    }
  }, signal);

  if (!signal.aborted) onResults({ query, entries, durationMin, isComplete: true });
}
