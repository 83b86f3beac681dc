import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDuration } from '@/domain/formatting/quantities';
import { getDurationMin, type TimeRange } from '@/domain/time/time-range';
import { useNowMs } from '@/services/use-clock';
import { useFormatter } from '@/store/store-hooks';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { findGaps, type Block } from '../model/day-layout';
import { getSpanStyle } from './axis-metrics';

const MIN_LABEL_HEIGHT = 15;
const MIN_REGULAR_HEIGHT = 30;

type GapButtonsProps = {
  blocks: readonly Block[];
  dayRange: TimeRange;
  hourHeight: number;
  onPress: (range: TimeRange) => void;
};

export const GapButtons = memo(function GapButtons({
  blocks,
  dayRange,
  hourHeight,
  onPress,
}: GapButtonsProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const nowMs = useNowMs();

  return findGaps(blocks, dayRange, nowMs).map((gap) => {
    const label = `${formatDuration(getDurationMin(gap.range))} not logged`;
    const height = ((gap.endMin - gap.startMin) / 60) * hourHeight;
    const isRegular = height >= MIN_REGULAR_HEIGHT;
    return (
      <Touchable
        key={gap.range.startMs}
        aria-label={`${label}, ${formatter.formatTimeRange(gap.range)}`}
        onPress={() => onPress(gap.range)}
        style={[
          getSpanStyle(gap, getDurationMin(dayRange)),
          styles.gap,
          isRegular && styles.regularGap,
        ]}
      >
        <View style={styles.outline}>
          {height >= MIN_LABEL_HEIGHT && (
            <>
              <Icon icon={Plus} size={isRegular ? 14 : 10} color="textSecondary" />
              <Text
                variant={isRegular ? 'footnote' : 'micro'}
                weight="medium"
                color="textSecondary"
                isCompact
                allowFontScaling={isRegular}
              >
                {label}
              </Text>
            </>
          )}
        </View>
      </Touchable>
    );
  });
});

const useStyles = createThemedStyles((colors) => ({
  gap: { left: 0, right: 0, paddingVertical: 1 },
  regularGap: { paddingVertical: 3 },
  outline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: RADII.block,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
