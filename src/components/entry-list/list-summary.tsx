import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration, formatEntryCount } from '@/domain/formatting/quantities';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/tokens';

type ListSummaryProps = { durationMin: number; entryCount: number; trailing?: ReactNode };

export function ListSummary({ durationMin, entryCount, trailing }: ListSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <Text variant="figure" isCompact style={styles.total}>
        {formatDuration(durationMin)}
        <Text
          variant="label"
          weight="regular"
          color="textSecondary"
          isCompact
        >{` in ${formatEntryCount(entryCount)}`}</Text>
      </Text>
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
  total: { flex: 1, fontSize: 20 },
});
