import type { Category } from '@/domain/categories/category';
import type { Entry } from '@/domain/entries/entry';

const MAX_VISIBLE_COUNT = 7;

/**
 * Chooses the categories that get a chip: the selected one, then the most recently used in
 * `recentEntries`, which are sorted by start. The result keeps the order of `categories`.
 */
export function selectVisibleCategories(
  categories: readonly Category[],
  selectedId: string,
  recentEntries: readonly Entry[],
): Category[] {
  const allIds = categories.map((category) => category.id);
  const recentIds = recentEntries.map((entry) => entry.categoryId).reverse();
  const visibleIds = [...new Set([selectedId, ...recentIds, ...allIds])]
    .filter((id) => allIds.includes(id))
    .slice(0, MAX_VISIBLE_COUNT);
  return categories.filter((category) => visibleIds.includes(category.id));
}
