import type { Entry } from '@/domain/entries/entry';
import type { DateOrder } from '@/domain/formatting/date-order';
import type { ProgressReporter } from '@/domain/process-in-slices';
import type { DateRange } from '@/domain/time/date-range';
import { toLocalDate } from '@/domain/time/local-date';
import type { TimeRange } from '@/domain/time/time-range';
import type { ImportedData } from '@/store/actions';
import type { Snapshot } from '@/store/snapshot';

/** Marks an entry whose category the user chooses in the preview. */
export const UNASSIGNED_CATEGORY_ID = '';

/** For CSV, `rowNumber` is as a spreadsheet shows it. For a backup, it counts entries from 1. */
export type SkippedRow = { rowNumber: number; reason: string };

export type ImportContext = {
  stored: Snapshot;
  nowMs: number;
  /** The user's answer to an AmbiguousDatesError. */
  dateOrder?: DateOrder;
  generateUuid: () => string;
  reportProgress: ProgressReporter;
};

/** What importing a file would change. Nothing is written until the plan is committed. */
export type ImportPlan = {
  source: 'backup' | 'csv';
  /** In file order. An entry can have UNASSIGNED_CATEGORY_ID, which `completePlan` replaces. */
  entries: Entry[];
  /** `categories` lists every category that exists after the import. */
  otherData: Omit<ImportedData, 'entries'> & Pick<Snapshot, 'categories'>;
  /** The start dates of the file's usable entries. Null when there are none. */
  dateRange: DateRange | null;
  /** How many of `entries` replace a stored entry. The others are new. */
  updatedCount: number;
  /** Entries that are already stored. */
  duplicateCount: number;
  addedCategoryCount: number;
  skippedCategoryCount: number;
  skippedRows: SkippedRow[];
  /** Rows whose notes are cut to the length limit. */
  truncatedRowNumbers: number[];
};

export function findDateRange(ranges: readonly TimeRange[]): DateRange | null {
  if (ranges.length === 0) return null;
  const firstMs = ranges.reduce((earliest, { startMs }) => Math.min(earliest, startMs), Infinity);
  const lastMs = ranges.reduce((latest, { startMs }) => Math.max(latest, startMs), -Infinity);
  return { from: toLocalDate(firstMs), to: toLocalDate(lastMs) };
}

/** Returns the data to commit, with the unassigned entries in the category `categoryId`. */
export function completePlan(
  plan: ImportPlan,
  categoryId: string,
): ImportedData & { entries: Entry[] } {
  const entries = plan.entries.map((entry) =>
    entry.categoryId === UNASSIGNED_CATEGORY_ID ? { ...entry, categoryId } : entry,
  );
  return { ...plan.otherData, entries };
}
