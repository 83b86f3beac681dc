import { DAY_MS, HOUR_MS } from '../time/time-range';
import type { Entry } from './entry';

/** A title in its latest spelling, with its latest category. */
export type TitleSuggestion = { title: string; categoryId: string };

export const SUGGESTION_HISTORY_MS = 90 * DAY_MS;

const AGE_OFFSET_DAYS = 0.1;
const SAME_TIME_OF_DAY_TOLERANCE_MS = 2 * HOUR_MS;
const SAME_TIME_OF_DAY_WEIGHT = 5;
const SAME_PREDECESSOR_WEIGHT = 10;

/**
 * Ranks the titles in `entries`, which are sorted by start, for a new entry at `startMs`.
 * Each use of a title scores by recency. It scores more if it began at the same time of day,
 * and more if it followed the same title as the new entry does.
 */
export function suggestTitles(entries: readonly Entry[], startMs: number): TitleSuggestion[] {
  const predecessorKey = entries.findLast((entry) => entry.startMs <= startMs)?.title.toLowerCase();
  const candidates = new Map<string, TitleSuggestion & { score: number }>();
  let previousKey: string | null = null;

  for (const { title, categoryId, startMs: usedAtMs } of entries) {
    const key = title.toLowerCase();
    const ageMs = Math.abs(startMs - usedAtMs);
    let score = 1 / (ageMs / DAY_MS + AGE_OFFSET_DAYS);
    if (isNearWholeDays(ageMs)) score *= SAME_TIME_OF_DAY_WEIGHT;
    if (previousKey === predecessorKey) score *= SAME_PREDECESSOR_WEIGHT;
    candidates.set(key, { title, categoryId, score: score + (candidates.get(key)?.score ?? 0) });
    previousKey = key;
  }

  return [...candidates.values()]
    .sort((first, second) => second.score - first.score)
    .map(({ title, categoryId }) => ({ title, categoryId }));
}

function isNearWholeDays(ageMs: number): boolean {
  const dayCount = Math.round(ageMs / DAY_MS);
  return dayCount > 0 && Math.abs(ageMs - dayCount * DAY_MS) <= SAME_TIME_OF_DAY_TOLERANCE_MS;
}
