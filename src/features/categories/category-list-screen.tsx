import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';

import { CategoryList } from '@/components/category-list';
import type { Category } from '@/domain/categories/category';
import { formatEntryCount } from '@/domain/formatting/quantities';
import { useCategories, useEntryReader } from '@/store/store-hooks';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScreenScrollView } from '@/ui/screen-scroll-view';
import { Section } from '@/ui/section';

import { findLimitError } from './model/category-rules';
import { countEntriesByCategory } from './model/count-entries';

export function CategoryListScreen(): ReactNode {
  const router = useRouter();
  const categories = useCategories();
  const entryCounts = useEntryCounts();
  const limitError = findLimitError(categories);
  const sections = [
    {
      title: 'Built in',
      members: categories.filter(({ builtIn, archived }) => builtIn && !archived),
    },
    {
      title: 'Yours',
      members: categories.filter(({ builtIn, archived }) => !builtIn && !archived),
    },
    { title: 'Archived', members: categories.filter(({ archived }) => archived) },
  ].filter(({ members }) => members.length > 0);

  function formatCategoryCount(category: Category): string | undefined {
    return entryCounts ? formatEntryCount(entryCounts.get(category.id) ?? 0) : undefined;
  }

  const footer = limitError ? (
    <Notice severity="info" message={limitError} />
  ) : (
    <Button icon={Plus} label="New category" onPress={() => router.navigate('/categories/new')} />
  );

  return (
    <Screen presentation="modal" footer={footer}>
      <ScreenHeader title="Categories" onClose={router.back} />
      <ScreenScrollView>
        {sections.map(({ title, members }) => (
          <Section key={title} title={title}>
            <CategoryList
              categories={members}
              getValue={formatCategoryCount}
              onSelect={({ id }) =>
                router.navigate({ pathname: '/categories/[id]', params: { id } })
              }
            />
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

/** Null until the first scan completes. */
function useEntryCounts(): Map<string, number> | null {
  const entryReader = useEntryReader();
  const [entryCounts, setEntryCounts] = useState<Map<string, number> | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void countEntriesByCategory(entryReader, controller.signal).then((counts) => {
      if (!controller.signal.aborted) setEntryCounts(counts);
    });
    return () => controller.abort();
  }, [entryReader]);

  return entryCounts;
}
