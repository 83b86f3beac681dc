import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, StackedBar } from 'victory-native';

import { DeferredChart } from './deferred-chart';

const MAX_COLUMN_WIDTH = 32;
const CORNER_RADIUS = 5;
/** Labels and grid lines are views, so that they follow the text size and the app's font. */
const HIDDEN_Y_AXIS = [{ lineWidth: 0, labelOffset: 0, tickCount: 0 }];
const HIDDEN_X_AXIS = { lineWidth: 0, labelOffset: 0, tickCount: 0 };

type ColumnChartProps = {
  /** Equally long stacks, from the bottom up, of heights as fractions of the chart's height. */
  columns: readonly number[][];
  /** The share of its slot's width that a column fills. */
  widthRatio: number;
  roundsBottom?: boolean;
  getColor: (columnIndex: number, stackIndex: number) => string;
};

/** Fills its parent with stacked columns, each centered in an equal slot. */
export const ColumnChart = memo(function ColumnChart({
  columns,
  widthRatio,
  roundsBottom,
  getColor,
}: ColumnChartProps): ReactNode {
  const data = columns.map((values, x): Record<string, number> => ({
    x,
    ...Object.fromEntries(values.entries()),
  }));
  const stackKeys = Object.keys(columns[0] ?? []);

  return (
    <View style={styles.chart}>
      <DeferredChart>
        <CartesianChart
          data={data}
          xKey="x"
          yKeys={stackKeys}
          domain={{ x: [-0.5, columns.length - 0.5], y: [0, 1] }}
          xAxis={HIDDEN_X_AXIS}
          yAxis={HIDDEN_Y_AXIS}
        >
          {({ points, chartBounds }) => (
            <StackedBar
              chartBounds={chartBounds}
              points={stackKeys.map((key) => points[key] ?? [])}
              barWidth={Math.min(
                MAX_COLUMN_WIDTH,
                ((chartBounds.right - chartBounds.left) / columns.length) * widthRatio,
              )}
              barOptions={({ datumIndex, seriesIndex, isTop }) => {
                const topRadius = isTop ? CORNER_RADIUS : 0;
                const bottomRadius = roundsBottom ? CORNER_RADIUS : 0;
                return {
                  color: getColor(datumIndex, seriesIndex),
                  roundedCorners: {
                    topLeft: topRadius,
                    topRight: topRadius,
                    bottomLeft: bottomRadius,
                    bottomRight: bottomRadius,
                  },
                };
              }}
            />
          )}
        </CartesianChart>
      </DeferredChart>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
