import type { CategoryLookup } from '@/domain/categories/category-queries';
import type { Entry } from '@/domain/entries/entry';
import { matchesFilter, type EntryFilter } from '@/domain/entries/entry-filter';
import type { Formatter } from '@/domain/formatting/formatter';
import { countDays, toTimeRange, type DateRange } from '@/domain/time/date-range';
import type { EntryReader } from '@/store/entry-reader';

export const MAX_PDF_DAY_COUNT = 366;

export type ExportFormat = 'csv' | 'pdf';

export type ExportJob = DateRange & EntryFilter & { format: ExportFormat; includesNotes: boolean };

/** Everything that goes into the file. The preview line sums the same `entries`. */
export type ExportContent = {
  job: ExportJob;
  entries: readonly Entry[];
  getCategory: CategoryLookup;
  formatter: Formatter;
};

/** Takes whole entries by their start date, sorted by start. */
export function selectEntries(
  entryReader: EntryReader,
  selection: DateRange & EntryFilter,
): Entry[] {
  return entryReader
    .listStartingIn(toTimeRange(selection))
    .filter((entry) => matchesFilter(entry, selection));
}

export function exceedsPdfLimit(job: ExportJob): boolean {
  return job.format === 'pdf' && countDays(job) > MAX_PDF_DAY_COUNT;
}

export function getFileName({ from, to, format }: ExportJob): string {
  return `done-log_${from}_${to}.${format}`;
}
