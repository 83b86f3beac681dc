import * as v from 'valibot';

import { fitsCodePoints } from '../text/code-points';
import { CATEGORY_COLORS } from './category-appearance';

/** Includes built-in and archived categories. */
export const MAX_CATEGORY_COUNT = 50;
export const MAX_CATEGORY_NAME_LENGTH = 30;

export const categoryNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.normalize('NFC'),
  v.nonEmpty('Give it a name.'),
  v.check(
    (name) => fitsCodePoints(name, MAX_CATEGORY_NAME_LENGTH),
    'A name can have at most 30 characters.',
  ),
);

const categorySchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: categoryNameSchema,
  icon: v.string(),
  color: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  builtIn: v.boolean(),
  builtInKey: v.nullable(v.picklist(['work', 'study', 'rest', 'exercise', 'personal'])),
  sortOrder: v.pipe(v.number(), v.integer()),
  archived: v.optional(v.boolean(), false),
});

export type Category = v.InferOutput<typeof categorySchema>;

/** Validates a stored record. Returns null when it is invalid. */
export function parseCategory(record: unknown): Category | null {
  const result = v.safeParse(categorySchema, record);
  return result.success ? result.output : null;
}

const BUILT_IN_APPEARANCES = [
  { id: 'work', name: 'Work', icon: 'briefcase', color: CATEGORY_COLORS.blue },
  { id: 'study', name: 'Study', icon: 'book-open', color: CATEGORY_COLORS.violet },
  { id: 'rest', name: 'Rest', icon: 'moon', color: CATEGORY_COLORS.teal },
  { id: 'exercise', name: 'Exercise', icon: 'dumbbell', color: CATEGORY_COLORS.orange },
  { id: 'personal', name: 'Personal', icon: 'heart', color: CATEGORY_COLORS.pink },
] as const;

export const BUILT_IN_CATEGORIES: readonly Category[] = BUILT_IN_APPEARANCES.map(
  (appearance, sortOrder) => ({
    ...appearance,
    builtIn: true,
    builtInKey: appearance.id,
    sortOrder,
    archived: false,
  }),
);

/** A built-in category cannot be deleted, so this ID always resolves. */
export const FALLBACK_CATEGORY_ID = 'work';

/** Orders built-in categories first, then by `sortOrder`. */
export function compareCategories(first: Category, second: Category): number {
  return Number(second.builtIn) - Number(first.builtIn) || first.sortOrder - second.sortOrder;
}
