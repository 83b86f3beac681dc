import {
  MAX_CATEGORY_COUNT,
  MAX_CATEGORY_NAME_LENGTH,
  type Category,
} from '@/domain/categories/category';
import {
  createCategoryLookup,
  findCategoryByName,
  toCategoryNameKey,
} from '@/domain/categories/category-queries';
import { createCategory } from '@/domain/categories/create-category';
import { truncateText } from '@/domain/text/code-points';
import type { Snapshot } from '@/store/snapshot';

import { UNASSIGNED_CATEGORY_ID } from '../import-plan';
import { findProjectInNotes } from './read-text-fields';

export type ProjectCategories = {
  /** The stored categories, followed by those that `getCategoryId` has created. */
  categories: readonly Category[];
  /** Returns UNASSIGNED_CATEGORY_ID for an empty name, and for a new one beyond the limit. */
  getCategoryId: (projectName: string) => string;
};

export function createProjectCategories(
  stored: Snapshot,
  generateUuid: () => string,
): ProjectCategories {
  const categories = [...stored.categories];
  const idsByNameKey = indexStoredProjects(stored);

  function getCategoryId(projectName: string): string {
    const nameKey = toCategoryNameKey(projectName);
    const knownId = idsByNameKey.get(nameKey);
    if (knownId) return knownId;
    if (nameKey === '' || categories.length >= MAX_CATEGORY_COUNT) return UNASSIGNED_CATEGORY_ID;

    const category = createCategory(
      generateUuid(),
      createUniqueName(projectName, categories),
      categories,
    );
    categories.push(category);
    idsByNameKey.set(nameKey, category.id);
    return category.id;
  }

  return { categories, getCategoryId };
}

/** A shortened name can stand for several projects, so those are recognized by entries' notes. */
function indexStoredProjects({ categories, entries }: Snapshot): Map<string, string> {
  const idsByNameKey = new Map(categories.map(({ id, name }) => [toCategoryNameKey(name), id]));
  const getCategory = createCategoryLookup(categories);
  for (const { notes, categoryId } of entries) {
    const projectName = findProjectInNotes(notes);
    if (projectName && isShortenedFrom(getCategory(categoryId).name, projectName)) {
      idsByNameKey.set(toCategoryNameKey(projectName), categoryId);
    }
  }
  return idsByNameKey;
}

function isShortenedFrom(categoryName: string, projectName: string): boolean {
  const prefix = /^(.+)…( \d+)?$/.exec(categoryName)?.[1];
  return (
    prefix !== undefined && toCategoryNameKey(projectName).startsWith(toCategoryNameKey(prefix))
  );
}

function createUniqueName(projectName: string, categories: readonly Category[]): string {
  let name = truncateText(projectName, MAX_CATEGORY_NAME_LENGTH);
  for (let suffixNumber = 2; findCategoryByName(categories, name); suffixNumber += 1) {
    const suffix = ` ${suffixNumber}`;
    name = truncateText(projectName, MAX_CATEGORY_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
