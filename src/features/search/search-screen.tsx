import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryFilterChips } from '@/components/category-filter-chips';
import { HighImpactStar } from '@/components/high-impact-star';
import { useCategories } from '@/store/store-hooks';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { Screen } from '@/ui/screen';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { parseTerms } from './model/search-entries';
import { SearchField } from './search-field';
import { SearchPrompt, SearchResultsView } from './search-results-view';

export function SearchScreen(): ReactNode {
  const categories = useCategories();
  const [text, setText] = useState('');
  const [categoryIds, setCategoryIds] = useState<string[]>([]);
  const [highImpactOnly, setHighImpactOnly] = useState(false);
  const query = useMemo(
    () => ({ terms: parseTerms(text), categoryIds, highImpactOnly }),
    [text, categoryIds, highImpactOnly],
  );
  const hasCriteria = query.terms.length > 0 || categoryIds.length > 0 || highImpactOnly;

  return (
    <Screen presentation="card">
      <View style={styles.controls}>
        <SearchField text={text} onChange={setText} />
        <ChipRow>
          <Chip
            role="checkbox"
            label="High Impact"
            leading={<HighImpactStar />}
            background="surface"
            isSelected={highImpactOnly}
            onPress={() => setHighImpactOnly(!highImpactOnly)}
          />
          <CategoryFilterChips
            categories={categories}
            selectedIds={categoryIds}
            onChange={setCategoryIds}
          />
        </ChipRow>
      </View>
      {hasCriteria ? <SearchResultsView query={query} /> : <SearchPrompt />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 },
});
