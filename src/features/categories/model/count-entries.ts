import type { EntryReader } from '@/store/entry-reader';

/** Counts the entries of each category ID, a month at a time. */
export async function countEntriesByCategory(
  entryReader: EntryReader,
  signal?: AbortSignal,
): Promise<Map<string, number>> {
  const entryCounts = new Map<string, number>();
  await entryReader.scanMonths((entries) => {
    for (const { categoryId } of entries) {
      entryCounts.set(categoryId, (entryCounts.get(categoryId) ?? 0) + 1);
    }
  }, signal);
  return entryCounts;
}
