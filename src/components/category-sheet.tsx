import { Fragment, type ReactNode } from 'react';

import type { Category } from '@/domain/categories/category';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Separator } from '@/ui/separator';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { CategoryBadge } from './category-badge';

type CategorySheetProps = {
  title: string;
  message?: string;
  categories: readonly Category[];
  onSelect: (category: Category) => void;
  onClose: () => void;
};

/** Asks for one category from a list of any length. It is open while mounted. */
export function CategorySheet({
  title,
  message,
  categories,
  onSelect,
  onClose,
}: CategorySheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {message !== undefined && (
        <Text variant="label" weight="regular" color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      <Card>
        {categories.map((category, categoryIndex) => (
          <Fragment key={category.id}>
            {categoryIndex > 0 && <Separator inset={60} />}
            <ListRow
              label={category.name}
              leading={<CategoryBadge category={category} size={32} />}
              onPress={() => onSelect(category)}
            />
          </Fragment>
        ))}
      </Card>
    </Sheet>
  );
}
