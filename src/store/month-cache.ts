import { compareByStart, parseEntry, type Entry } from '@/domain/entries/entry';

import type { MonthSource } from './entry-reader';
import type { JsonStorage } from './json-storage';
import type { ReplicatedStorage } from './replicated-storage';
import { ENTRIES_KEY_PREFIX, getMonthKey, type UtcMonth } from './storage-keys';

/** Parses and validates each month on first use. It never evicts a month. */
export type MonthCache = MonthSource & {
  /** Searches only the months already read, which hold every entry that a caller has seen. */
  listCachedMonthsWith: (entryIds: string[]) => UtcMonth[];
  /** Searches the raw text for an entry or category ID, which is much faster than parsing it. */
  listMonthsMentioning: (id: string) => UtcMonth[];
  /** Returns the months that can hold `entryId`, read or not. */
  listCandidateMonths: (entryId: string) => UtcMonth[];
  replaceMonth: (month: UtcMonth, entries: readonly Entry[]) => void;
};

export function createMonthCache(storage: ReplicatedStorage, jsonStorage: JsonStorage): MonthCache {
  const entriesByMonth = new Map<UtcMonth, readonly Entry[]>();

  function listMonths(): UtcMonth[] {
    return storage
      .listKeys()
      .filter((key) => key.startsWith(ENTRIES_KEY_PREFIX))
      .map((key) => key.slice(ENTRIES_KEY_PREFIX.length))
      .sort();
  }

  function readMonth(month: UtcMonth): readonly Entry[] {
    let entries = entriesByMonth.get(month);
    if (!entries) {
      entries = jsonStorage.readList(getMonthKey(month), parseEntry).sort(compareByStart);
      entriesByMonth.set(month, entries);
    }
    return entries;
  }

  function listCachedMonthsWith(entryIds: string[]): UtcMonth[] {
    const ids = new Set(entryIds);
    const cachedMonths = [...entriesByMonth.keys()];
    return cachedMonths.filter((month) => readMonth(month).some((entry) => ids.has(entry.id)));
  }

  function listMonthsMentioning(id: string): UtcMonth[] {
    const quotedId = JSON.stringify(id);
    return listMonths().filter((month) =>
      storage.getString(getMonthKey(month))?.includes(quotedId),
    );
  }

  function listCandidateMonths(entryId: string): UtcMonth[] {
    const cachedMonths = listCachedMonthsWith([entryId]);
    return cachedMonths.length > 0 ? cachedMonths : listMonthsMentioning(entryId);
  }

  function findById(entryId: string): Entry | null {
    const candidates = listCandidateMonths(entryId).flatMap(readMonth);
    return candidates.find((entry) => entry.id === entryId) ?? null;
  }

  return {
    listMonths,
    readMonth,
    findById,
    listCachedMonthsWith,
    listMonthsMentioning,
    listCandidateMonths,
    replaceMonth: (month, entries) => entriesByMonth.set(month, entries),
  };
}
