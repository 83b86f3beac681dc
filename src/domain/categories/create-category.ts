import type { Category } from './category';
import { CATEGORY_COLORS } from './category-appearance';

const DEFAULT_ICON = 'lightbulb';

/** Creates a custom category that sorts after `categories` and has their least used color. */
export function createCategory(
  id: string,
  name: string,
  categories: readonly Category[],
): Category {
  const countUses = (color: string): number =>
    categories.filter((category) => category.color === color).length;
  return {
    id,
    name,
    icon: DEFAULT_ICON,
    color: Object.values(CATEGORY_COLORS).reduce((best, color) =>
      countUses(color) < countUses(best) ? color : best,
    ),
    builtIn: false,
    builtInKey: null,
    sortOrder: Math.max(...categories.map((category) => category.sortOrder)) + 1,
    archived: false,
  };
}
