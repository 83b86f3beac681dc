import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CategoryLookup } from '@/domain/categories/category-queries';
import type { Entry } from '@/domain/entries/entry';
import type { Formatter } from '@/domain/formatting/formatter';
import { GO_BACK_AFTER_SAVE } from '@/domain/route-params';
import { toLocalDate, type LocalDate } from '@/domain/time/local-date';
import { SectionTitle } from '@/ui/section';
import { Separator } from '@/ui/separator';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SCREEN_MARGIN } from '@/ui/tokens';

import { EntryRow } from './entry-row';

/** FlashList computes a layout for every item it is given, so long lists are passed in pages. */
const PAGE_SIZE = 200;
/** By default FlashList keeps the visible rows in place, which would hide new first results. */
const NO_POSITION_KEEPING = { disabled: true };

type EntryListProps = {
  /** In display order. Consecutive entries that start on one day form a group. */
  entries: readonly Entry[];
  today: LocalDate;
  formatter: Formatter;
  getCategory: CategoryLookup;
  highlightedTerms?: readonly string[];
};

/** A virtualized list whose rows open the editor. */
export const EntryList = memo(function EntryList({
  entries,
  today,
  formatter,
  getCategory,
  highlightedTerms,
}: EntryListProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const [pageCount, setPageCount] = useState(1);
  const pagedEntries = useMemo(() => entries.slice(0, pageCount * PAGE_SIZE), [entries, pageCount]);
  const openEntry = useCallback(
    ({ id }: Entry) =>
      router.navigate({ pathname: '/entry/[id]', params: { id, ...GO_BACK_AFTER_SAVE } }),
    [router],
  );

  function renderRow({ item: entry, index }: ListRenderItemInfo<Entry>): ReactElement {
    const date = toLocalDate(entry.startMs);
    const isOtherDay = (other?: Entry): boolean => !other || toLocalDate(other.startMs) !== date;
    const isFirst = isOtherDay(entries[index - 1]);
    const isLast = isOtherDay(entries[index + 1]);
    return (
      <View>
        {isFirst && (
          <View style={styles.dayTitle}>
            <SectionTitle
              title={formatter.formatRelativeDate(date, today, { weekday: 'long', month: 'long' })}
            />
          </View>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <Separator inset={60} />}
          <EntryRow
            entry={entry}
            category={getCategory(entry.categoryId)}
            formatter={formatter}
            highlightedTerms={highlightedTerms}
            onPress={openEntry}
          />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={pagedEntries}
      renderItem={renderRow}
      keyExtractor={(entry) => entry.id}
      onEndReached={() => pagedEntries.length < entries.length && setPageCount(pageCount + 1)}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  dayTitle: { paddingTop: 4, paddingBottom: 8 },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    marginBottom: 12,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
