import { createEntry, type Entry } from '@/domain/entries/entry';
import { createStageReporter, forEachInSlices } from '@/domain/process-in-slices';
import { toWallClockMs } from '@/domain/time/local-date';

import {
  findDateRange,
  UNASSIGNED_CATEGORY_ID,
  type ImportContext,
  type ImportPlan,
} from '../import-plan';
import { createProjectCategories } from './project-categories';
import { readRecords, type CsvRecord } from './read-records';

/** Uses the clock time, because CSV without offsets cannot tell the two passes of a repeated hour. */
function getDuplicateKey({ startMs, endMs, title }: Entry | CsvRecord): string {
  return `${toWallClockMs(startMs)} ${endMs - startMs} ${title}`;
}

export async function planCsvImport(text: string, context: ImportContext): Promise<ImportPlan> {
  const { stored, nowMs, generateUuid, reportProgress } = context;
  const { records, skippedRows } = await readRecords(text, {
    ...context,
    reportProgress: createStageReporter(reportProgress, 0, 0.6),
  });

  const storedCategoryIdsByKey = new Map<string, string[]>();
  function indexStoredEntry(entry: Entry): void {
    const key = getDuplicateKey(entry);
    const categoryIds = storedCategoryIdsByKey.get(key) ?? [];
    if (!categoryIds.includes(entry.categoryId))
      storedCategoryIdsByKey.set(key, [...categoryIds, entry.categoryId]);
  }
  await forEachInSlices(
    stored.entries,
    indexStoredEntry,
    createStageReporter(reportProgress, 0.6, 0.7),
  );

  const { categories, getCategoryId } = createProjectCategories(stored, generateUuid);
  const entries: Entry[] = [];
  const truncatedRowNumbers: number[] = [];
  function addRecord(record: CsvRecord): void {
    const categoryId = getCategoryId(record.projectName);
    const storedIds = storedCategoryIdsByKey.get(getDuplicateKey(record));
    // An unassigned row matches any category, since an earlier import can have chosen any.
    if (storedIds && (categoryId === UNASSIGNED_CATEGORY_ID || storedIds.includes(categoryId)))
      return;

    entries.push(createEntry(generateUuid(), { ...record, categoryId }, nowMs));
    if (record.areNotesTruncated) truncatedRowNumbers.push(record.rowNumber);
  }
  await forEachInSlices(records, addRecord, createStageReporter(reportProgress, 0.7, 1));

  return {
    source: 'csv',
    entries,
    otherData: { categories },
    dateRange: findDateRange(records),
    updatedCount: 0,
    duplicateCount: records.length - entries.length,
    addedCategoryCount: categories.length - stored.categories.length,
    skippedCategoryCount: 0,
    skippedRows,
    truncatedRowNumbers,
  };
}
