import { useLocalSearchParams, useRouter } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import Star from 'lucide-react-native/icons/star';
import { useMemo, type ReactNode } from 'react';
import * as v from 'valibot';

import { EntryList } from '@/components/entry-list/entry-list';
import { ListSummary } from '@/components/entry-list/list-summary';
import { matchesFilter } from '@/domain/entries/entry-filter';
import { calculateTotals } from '@/domain/entries/totals';
import { createOptionalParam, dateParam } from '@/domain/route-params';
import { toTimeRange } from '@/domain/time/date-range';
import { useToday } from '@/services/use-clock';
import { useCategoryLookup, useEntryReader, useFormatter } from '@/store/store-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScreenScrollView } from '@/ui/screen-scroll-view';

const paramsSchema = v.object({
  from: dateParam,
  to: dateParam,
  categoryId: createOptionalParam(v.string()),
  highImpact: createOptionalParam(v.literal('true')),
});

export function FilteredEntriesScreen(): ReactNode {
  const router = useRouter();
  const entryReader = useEntryReader();
  const getCategory = useCategoryLookup();
  const formatter = useFormatter();
  const today = useToday();
  const {
    from = today,
    to = today,
    categoryId,
    highImpact,
  } = v.parse(paramsSchema, useLocalSearchParams());

  const { entries, durationMin } = useMemo(() => {
    const range = toTimeRange({ from, to });
    const filter = {
      categoryIds: categoryId ? [categoryId] : [],
      highImpactOnly: Boolean(highImpact),
    };
    // The list matches the figure that opened it: High Impact counts starts, a slice counts minutes.
    const candidates = highImpact
      ? entryReader.listStartingIn(range)
      : entryReader.listOverlapping(range);
    const matches = candidates.filter((entry) => matchesFilter(entry, filter)).reverse();
    return { entries: matches, durationMin: calculateTotals(matches, range).durationMin };
  }, [entryReader, from, to, categoryId, highImpact]);

  const defaultTitle = highImpact ? 'High Impact' : 'Entries';
  return (
    <Screen presentation="card">
      <ScreenHeader
        title={categoryId ? getCategory(categoryId).name : defaultTitle}
        subtitle={formatter.formatDateRange({ from, to }, today)}
        closeButton="back"
        onClose={router.back}
      />
      {entries.length > 0 ? (
        <>
          <ListSummary durationMin={durationMin} entryCount={entries.length} />
          <EntryList
            entries={entries}
            today={today}
            formatter={formatter}
            getCategory={getCategory}
          />
        </>
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={highImpact ? Star : ListIcon}
            title="No activities in this range."
            message={
              highImpact
                ? 'Turn on High Impact for an entry, and it shows up here.'
                : 'Go back to look at another range.'
            }
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
