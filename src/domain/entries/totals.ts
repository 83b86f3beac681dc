import { clipRange, getDurationMin, type TimeRange } from '../time/time-range';
import type { Entry } from './entry';
import { calculatePercentages } from './percentages';

export type CategoryTotal = { categoryId: string; durationMin: number; percent: number };

export type Totals = {
  durationMin: number;
  entryCount: number;
  highImpactCount: number;
  /** Sorted by descending duration. */
  categoryTotals: CategoryTotal[];
};

const UNBOUNDED_RANGE: TimeRange = { startMs: -Infinity, endMs: Infinity };

/**
 * Sums the minutes inside `range`, and counts the entries that start inside it.
 * Without `range`, every entry counts in full.
 */
export function calculateTotals(entries: readonly Entry[], range = UNBOUNDED_RANGE): Totals {
  const minutesByCategoryId = new Map<string, number>();
  let durationMin = 0;
  let entryCount = 0;
  let highImpactCount = 0;

  for (const entry of entries) {
    const clippedMin = getDurationMin(clipRange(entry, range));
    if (clippedMin === 0) continue;
    durationMin += clippedMin;
    const previousMin = minutesByCategoryId.get(entry.categoryId) ?? 0;
    minutesByCategoryId.set(entry.categoryId, previousMin + clippedMin);
    if (entry.startMs >= range.startMs) {
      entryCount += 1;
      if (entry.highImpact) highImpactCount += 1;
    }
  }

  const categoryTotals = rankCategories(minutesByCategoryId);
  return { durationMin, entryCount, highImpactCount, categoryTotals };
}

function rankCategories(minutesByCategoryId: Map<string, number>): CategoryTotal[] {
  const rows = [...minutesByCategoryId]
    .map(([categoryId, durationMin]) => ({ categoryId, durationMin }))
    .sort((first, second) => second.durationMin - first.durationMin);
  const percentages = calculatePercentages(rows.map((row) => row.durationMin));
  return rows.map((row, rowIndex) => ({ ...row, percent: percentages[rowIndex] ?? 0 }));
}

export type ShareRange = { categoryId: string; startRatio: number; endRatio: number };

/** Lays the category shares end to end from 0 to 1, as around a ring. */
export function listShareRanges(totals: Totals): ShareRange[] {
  let cumulativeMin = 0;
  return totals.categoryTotals.map(({ categoryId, durationMin }) => {
    const startRatio = cumulativeMin / totals.durationMin;
    cumulativeMin += durationMin;
    return { categoryId, startRatio, endRatio: cumulativeMin / totals.durationMin };
  });
}
