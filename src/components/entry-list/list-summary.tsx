import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { attachUnits, formatDuration, formatEntryCount } from '@/domain/formatting/quantities';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/tokens';

type ListSummaryProps = { durationMin: number; entryCount: number; trailing?: ReactNode };

export function ListSummary({ durationMin, entryCount, trailing }: ListSummaryProps): ReactNode {
  const duration = formatDuration(durationMin);
  const count = `in ${formatEntryCount(entryCount)}`;
  return (
    <View style={styles.summary}>
      <View accessible aria-label={`${duration} ${count}`} style={styles.total}>
        <Text variant="subtitle" isCompact>
          {attachUnits(duration)}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary" isCompact>
          {count}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SCREEN_MARGIN + 4,
    paddingRight: SCREEN_MARGIN,
  },
  total: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
    paddingVertical: 8,
  },
});
