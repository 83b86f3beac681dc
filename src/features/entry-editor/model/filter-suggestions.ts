import type { TitleSuggestion } from '@/domain/entries/suggest-titles';
import { foldText } from '@/domain/text/fold-text';

/** Keeps the suggestions that contain `typedTitle`, except one that already equals it. */
export function filterSuggestions(
  suggestions: readonly TitleSuggestion[],
  typedTitle: string,
): TitleSuggestion[] {
  const trimmedTitle = typedTitle.trim();
  const foldedTitle = foldText(trimmedTitle);
  return suggestions.filter(
    ({ title }) => title !== trimmedTitle && foldText(title).includes(foldedTitle),
  );
}
