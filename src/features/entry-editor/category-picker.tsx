import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryChip } from '@/components/category-chip';
import { CategorySheet } from '@/components/category-sheet';
import type { Category } from '@/domain/categories/category';
import { toTimeRange } from '@/domain/time/date-range';
import { addDays } from '@/domain/time/local-date';
import { useServices } from '@/services/services';
import { useToday } from '@/services/use-clock';
import { useAppStore, useCategories, useEntryReader } from '@/store/store-hooks';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';

import { selectVisibleCategories } from './model/visible-categories';

const RECENT_DAY_COUNT = 14;

type CategoryPickerProps = { selectedId: string; onSelect: (categoryId: string) => void };

export const CategoryPicker = memo(function CategoryPicker({
  selectedId,
  onSelect,
}: CategoryPickerProps): ReactNode {
  const router = useRouter();
  const { haptics } = useServices();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const categories = useCategories().filter(({ id, archived }) => !archived || id === selectedId);
  const recentRange = toTimeRange({ from: addDays(today, -RECENT_DAY_COUNT), to: today });
  const recentEntries = useEntryReader().listStartingIn(recentRange);
  const visibleCategories = selectVisibleCategories(categories, selectedId, recentEntries);
  const hiddenCount = categories.length - visibleCategories.length;
  useCategoryManagerChanges({ selectedId, onSelect });

  function selectCategory(category: Category): void {
    haptics.playFeedback('selection');
    onSelect(category.id);
  }

  return (
    <View role="radiogroup" aria-label="Category" style={styles.chips}>
      {visibleCategories.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          role="radio"
          isSelected={category.id === selectedId}
          onPress={() => selectCategory(category)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={`${hiddenCount} more`}
          background="surface"
          leading={<Icon icon={Ellipsis} size={18} color="textSecondary" />}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Chip
        label="Edit"
        aria-label="Edit categories"
        background="surface"
        leading={<Icon icon={Pencil} size={16} color="textSecondary" />}
        onPress={() => router.navigate('/categories')}
      />
      {isSheetOpen && (
        <CategorySheet
          categories={categories}
          onSelect={selectCategory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

/** Selects a category that is created, or the move target if the selected one is deleted. */
function useCategoryManagerChanges({ selectedId, onSelect }: CategoryPickerProps): void {
  const store = useAppStore();
  useEffect(
    () =>
      store.subscribe(({ categories }, previous) => {
        const previousIds = new Set(previous.categories.map(({ id }) => id));
        const addedCategory = categories.find(({ id }) => !previousIds.has(id));
        if (addedCategory) onSelect(addedCategory.id);
        else if (categories.length < previousIds.size)
          onSelect(store.resolveCategoryId(selectedId));
      }),
    [store, selectedId, onSelect],
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
