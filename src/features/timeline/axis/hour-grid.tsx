import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { containsTime, getDurationMin, HOUR_MS, type TimeRange } from '@/domain/time/time-range';
import { useNowMs } from '@/services/use-clock';
import { useFormatter } from '@/store/store-hooks';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { toAxisMin } from '../model/axis-span';
import { listHourMarks } from '../model/day-layout';
import { toPercent } from './axis-metrics';

const MARK_HEIGHT = 24;
/** An hour label this close to the label of the current time is hidden. */
const LABEL_CLEARANCE = 18;

type NowLineProps = { dayRange: TimeRange; gutterWidth: number };

function getTop(timeMs: number, dayRange: TimeRange): `${number}%` {
  return toPercent(toAxisMin(timeMs, dayRange), getDurationMin(dayRange));
}

export const HourGrid = memo(function HourGrid({
  dayRange,
  hourHeight,
  gutterWidth,
}: NowLineProps & { hourHeight: number }): ReactNode {
  const formatter = useFormatter();
  const nowMs = useNowMs();

  return listHourMarks(dayRange).map((timeMs, markIndex) => {
    const distanceToNow = (Math.abs(timeMs - nowMs) / HOUR_MS) * hourHeight;
    const isCovered = containsTime(dayRange, nowMs) && distanceToNow < LABEL_CLEARANCE;
    return (
      <HourMark
        key={markIndex}
        top={getTop(timeMs, dayRange)}
        label={isCovered ? '' : formatter.formatTime(timeMs)}
        gutterWidth={gutterWidth}
      />
    );
  });
});

type HourMarkProps = { top: `${number}%`; label: string; gutterWidth: number };

const HourMark = memo(function HourMark({ top, label, gutterWidth }: HourMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.mark, { top }]}>
      <Text
        variant="caption"
        color="textSecondary"
        isTabular
        isCompact
        style={[styles.hourLabel, { width: gutterWidth }]}
      >
        {label}
      </Text>
      <View style={styles.hourLine} />
    </View>
  );
});

export const NowLine = memo(function NowLine({ dayRange, gutterWidth }: NowLineProps): ReactNode {
  const styles = useStyles();
  const nowMs = useNowMs();
  const label = useFormatter().formatTime(nowMs);
  if (!containsTime(dayRange, nowMs)) return null;

  return (
    <View style={[styles.mark, { top: getTop(nowMs, dayRange) }]}>
      <View style={[styles.nowLabel, { minWidth: gutterWidth - 10 }]}>
        <Text
          aria-label={`Now, ${label}`}
          variant="caption"
          weight="semibold"
          color="textInverse"
          isTabular
          isCentered
          isCompact
        >
          {label}
        </Text>
      </View>
      <View style={styles.nowLine} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MARK_HEIGHT,
    marginTop: -MARK_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hourLabel: { paddingRight: 9, textAlign: 'right' },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.separator },
  nowLabel: {
    marginLeft: 6,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.danger,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
