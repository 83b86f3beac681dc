import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/formatting/quantities';
import { fromMinuteOfDay } from '@/domain/time/clock-time';
import { useFormatter, usePreference } from '@/store/store-hooks';
import { Card } from '@/ui/card';
import { mixColors } from '@/ui/mix-colors';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

import { ColumnChart } from './column-chart';

const FULL_HEIGHT_COLUMNS = Array.from({ length: 24 }, () => [1]);
const AXIS_LABELS = {
  '24h': ['00', '06', '12', '18', '24'],
  '12h': ['12 AM', '6 AM', '12 PM', '6 PM', '12 AM'],
};
/** An hour with any minute stands out from an empty one by at least this much. */
const MIN_INTENSITY = 0.1;
const INTENSITY_SPAN = 0.82;

export function HourHeatCard({ minutesByHour }: { minutesByHour: readonly number[] }): ReactNode {
  const { colors } = useTheme();
  const { formatClockTime } = useFormatter();
  const clock = usePreference('clock');
  const busiestMin = Math.max(...minutesByHour);
  const busiestHour = minutesByHour.indexOf(busiestMin);
  const busiestTimes = [busiestHour, busiestHour + 1].map((hour) =>
    formatClockTime(fromMinuteOfDay(hour * 60)),
  );
  const summary = `Busiest ${busiestTimes.join('–')}`;

  function getColor(hour: number): string {
    const ratio = (minutesByHour[hour] ?? 0) / busiestMin;
    if (ratio === 0) return colors.fill;
    return mixColors(colors.textPrimary, colors.fill, MIN_INTENSITY + ratio * INTENSITY_SPAN);
  }

  return (
    <Card
      isPadded
      accessible
      role="img"
      aria-label={`Time of day. ${summary}, with ${formatDuration(busiestMin)}`}
    >
      <View style={styles.row}>
        <Text variant="heading">Time of day</Text>
        <Text variant="footnote" color="textSecondary">
          {summary}
        </Text>
      </View>
      <View style={styles.cells}>
        <ColumnChart
          columns={FULL_HEIGHT_COLUMNS}
          widthRatio={0.84}
          roundsBottom
          getColor={getColor}
        />
      </View>
      <View style={styles.row}>
        {AXIS_LABELS[clock].map((label, labelIndex) => (
          <Text key={labelIndex} variant="micro" color="textSecondary" isCompact>
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  cells: { height: 36, marginTop: 14, marginBottom: 7 },
});
