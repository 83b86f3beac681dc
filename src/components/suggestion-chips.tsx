import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryLookup } from '@/domain/categories/category-queries';
import type { TitleSuggestion } from '@/domain/entries/suggest-titles';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';

const MAX_CHIP_COUNT = 8;

type SuggestionChipsProps = {
  suggestions: readonly TitleSuggestion[];
  getCategory: CategoryLookup;
  /** Precedes the title in each chip's accessibility label. */
  actionLabel: string;
  inset?: number;
  onSelect: (suggestion: TitleSuggestion) => void;
};

export function SuggestionChips({
  suggestions,
  getCategory,
  actionLabel,
  inset,
  onSelect,
}: SuggestionChipsProps): ReactNode {
  return (
    <ChipRow inset={inset}>
      {suggestions.slice(0, MAX_CHIP_COUNT).map((suggestion) => (
        <Chip
          key={suggestion.title}
          label={suggestion.title}
          aria-label={`${actionLabel} ${suggestion.title}`}
          leading={
            <View
              style={[styles.dot, { backgroundColor: getCategory(suggestion.categoryId).color }]}
            />
          }
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginLeft: 4, borderRadius: 4 },
});
