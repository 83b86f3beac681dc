import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { compareCategories } from '@/domain/categories/category';
import { formatInteger } from '@/domain/formatting/quantities';
import { useCategoryLookup, useFormatter } from '@/store/store-hooks';
import { mixColors } from '@/ui/mix-colors';
import { Separator } from '@/ui/separator';
import { Text } from '@/ui/text';
import { createThemedStyles, useTheme } from '@/ui/theme';

import { listBarLabels } from '../model/bar-labels';
import { getAxisMaximum, type Bar, type BarSeries } from '../model/bars';
import { ColumnChart } from './column-chart';

const PLOT_HEIGHT = 152;
const LABEL_WIDTH = 72;
const GRID_LINE_RATIOS = [1, 0.5, 0];
const UNSELECTED_OPACITY = 0.3;

type BarPlotProps = {
  series: BarSeries;
  selectedBar: Bar | undefined;
  describeBar: (bar: Bar) => string;
  onPress: (bar: Bar) => void;
};

export function BarPlot({ series, selectedBar, describeBar, onPress }: BarPlotProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const getCategory = useCategoryLookup();
  const { bars } = series;
  const maximumMin = getAxisMaximum(bars);

  const categoryIds = bars.flatMap((bar) =>
    bar.totals.categoryTotals.map(({ categoryId }) => categoryId),
  );
  const stackedCategories = [...new Set(categoryIds)].map(getCategory).sort(compareCategories);
  const columns = bars.map(({ totals }) =>
    stackedCategories.map(({ id }) => {
      const total = totals.categoryTotals.find(({ categoryId }) => categoryId === id);
      return (total?.durationMin ?? 0) / maximumMin;
    }),
  );

  function getColor(barIndex: number, stackIndex: number): string {
    const color = stackedCategories[stackIndex]?.color ?? colors.fill;
    const isDimmed = selectedBar && bars[barIndex] !== selectedBar;
    return isDimmed ? mixColors(color, colors.surface, UNSELECTED_OPACITY) : color;
  }

  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        {GRID_LINE_RATIOS.map((ratio) => (
          <Separator key={ratio} inset={0} />
        ))}
        <ColumnChart columns={columns} widthRatio={0.64} getColor={getColor} />
        <View style={styles.targets}>
          {bars.map((bar) => (
            <Pressable
              key={bar.from}
              role="button"
              aria-label={describeBar(bar)}
              aria-selected={bar === selectedBar}
              onPress={() => onPress(bar)}
              style={({ pressed }) => [styles.target, pressed && styles.pressedTarget]}
            />
          ))}
        </View>
        {listBarLabels(series, formatter).map(({ text, position }) => (
          <Text
            key={position}
            aria-hidden
            variant="micro"
            color="textSecondary"
            isCentered
            isCompact
            style={[styles.barLabel, { left: `${position * 100}%` }]}
          >
            {text}
          </Text>
        ))}
      </View>
      <View aria-hidden style={styles.valueAxis}>
        {GRID_LINE_RATIOS.map((ratio) => (
          <Text
            key={ratio}
            variant="micro"
            color="textSecondary"
            isCompact
          >{`${formatInteger((maximumMin * ratio) / 60)} h`}</Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { height: PLOT_HEIGHT, flexDirection: 'row', gap: 8, marginTop: 6, marginBottom: 22 },
  plot: { flex: 1, justifyContent: 'space-between' },
  targets: { position: 'absolute', inset: 0, flexDirection: 'row' },
  target: { flex: 1 },
  pressedTarget: { opacity: 0.4, backgroundColor: colors.fill },
  barLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + 7,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
  valueAxis: { justifyContent: 'space-between', marginVertical: -7 },
}));
