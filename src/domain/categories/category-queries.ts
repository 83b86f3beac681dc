import { FALLBACK_CATEGORY_ID, type Category } from './category';
import { CATEGORY_COLORS } from './category-appearance';

/** Resolves a category ID. An unknown ID resolves to a neutral placeholder. */
export type CategoryLookup = (categoryId: string) => Category;

const PLACEHOLDER_CATEGORY: Omit<Category, 'id'> = {
  name: 'No category',
  icon: 'tag',
  color: CATEGORY_COLORS.slate,
  builtIn: false,
  builtInKey: null,
  sortOrder: Number.MAX_SAFE_INTEGER,
  archived: true,
};

export function createCategoryLookup(categories: readonly Category[]): CategoryLookup {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  return (id) => categoriesById.get(id) ?? { ...PLACEHOLDER_CATEGORY, id };
}

/** Two category names are duplicates when their keys are equal. */
export function toCategoryNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function findCategoryByName(categories: readonly Category[], name: string): Category | null {
  const nameKey = toCategoryNameKey(name);
  return categories.find((category) => toCategoryNameKey(category.name) === nameKey) ?? null;
}

/** Returns `preferredId` if that category is unarchived, else the first unarchived category's ID. */
export function getDefaultCategoryId(
  categories: readonly Category[],
  preferredId: string | null,
): string {
  const activeCategories = categories.filter((category) => !category.archived);
  const category = activeCategories.find(({ id }) => id === preferredId) ?? activeCategories[0];
  return category?.id ?? FALLBACK_CATEGORY_ID;
}
