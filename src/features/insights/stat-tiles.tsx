import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HighImpactStar } from '@/components/high-impact-star';
import {
  attachUnits,
  formatCount,
  formatDuration,
  formatInteger,
} from '@/domain/formatting/quantities';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import type { Insights } from './model/insights';

/** With larger text than this, each tile takes a whole row. */
const MAX_FONT_SCALE_FOR_TWO_COLUMNS = 1.25;

type StatTilesProps = { insights: Insights; changeText: string; onOpenHighImpact: () => void };

export function StatTiles({ insights, changeText, onOpenHighImpact }: StatTilesProps): ReactNode {
  const { totals, activeDayCount, longestEntry } = insights;
  const { fontScale } = useWindowDimensions();
  const cellStyle = fontScale > MAX_FONT_SCALE_FOR_TWO_COLUMNS ? styles.fullCell : styles.halfCell;

  return (
    <View style={styles.grid}>
      <View accessible style={cellStyle}>
        <StatTile
          label="Total time"
          value={formatDuration(totals.durationMin)}
          detail={changeText}
        />
      </View>
      <View accessible style={cellStyle}>
        <StatTile
          label="Average per active day"
          value={formatDuration(Math.round(totals.durationMin / activeDayCount))}
          detail={formatCount(activeDayCount, 'active day')}
        />
      </View>
      <View accessible style={cellStyle}>
        <StatTile label="Entries" value={formatInteger(totals.entryCount)} />
      </View>
      <Touchable
        aria-label={`High Impact, ${totals.highImpactCount}`}
        onPress={onOpenHighImpact}
        style={cellStyle}
      >
        <StatTile
          label="High Impact"
          value={formatInteger(totals.highImpactCount)}
          leading={<HighImpactStar size={20} />}
          trailing={<Icon icon={ChevronRight} size={18} color="textPlaceholder" />}
        />
      </Touchable>
      <Card accessible style={[styles.tile, styles.fullCell, styles.longestEntry]}>
        <View style={styles.longestTitle}>
          <Text variant="caption" color="textSecondary">
            Longest entry
          </Text>
          <Text variant="label" numberOfLines={2}>
            {longestEntry.title}
          </Text>
        </View>
        <Text variant="figure">{formatDuration(longestEntry.durationMin)}</Text>
      </Card>
    </View>
  );
}

type StatTileProps = {
  label: string;
  value: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

function StatTile({ label, value, detail, leading, trailing }: StatTileProps): ReactNode {
  return (
    <Card style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.valueRow}>
        {leading}
        <Text variant="figure" style={styles.value}>
          {attachUnits(value)}
        </Text>
        {trailing}
      </View>
      {detail !== undefined && (
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { width: '100%' },
  tile: { flexGrow: 1, gap: 2, paddingVertical: 13, paddingLeft: 16, paddingRight: 10 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flex: 1 },
  longestEntry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingRight: 16,
  },
  longestTitle: { maxWidth: '100%', flexGrow: 1 },
});
