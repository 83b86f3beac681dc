import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { FALLBACK_CATEGORY_ID, type Category } from '@/domain/categories/category';
import { useServices } from '@/services/services';
import { useEntryReader } from '@/store/store-hooks';
import { Button } from '@/ui/button';

import { countEntriesByCategory } from './model/count-entries';

type DeleteCategoryButtonProps = {
  category: Category;
  /** Runs after confirmation, when the category has no entries. */
  onDelete: (targetId: string) => void;
  onTargetRequired: (entryCount: number) => void;
};

export function DeleteCategoryButton({
  category,
  onDelete,
  onTargetRequired,
}: DeleteCategoryButtonProps): ReactNode {
  const { dialogs } = useServices();
  const entryReader = useEntryReader();
  const [isCounting, setIsCounting] = useState(false);

  async function beginDeletion(): Promise<void> {
    setIsCounting(true);
    const entryCount = (await countEntriesByCategory(entryReader)).get(category.id);
    setIsCounting(false);
    if (entryCount) {
      onTargetRequired(entryCount);
      return;
    }

    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${category.name}”?`,
      message: 'It has no entries.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) onDelete(FALLBACK_CATEGORY_ID);
  }

  return (
    <Button
      variant="danger"
      icon={Trash2}
      label="Delete category"
      isBusy={isCounting}
      onPress={beginDeletion}
    />
  );
}
