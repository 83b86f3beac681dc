import { parseCategory, type Category } from '@/domain/categories/category';
import { parseEntry, type Entry } from '@/domain/entries/entry';
import { forEachInSlices, type ProgressReporter } from '@/domain/process-in-slices';
import { CATEGORIES_KEY } from '@/store/storage-keys';

import {
  findDateRange,
  type ImportContext,
  type ImportPlan,
  type SkippedRow,
} from '../import-plan';
import { mergeCategories } from './merge-categories';
import { parseBackup } from './parse-backup';

/**
 * Merges a backup into the stored data without removing an entry. If no entry is stored, the
 * backup's categories and settings take precedence, so that the result equals the original.
 */
export async function planRestore(
  text: string,
  { stored, reportProgress }: ImportContext,
): Promise<ImportPlan> {
  const { preferences, reminders, invalidValues, ...backup } = parseBackup(text);
  const { backupEntries, skippedRows } = await parseEntries(backup.entries, reportProgress);
  const backupCategories = backup.categories.flatMap((record) => parseCategory(record) ?? []);
  const invalidCategories = backup.categories.filter((record) => !parseCategory(record));

  const isLogEmpty = stored.entries.length === 0;
  const candidates = isLogEmpty
    ? [...backupCategories, ...stored.categories]
    : [...stored.categories, ...backupCategories];
  // Built-in categories always exist, so they count against the limit first.
  const { categories, mergedIds } = mergeCategories([
    ...candidates.filter(({ builtIn }) => builtIn),
    ...candidates,
  ]);

  const storedEntriesById = new Map(stored.entries.map((entry) => [entry.id, entry]));
  const entries = backupEntries
    .filter((entry) => isNewerThan(entry, storedEntriesById.get(entry.id)))
    .map((entry) => {
      const categoryId = mergedIds.get(entry.categoryId) ?? entry.categoryId;
      return categoryId === entry.categoryId ? entry : { ...entry, categoryId };
    });

  return {
    source: 'backup',
    entries,
    otherData: {
      categories,
      removedCategoryIds: listIdsMissingFrom(categories, stored.categories),
      invalidValues: [
        ...invalidValues,
        ...invalidCategories.map((record) => ({
          key: CATEGORIES_KEY,
          text: JSON.stringify(record),
        })),
      ],
      ...(isLogEmpty && { preferences, reminders }),
    },
    dateRange: findDateRange(backupEntries),
    updatedCount: entries.filter((entry) => storedEntriesById.has(entry.id)).length,
    duplicateCount: backupEntries.length - entries.length,
    addedCategoryCount: listIdsMissingFrom(stored.categories, categories).length,
    skippedCategoryCount: invalidCategories.length,
    skippedRows,
    truncatedRowNumbers: [],
  };
}

function isNewerThan(entry: Entry, other: Entry | undefined): boolean {
  return !other || Date.parse(entry.updatedAt) > Date.parse(other.updatedAt);
}

function listIdsMissingFrom(
  categories: readonly Category[],
  candidates: readonly Category[],
): string[] {
  const ids = new Set(categories.map(({ id }) => id));
  return candidates.filter(({ id, builtIn }) => !builtIn && !ids.has(id)).map(({ id }) => id);
}

async function parseEntries(
  records: readonly unknown[],
  reportProgress: ProgressReporter,
): Promise<{ backupEntries: Entry[]; skippedRows: SkippedRow[] }> {
  const entriesById = new Map<string, Entry>();
  const skippedRows: SkippedRow[] = [];

  function addRecord(record: unknown, index: number): void {
    const entry = parseEntry(record);
    if (!entry) skippedRows.push({ rowNumber: index + 1, reason: "It's damaged or incomplete." });
    else if (isNewerThan(entry, entriesById.get(entry.id))) entriesById.set(entry.id, entry);
  }

  await forEachInSlices(records, addRecord, reportProgress);
  return { backupEntries: [...entriesById.values()], skippedRows };
}
