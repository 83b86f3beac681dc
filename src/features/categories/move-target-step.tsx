import type { ReactNode } from 'react';

import { CategoryList } from '@/components/category-list';
import type { Category } from '@/domain/categories/category';
import { formatEntryCount } from '@/domain/formatting/quantities';
import { useServices } from '@/services/services';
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
  const { dialogs } = useServices();

  // The list appears under the finger that pressed Delete, and the move cannot be undone.
  async function confirmTarget(target: Category): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${category.name}”?`,
      message: `Its ${formatEntryCount(entryCount)} will move to “${target.name}”.`,
      confirmLabel: 'Move and delete',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) onSelect(target.id);
  }

  return (
    <Screen presentation="modal">
      <ScreenHeader title="Delete category" closeButton="back" onClose={onCancel} />
      <ScreenScrollView>
        <Notice
          severity="info"
          message={`“${category.name}” has ${formatEntryCount(entryCount)}, which will stay in your log.`}
        />
        <Section title="Move entries to">
          <CategoryList categories={targets} onSelect={confirmTarget} />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
