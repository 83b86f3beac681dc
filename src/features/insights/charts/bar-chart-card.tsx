import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/formatting/quantities';
import { useServices } from '@/services/services';
import { useToday } from '@/services/use-clock';
import { useCategoryLookup, useFormatter } from '@/store/store-hooks';
import { Card } from '@/ui/card';
import { Separator } from '@/ui/separator';
import { Text } from '@/ui/text';

import type { Bar, BarSeries } from '../model/bars';
import { BarPlot } from './bar-plot';

type BarChartCardProps = {
  series: BarSeries;
  /** This date's bar is selected until the user selects another. */
  focusedDate: string | null;
};

export function BarChartCard({ series, focusedDate }: BarChartCardProps): ReactNode {
  const { haptics } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const [tappedBar, setTappedBar] = useState<Bar | null>(null);
  const { unit, bars } = series;
  const selectedBar =
    bars.find((bar) => bar === tappedBar) ?? bars.find((bar) => bar.from === focusedDate);
  const highestBar = bars.reduce((highest, bar) =>
    bar.totals.durationMin > highest.totals.durationMin ? bar : highest,
  );
  const title = `Time per ${unit}`;

  function formatBarDates(bar: Bar): string {
    return unit === 'day'
      ? formatter.formatDate(bar.from, { weekday: 'short', month: 'short' })
      : formatter.formatDateRange(bar, today);
  }

  function describeBar(bar: Bar): string {
    return `${formatBarDates(bar)}, ${formatDuration(bar.totals.durationMin)}`;
  }

  function toggleBar(bar: Bar): void {
    haptics.playFeedback('selection');
    setTappedBar(bar === tappedBar ? null : bar);
  }

  return (
    <Card isPadded style={styles.card}>
      <Text
        role="heading"
        aria-label={`${title}. Highest: ${describeBar(highestBar)}`}
        variant="heading"
      >
        {title}
      </Text>
      <BarPlot
        series={series}
        selectedBar={selectedBar}
        describeBar={describeBar}
        onPress={toggleBar}
      />
      {selectedBar && <BarValues bar={selectedBar} dates={formatBarDates(selectedBar)} />}
    </Card>
  );
}

function BarValues({ bar: { totals }, dates }: { bar: Bar; dates: string }): ReactNode {
  const getCategory = useCategoryLookup();
  return (
    <>
      <Separator inset={0} />
      <View accessible style={styles.values}>
        <View style={styles.valueRow}>
          <Text variant="label" style={styles.valueLabel}>
            {dates}
          </Text>
          <Text variant="label" isTabular>
            {formatDuration(totals.durationMin)}
          </Text>
        </View>
        {totals.categoryTotals.map(({ categoryId, durationMin }) => (
          <View key={categoryId} style={styles.valueRow}>
            <View style={[styles.dot, { backgroundColor: getCategory(categoryId).color }]} />
            <Text variant="footnote" style={styles.valueLabel}>
              {getCategory(categoryId).name}
            </Text>
            <Text variant="footnote" color="textSecondary" isTabular>
              {formatDuration(durationMin)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  values: { gap: 6 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  valueLabel: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
