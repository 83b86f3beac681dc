import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { EntryList } from '@/components/entry-list/entry-list';
import { ListSummary } from '@/components/entry-list/list-summary';
import { useToday } from '@/services/use-clock';
import { useCategoryLookup, useEntryReader, useFormatter } from '@/store/store-hooks';
import { EmptyState } from '@/ui/empty-state';
import { useTheme } from '@/ui/theme';

import { searchEntries, type SearchQuery, type SearchResults } from './model/search-entries';
import { ShareResultsButton } from './share-results-button';

export function SearchPrompt(): ReactNode {
  return (
    <SearchMessage
      icon={Search}
      title="Find anything you've logged"
      message="Search titles and notes, or tap High Impact to list every win."
    />
  );
}

export function SearchResultsView({ query }: { query: SearchQuery }): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const formatter = useFormatter();
  const getCategory = useCategoryLookup();
  const results = useSearchResults(query);
  const isSearching = results?.query !== query || !results.isComplete;
  const spinner = <ActivityIndicator aria-label="Searching" color={colors.textSecondary} />;

  if (!results?.entries.length) {
    return isSearching ? (
      <SearchMessage
        illustration={spinner}
        title="Searching…"
        message="Looking through your log, newest first."
      />
    ) : (
      <SearchMessage
        icon={SearchX}
        title="Nothing found"
        message="Check the spelling, or try fewer words and filters."
      />
    );
  }

  const { entries, durationMin } = results;
  return (
    <>
      <ListSummary
        durationMin={durationMin}
        entryCount={entries.length}
        trailing={isSearching ? spinner : <ShareResultsButton entries={entries} />}
      />
      <EntryList
        entries={entries}
        today={today}
        formatter={formatter}
        getCategory={getCategory}
        highlightedTerms={results.query.terms}
      />
    </>
  );
}

/** Keeps the previous results until the new scan reports, so the list does not flicker. */
function useSearchResults(query: SearchQuery): SearchResults | null {
  const entryReader = useEntryReader();
  const [results, setResults] = useState<SearchResults | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    // A rescan after an edit shows only its final result, which keeps the scroll position.
    function showResults(next: SearchResults): void {
      setResults((current) =>
        current?.query === query && current.isComplete && !next.isComplete ? current : next,
      );
    }
    void searchEntries(entryReader, query, showResults, controller.signal);
    return () => controller.abort();
  }, [entryReader, query]);

  return results;
}

/** Sits at the top, where the keyboard does not cover it. */
function SearchMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: 48 },
});
