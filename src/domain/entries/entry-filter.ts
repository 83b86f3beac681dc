import type { Entry } from './entry';

/** An empty `categoryIds` allows every category. */
export type EntryFilter = { categoryIds: readonly string[]; highImpactOnly: boolean };

export function matchesFilter(entry: Entry, { categoryIds, highImpactOnly }: EntryFilter): boolean {
  if (highImpactOnly && !entry.highImpact) return false;
  return categoryIds.length === 0 || categoryIds.includes(entry.categoryId);
}
