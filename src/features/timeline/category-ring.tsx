import { memo, type ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { listShareRanges, type Totals } from '@/domain/entries/totals';
import { useCategoryLookup } from '@/store/store-hooks';
import { useTheme } from '@/ui/theme';

const SIZE = 40;
const STROKE_WIDTH = 3;
const ARC_GAP = 1.5;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** Draws each category's share of a day as an arc, clockwise from the top. */
export const CategoryRing = memo(function CategoryRing({ totals }: { totals: Totals }): ReactNode {
  const { colors } = useTheme();
  const getCategory = useCategoryLookup();
  const arcs = listShareRanges(totals);
  const gapLength = arcs.length > 1 ? ARC_GAP : 0;

  return (
    <Svg width={SIZE} height={SIZE}>
      {arcs.length === 0 && <Circle {...CIRCLE} stroke={colors.separator} />}
      {arcs.map(({ categoryId, startRatio, endRatio }) => (
        <Circle
          key={categoryId}
          {...CIRCLE}
          stroke={getCategory(categoryId).color}
          strokeDasharray={[
            Math.max(1, (endRatio - startRatio) * CIRCUMFERENCE - gapLength),
            CIRCUMFERENCE,
          ]}
          transform={`rotate(${startRatio * 360 - 90} ${CIRCLE.cx} ${CIRCLE.cy})`}
        />
      ))}
    </Svg>
  );
});
