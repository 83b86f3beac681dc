import type { ReactNode } from 'react';

import { CategoryList } from '@/components/category-list';
import type { Category } from '@/domain/categories/category';
import { formatEntryCount } from '@/domain/formatting/quantities';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScreenScrollView } from '@/ui/screen-scroll-view';
import { Section } from '@/ui/section';

type MoveTargetStepProps = {
  category: Category;
  entryCount: number;
  targets: readonly Category[];
  onSelect: (targetId: string) => void;
  onCancel: () => void;
};

/**
 * Replaces the form instead of opening a sheet over it. A choice closes the form, and iOS cannot
 * dismiss a sheet and the modal beneath it in two simultaneous transitions.
 */
export function MoveTargetStep({
  category,
  entryCount,
  targets,
  onSelect,
  onCancel,
}: MoveTargetStepProps): ReactNode {
  return (
    <Screen presentation="modal">
      <ScreenHeader title="Delete category" closeButton="back" onClose={onCancel} />
      <ScreenScrollView>
        <Notice
          severity="warning"
          message={`Choosing a category deletes “${category.name}” and moves its ${formatEntryCount(entryCount)} there.`}
        />
        <Section title="Move entries to">
          <CategoryList categories={targets} onSelect={({ id }) => onSelect(id)} />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
