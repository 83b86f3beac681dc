import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Pie, PolarChart } from 'victory-native';

import { listShareRanges, type Totals } from '@/domain/entries/totals';
import { attachUnits, formatDuration, formatPercent } from '@/domain/formatting/quantities';
import { useCategoryLookup } from '@/store/store-hooks';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { DeferredChart } from './deferred-chart';

const DIAMETER = 200;
const RADIUS = DIAMETER / 2;
const INNER_RADIUS = 77;
/** The ring is thinner than a finger, so taps count this far inside and outside it. */
const TAP_TOLERANCE = 14;
const MAX_LENGTH_FOR_LARGE_TOTAL = 7;

type DonutChartProps = { totals: Totals; onSelect: (categoryId: string) => void };

/** `x` and `y` are measured from the center. Slices run clockwise from the top. */
function findCategoryIdAt(totals: Totals, x: number, y: number): string | undefined {
  const distance = Math.hypot(x, y);
  if (distance < INNER_RADIUS - TAP_TOLERANCE || distance > RADIUS + TAP_TOLERANCE) return;
  const turnRatio = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return listShareRanges(totals).find(({ endRatio }) => turnRatio < endRatio)?.categoryId;
}

export function DonutChart({ totals, onSelect }: DonutChartProps): ReactNode {
  const { colors } = useTheme();
  const getCategory = useCategoryLookup();
  const total = formatDuration(totals.durationMin);
  const slices = totals.categoryTotals.map(({ categoryId, durationMin, percent }) => {
    const { name, color } = getCategory(categoryId);
    return { label: `${name} ${formatPercent(percent)}`, durationMin, color };
  });
  const angularInset = {
    angularStrokeWidth: slices.length > 1 ? 2.5 : 0,
    angularStrokeColor: colors.surface,
  };

  const pressedIdRef = useRef<string>(undefined);

  function recordPressedSlice({
    nativeEvent: { locationX, locationY },
  }: GestureResponderEvent): void {
    pressedIdRef.current = findCategoryIdAt(totals, locationX - RADIUS, locationY - RADIUS);
  }

  return (
    <Touchable
      onPressIn={recordPressedSlice}
      onPress={() => pressedIdRef.current && onSelect(pressedIdRef.current)}
      role="img"
      aria-label={`Time by category, ${total} in total: ${slices.map(({ label }) => label).join(', ')}`}
      style={styles.donut}
    >
      <DeferredChart>
        <PolarChart data={slices} labelKey="label" valueKey="durationMin" colorKey="color">
          <Pie.Chart innerRadius={INNER_RADIUS} startAngle={-90}>
            {() => (
              <>
                <Pie.Slice />
                <Pie.SliceAngularInset angularInset={angularInset} />
              </>
            )}
          </Pie.Chart>
        </PolarChart>
      </DeferredChart>
      <View style={styles.center}>
        <Text variant="footnote" color="textSecondary" isCompact>
          Total time
        </Text>
        <Text
          variant={total.length <= MAX_LENGTH_FOR_LARGE_TOTAL ? 'title' : 'figure'}
          isCentered
          isCompact
        >
          {attachUnits(total)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  donut: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    marginTop: 20,
    marginBottom: 10,
    pointerEvents: 'box-only',
  },
  center: {
    position: 'absolute',
    inset: RADIUS - INNER_RADIUS + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
