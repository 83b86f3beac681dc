import type { ReactNode } from 'react';

import type { Category } from '@/domain/categories/category';
import { Sheet } from '@/ui/sheet';

import { CategoryList } from './category-list';

type CategorySheetProps = {
  categories: readonly Category[];
  /** Runs after `onClose`. */
  onSelect: (category: Category) => void;
  onClose: () => void;
};

/** Asks for one category from a list of any length. It is open while mounted. */
export function CategorySheet({ categories, onSelect, onClose }: CategorySheetProps): ReactNode {
  return (
    <Sheet title="Category" onClose={onClose}>
      <CategoryList
        categories={categories}
        onSelect={(category) => {
          onClose();
          onSelect(category);
        }}
      />
    </Sheet>
  );
}
