import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo, useState, type ReactNode } from 'react';

import type { Category } from '@/domain/categories/category';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';

import { CategoryChip } from './category-chip';
import { CategorySheet } from './category-sheet';

/** With more categories than this, only the selected ones get a chip and a sheet lists the rest. */
const MAX_CHIP_COUNT = 10;

type CategoryFilterChipsProps = {
  categories: readonly Category[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
};

/** Chips for a `ChipRow` that select any number of categories. */
export const CategoryFilterChips = memo(function CategoryFilterChips({
  categories,
  selectedIds,
  onChange,
}: CategoryFilterChipsProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSelected = ({ id }: Category): boolean => selectedIds.includes(id);
  const chipCategories =
    categories.length > MAX_CHIP_COUNT ? categories.filter(isSelected) : categories;

  function toggleCategory(category: Category): void {
    const otherIds = selectedIds.filter((id) => id !== category.id);
    onChange(isSelected(category) ? otherIds : [...otherIds, category.id]);
  }

  return (
    <>
      {chipCategories.length < categories.length && (
        <Chip
          label="Choose"
          aria-label="Choose a category"
          background="surface"
          leading={<Icon icon={ListFilter} size={18} color="textSecondary" />}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {chipCategories.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          role="checkbox"
          isSelected={isSelected(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
      {isSheetOpen && (
        <CategorySheet
          categories={categories.filter((category) => !isSelected(category))}
          onSelect={toggleCategory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
