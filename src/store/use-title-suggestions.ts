import { useMemo } from 'react';

import {
  SUGGESTION_HISTORY_MS,
  suggestTitles,
  type TitleSuggestion,
} from '@/domain/entries/suggest-titles';
import { getDayRange } from '@/domain/time/local-date';
import { useToday } from '@/services/use-clock';

import { useCategoryLookup, useEntryReader } from './store-hooks';

/** Ranks recent titles for an entry at `startMs`, without those in an archived category. */
export function useTitleSuggestions(startMs: number): TitleSuggestion[] {
  const entryReader = useEntryReader();
  const getCategory = useCategoryLookup();
  const today = useToday();

  return useMemo(() => {
    const { endMs } = getDayRange(today);
    const entries = entryReader.listStartingIn({ startMs: endMs - SUGGESTION_HISTORY_MS, endMs });
    return suggestTitles(entries, startMs).filter(
      ({ categoryId }) => !getCategory(categoryId).archived,
    );
  }, [entryReader, getCategory, today, startMs]);
}
