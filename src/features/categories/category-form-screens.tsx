import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { createCategory } from '@/domain/categories/create-category';
import { useServices } from '@/services/services';
import { useCategories } from '@/store/store-hooks';
import { MissingItemScreen } from '@/ui/navigation/missing-item-screen';

import { CategoryForm } from './category-form';

export function NewCategoryScreen(): ReactNode {
  const { device } = useServices();
  const categories = useCategories();
  const [category] = useState(() => createCategory(device.generateUuid(), '', categories));
  return <CategoryForm initialCategory={category} isNew />;
}

export function EditCategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const categories = useCategories();
  // Read once, so that the form stays on screen while it closes after a deletion.
  const [category] = useState(() => categories.find((candidate) => candidate.id === id));

  if (!category)
    return <MissingItemScreen screenTitle="Edit category" title="Category not found" />;
  return <CategoryForm initialCategory={category} isNew={false} />;
}
