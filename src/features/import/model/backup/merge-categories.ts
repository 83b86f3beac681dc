import { MAX_CATEGORY_COUNT, type Category } from '@/domain/categories/category';
import { findCategoryByName } from '@/domain/categories/category-queries';

import { UNASSIGNED_CATEGORY_ID } from '../import-plan';

type MergedCategories = {
  categories: Category[];
  /** The ID in `categories`, or UNASSIGNED_CATEGORY_ID, for each candidate's ID. */
  mergedIds: Map<string, string>;
};

/** Keeps each candidate that matches no earlier one by ID or by name, up to the category limit. */
export function mergeCategories(candidates: readonly Category[]): MergedCategories {
  const categories: Category[] = [];
  const mergedIds = new Map<string, string>();

  for (const candidate of candidates) {
    if (mergedIds.has(candidate.id)) continue;
    let match = findCategoryByName(categories, candidate.name);
    if (!match && categories.length < MAX_CATEGORY_COUNT) {
      categories.push(candidate);
      match = candidate;
    }
    mergedIds.set(candidate.id, match?.id ?? UNASSIGNED_CATEGORY_ID);
  }
  return { categories, mergedIds };
}
