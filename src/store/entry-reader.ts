import type { Entry } from '@/domain/entries/entry';
import { MAX_DURATION_MIN } from '@/domain/entries/entry-rules';
import { containsTime, MINUTE_MS, type TimeRange } from '@/domain/time/time-range';
import { yieldToEventLoop } from '@/domain/process-in-slices';

import { toUtcMonth, type UtcMonth } from './storage-keys';

/**
 * Queries over the stored entries. Results are sorted by start. The store publishes a new reader
 * after each commit that changes entries, so a reader is a valid `useMemo` dependency.
 */
export type EntryReader = {
  /** The months that have a storage key, oldest first. */
  months: readonly UtcMonth[];
  readMonth: (month: UtcMonth) => readonly Entry[];
  listStartingIn: (range: TimeRange) => Entry[];
  listOverlapping: (range: TimeRange) => Entry[];
  findById: (entryId: string) => Entry | null;
  /** Visits every month, newest first, and yields before each. Stops when `signal` aborts. */
  scanMonths: (
    visitMonth: (monthEntries: readonly Entry[]) => void,
    signal?: AbortSignal,
  ) => Promise<void>;
};

export type MonthSource = {
  listMonths: () => UtcMonth[];
  readMonth: (month: UtcMonth) => readonly Entry[];
  findById: (entryId: string) => Entry | null;
};

export function createEntryReader(source: MonthSource): EntryReader {
  const months = source.listMonths();
  const { readMonth, findById } = source;

  function listStartingIn(range: TimeRange): Entry[] {
    const firstMonth = toUtcMonth(range.startMs);
    const lastMonth = toUtcMonth(range.endMs - 1);
    const monthEntries = months
      .filter((month) => month >= firstMonth && month <= lastMonth)
      .map((month) => {
        const isPartial = month === firstMonth || month === lastMonth;
        return isPartial
          ? readMonth(month).filter((entry) => containsTime(range, entry.startMs))
          : readMonth(month);
      });
    return ([] as Entry[]).concat(...monthEntries);
  }

  function listOverlapping(range: TimeRange): Entry[] {
    const lookback = {
      startMs: range.startMs - MAX_DURATION_MIN * MINUTE_MS,
      endMs: range.startMs,
    };
    const continuedEntries = listStartingIn(lookback).filter(
      (entry) => entry.endMs > range.startMs,
    );
    return continuedEntries.concat(listStartingIn(range));
  }

  async function scanMonths(
    visitMonth: (monthEntries: readonly Entry[]) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    for (const month of [...months].reverse()) {
      await yieldToEventLoop();
      if (signal?.aborted) return;
      visitMonth(readMonth(month));
    }
  }

  return { months, readMonth, listStartingIn, listOverlapping, findById, scanMonths };
}
