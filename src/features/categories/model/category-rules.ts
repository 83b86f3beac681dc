import {
  categoryNameSchema,
  MAX_CATEGORY_COUNT,
  type Category,
} from '@/domain/categories/category';
import { findCategoryByName } from '@/domain/categories/category-queries';
import { findSchemaError } from '@/domain/find-schema-error';

export const LAST_CATEGORY_MESSAGE = 'This is your only category in use, so it has to stay.';

/** `otherCategories` excludes the category being edited, here and in `findLimitError`. */
export function findNameError(name: string, otherCategories: readonly Category[]): string | null {
  const duplicate = findCategoryByName(otherCategories, name);
  if (!duplicate) return findSchemaError(categoryNameSchema, name);
  return `You already have ${duplicate.archived ? 'an archived' : 'a'} category called “${duplicate.name}”.`;
}

export function findLimitError(otherCategories: readonly Category[]): string | null {
  return otherCategories.length >= MAX_CATEGORY_COUNT
    ? `You can have up to ${MAX_CATEGORY_COUNT} categories. Delete one to add another.`
    : null;
}
