import type { ReactNode } from 'react';

import type { Category } from '@/domain/categories/category';
import { Chip, type ChipProps } from '@/ui/chip';

import { CategoryBadge } from './category-badge';

type CategoryChipProps = Omit<ChipProps, 'label'> & { category: Category };

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactNode {
  return (
    <Chip
      label={category.name}
      leading={<CategoryBadge category={category} size={22} />}
      background="surface"
      accentColor={category.color}
      {...chipProps}
    />
  );
}
