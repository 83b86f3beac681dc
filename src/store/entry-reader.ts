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
    return months
      .filter((month) => month >= firstMonth && month <= lastMonth)
      .flatMap((month) => readMonth(month).filter((entry) => containsTime(range, entry.startMs)));
  }

  function listOverlapping({ startMs, endMs }: TimeRange): Entry[] {
    const earliestStartMs = startMs - MAX_DURATION_MIN * MINUTE_MS;
    const candidates = listStartingIn({ startMs: earliestStartMs, endMs });
    return candidates.filter((entry) => entry.endMs > startMs);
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
