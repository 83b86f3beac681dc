import { memo, type ReactNode } from 'react';

import type { Category } from '@/domain/categories/category';

import { CategoryChip } from './category-chip';

type CategoryFilterChipsProps = {
  categories: readonly Category[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
};

/** One chip for each category, for a `ChipRow`. Any number can be selected. */
export const CategoryFilterChips = memo(function CategoryFilterChips({
  categories,
  selectedIds,
  onChange,
}: CategoryFilterChipsProps): ReactNode {
  return categories.map((category) => {
    const isSelected = selectedIds.includes(category.id);
    const otherIds = selectedIds.filter((id) => id !== category.id);
    return (
      <CategoryChip
        key={category.id}
        category={category}
        role="checkbox"
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, category.id])}
      />
    );
  });
});
