import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HighImpactStar } from '@/components/high-impact-star';
import type { Totals } from '@/domain/entries/totals';
import { formatDuration } from '@/domain/formatting/quantities';
import { useCategoryLookup } from '@/store/store-hooks';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SCREEN_MARGIN } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { HOUR_HEIGHTS } from './axis/axis-metrics';

type DaySummaryProps = { totals: Totals; hourHeight: number; onZoom: (hourHeight: number) => void };

/** The day's totals. A tap toggles the zoom, as the one-finger alternative to a pinch. */
export function DaySummary({ totals, hourHeight, onZoom }: DaySummaryProps): ReactNode {
  const styles = useStyles();
  const getCategory = useCategoryLookup();
  const duration = formatDuration(totals.durationMin);
  const highImpactLabel = `${totals.highImpactCount} High Impact`;
  const isZoomed = hourHeight !== HOUR_HEIGHTS.default;

  return (
    <Touchable
      aria-label={`${duration} logged, ${highImpactLabel}`}
      accessibilityHint={isZoomed ? 'Resets the zoom' : 'Zooms in on the day'}
      onPress={() => onZoom(isZoomed ? HOUR_HEIGHTS.default : HOUR_HEIGHTS.zoomed)}
      style={styles.summary}
    >
      <View style={styles.figures}>
        <View style={styles.total}>
          <Text variant="subtitle" isCompact>
            {duration}
          </Text>
          <Text variant="label" weight="regular" color="textSecondary" isCompact>
            logged
          </Text>
        </View>
        {totals.highImpactCount > 0 && (
          <View style={styles.highImpact}>
            <HighImpactStar size={14} />
            <Text variant="footnote" weight="semibold" color="warning" isCompact>
              {highImpactLabel}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.shareBar}>
        {totals.categoryTotals.map(({ categoryId, durationMin }) => (
          <View
            key={categoryId}
            style={[
              styles.share,
              { flex: durationMin, backgroundColor: getCategory(categoryId).color },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: 9, paddingHorizontal: SCREEN_MARGIN, paddingTop: 14, paddingBottom: 8 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 4,
  },
  total: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  highImpact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningBackground,
  },
  shareBar: { height: 6, flexDirection: 'row', gap: 2 },
  share: { minWidth: 3, borderRadius: 3 },
}));
