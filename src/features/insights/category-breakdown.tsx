import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryBadge } from '@/components/category-badge';
import type { Totals } from '@/domain/entries/totals';
import { formatDuration, formatPercent } from '@/domain/formatting/quantities';
import { useCategoryLookup } from '@/store/store-hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Separator } from '@/ui/separator';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { DonutChart } from './charts/donut-chart';

/** In a narrower window, each duration goes below its category's name. */
const MIN_WIDTH_FOR_ONE_LINE = 360;

/** A longer legend would push the other charts several screens down. */
const COLLAPSED_ROW_COUNT = 8;

type CategoryBreakdownProps = { totals: Totals; onSelect: (categoryId: string) => void };

export function CategoryBreakdown({ totals, onSelect }: CategoryBreakdownProps): ReactNode {
  const getCategory = useCategoryLookup();
  const { width, fontScale } = useWindowDimensions();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const categoryCount = totals.categoryTotals.length;
  const isOneLine = width / fontScale >= MIN_WIDTH_FOR_ONE_LINE;

  return (
    <Card>
      <DonutChart totals={totals} onSelect={onSelect} />
      {totals.categoryTotals
        .slice(0, rowLimit)
        .map(({ categoryId, durationMin, percent }, rowIndex) => {
          const category = getCategory(categoryId);
          const duration = formatDuration(durationMin);
          return (
            <Fragment key={categoryId}>
              {rowIndex > 0 && <Separator inset={56} />}
              <Touchable
                aria-label={`${category.name}, ${duration}, ${formatPercent(percent)}`}
                onPress={() => onSelect(categoryId)}
                style={styles.row}
              >
                <CategoryBadge category={category} />
                <View style={[styles.labels, isOneLine && styles.oneLineLabels]}>
                  <Text variant="label" weight="medium" style={styles.name}>
                    {category.name}
                  </Text>
                  <Text variant="control" weight="regular" color="textSecondary" isTabular>
                    {duration}
                  </Text>
                </View>
                <Text variant="label" isTabular isCompact style={styles.percent}>
                  {formatPercent(percent)}
                </Text>
                <Icon icon={ChevronRight} size={18} color="textPlaceholder" />
              </Touchable>
            </Fragment>
          );
        })}
      {categoryCount > rowLimit && (
        <Button
          isCompact
          variant="secondary"
          label={`Show all ${categoryCount} categories`}
          onPress={() => setRowLimit(Infinity)}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 10,
  },
  labels: { flex: 1, marginHorizontal: 6 },
  oneLineLabels: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexGrow: 1, flexShrink: 1 },
  expandButton: { marginHorizontal: 16, marginBottom: 12 },
  percent: { minWidth: 44, textAlign: 'right' },
});
