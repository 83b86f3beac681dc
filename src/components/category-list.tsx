import type { ReactNode } from 'react';

import type { Category } from '@/domain/categories/category';
import { ListCard } from '@/ui/list-card';
import { ListRow } from '@/ui/list-row';

import { CategoryBadge } from './category-badge';

type CategoryListProps = {
  categories: readonly Category[];
  getValue?: (category: Category) => string | undefined;
  onSelect: (category: Category) => void;
};

export function CategoryList({ categories, getValue, onSelect }: CategoryListProps): ReactNode {
  return (
    <ListCard separatorInset={60}>
      {categories.map((category) => (
        <ListRow
          key={category.id}
          label={category.name}
          leading={<CategoryBadge category={category} size={32} />}
          value={getValue?.(category)}
          onPress={() => onSelect(category)}
        />
      ))}
    </ListCard>
  );
}
