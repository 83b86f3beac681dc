import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { CategoryBadge } from '@/components/category-badge';
import { TextFieldStatus } from '@/components/text-field-status';
import { MAX_CATEGORY_NAME_LENGTH, type Category } from '@/domain/categories/category';
import { useServices } from '@/services/services';
import { useAppStore, useCategories } from '@/store/store-hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useDiscardGuard } from '@/ui/navigation/use-discard-guard';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { FormScrollView } from '@/ui/screen-scroll-view';
import { SwitchRow } from '@/ui/switch-row';
import { TextInput } from '@/ui/text-input';

import { ColorGrid, IconGrid } from './appearance-grids';
import { DeleteCategoryButton } from './delete-category-button';
import { findLimitError, findNameError, LAST_CATEGORY_MESSAGE } from './model/category-rules';
import { MoveTargetStep } from './move-target-step';

type CategoryFormProps = { initialCategory: Category; isNew: boolean };

export function CategoryForm({ initialCategory, isNew }: CategoryFormProps): ReactNode {
  const router = useRouter();
  const store = useAppStore();
  const { dialogs, haptics } = useServices();
  const [draft, setDraft] = useState(initialCategory);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [movedEntryCount, setMovedEntryCount] = useState<number | null>(null);
  const closeForm = useDiscardGuard(!shallow(draft, initialCategory), dialogs.confirmAction);

  const otherCategories = useCategories().filter(({ id }) => id !== draft.id);
  const otherActiveCategories = otherCategories.filter(({ archived }) => !archived);
  const isRemovable = !isNew && otherActiveCategories.length > 0;
  const nameError = findNameError(draft.name, otherCategories);
  const limitError = isNew ? findLimitError(otherCategories) : null;
  const showsNameError = isSubmitted || draft.name.trim() !== '';

  function saveDraft(): void {
    setIsSubmitted(true);
    const isSaved = !nameError && !limitError && store.saveCategory(draft);
    haptics.playFeedback(isSaved ? 'success' : 'error');
    if (isSaved) closeForm(router.back);
  }

  function deleteCategory(targetId: string): void {
    if (!store.deleteCategory(draft.id, targetId)) return;
    haptics.playFeedback('warning');
    closeForm(router.back);
  }

  if (movedEntryCount !== null) {
    return (
      <MoveTargetStep
        category={initialCategory}
        entryCount={movedEntryCount}
        targets={otherActiveCategories}
        onSelect={deleteCategory}
        onCancel={() => setMovedEntryCount(null)}
      />
    );
  }

  return (
    <Screen presentation="modal">
      <ScreenHeader
        title={isNew ? 'New category' : 'Edit category'}
        onClose={router.back}
        action={<Button isCompact label="Save" onPress={saveDraft} />}
      />
      <FormScrollView>
        {limitError !== null && <Notice severity="error" message={limitError} />}
        <Card style={styles.nameCard}>
          <View style={styles.nameRow}>
            <CategoryBadge category={draft} size={52} />
            <TextInput
              aria-label="Category name"
              placeholder="Name"
              variant="figure"
              autoFocus={isNew}
              returnKeyType="done"
              value={draft.name}
              onChangeText={(name) => setDraft({ ...draft, name })}
              style={styles.nameInput}
            />
          </View>
          <TextFieldStatus
            text={draft.name.trim()}
            maxLength={MAX_CATEGORY_NAME_LENGTH}
            error={showsNameError ? nameError : null}
          />
        </Card>
        <ColorGrid
          selectedColor={draft.color}
          onSelect={(color) => setDraft({ ...draft, color })}
        />
        <IconGrid category={draft} onSelect={(icon) => setDraft({ ...draft, icon })} />
        {otherActiveCategories.length === 0 && (
          <Notice severity="info" message={LAST_CATEGORY_MESSAGE} />
        )}
        {isRemovable && (
          <Card>
            <SwitchRow
              icon={Archive}
              label="Archived"
              description="Hidden when you log. Its entries stay."
              value={draft.archived}
              onChange={(archived) => setDraft({ ...draft, archived })}
            />
          </Card>
        )}
        {isRemovable && !draft.builtIn && (
          <DeleteCategoryButton
            category={initialCategory}
            onDelete={deleteCategory}
            onTargetRequired={setMovedEntryCount}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameCard: { paddingHorizontal: 16, paddingVertical: 6 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 10 },
  nameInput: { flex: 1 },
});
