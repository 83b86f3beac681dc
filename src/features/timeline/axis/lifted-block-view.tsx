import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { findTimeError } from '@/domain/entries/entry-rules';
import { formatDuration } from '@/domain/formatting/quantities';
import { getDurationMin } from '@/domain/time/time-range';
import { useNowMs } from '@/services/use-clock';
import { useCategoryLookup, useFormatter } from '@/store/store-hooks';
import { Text } from '@/ui/text';
import { createThemedStyles, useTheme } from '@/ui/theme';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';

import { fromAxisSpan } from '../model/axis-span';
import { MIN_BLOCK_HEIGHT } from '../model/day-layout';
import type { DragMode } from '../model/drag';
import type { TimelineDay } from '../model/timeline-data';
import { AXIS_PADDING } from './axis-metrics';
import { BlockContent } from './block-content';
import type { AxisDrag } from './use-axis-drag';
import type { AxisViewport } from './use-axis-viewport';
import type { LiftedBlock } from './use-block-editing';

/** The frame extends this far above and below the block, so that it contains the handles. */
const HANDLE_OVERHANG = MIN_TOUCH_SIZE / 2;

type LiftedBlockViewProps = {
  liftedBlock: LiftedBlock;
  day: TimelineDay;
  hourHeight: number;
  viewport: AxisViewport;
  axisDrag: AxisDrag;
  onOpen: (entryId: string) => void;
};

/** The block under the finger, with its live times and its resize handles. */
export function LiftedBlockView(props: LiftedBlockViewProps): ReactNode {
  const { liftedBlock, day, hourHeight, viewport, axisDrag, onOpen } = props;
  const { liveHourHeight } = viewport;
  const { liveSpan } = axisDrag;
  const styles = useStyles();
  const { colors, getTint } = useTheme();
  const formatter = useFormatter();
  const getCategory = useCategoryLookup();
  const nowMs = useNowMs();

  const range = fromAxisSpan(liftedBlock.span, day.range);
  const durationMin = getDurationMin(range);
  const entry = day.entries.find(({ id }) => id === liftedBlock.entryId);
  const validColor = entry ? getCategory(entry.categoryId).color : colors.textSecondary;
  const borderColor = findTimeError(range, nowMs) ? colors.danger : validColor;
  const handleDot = <View style={[styles.handleDot, { borderColor }]} />;

  const frameStyle = useAnimatedStyle(() => {
    const { startMin, endMin } = liveSpan.get();
    const minuteHeight = liveHourHeight.get() / 60;
    return {
      top: startMin * minuteHeight - HANDLE_OVERHANG,
      height: Math.max(MIN_BLOCK_HEIGHT, (endMin - startMin) * minuteHeight) + 2 * HANDLE_OVERHANG,
    };
  });

  return (
    <Animated.View style={[styles.frame, { left: viewport.gutterWidth }, frameStyle]}>
      <DragArea
        {...props}
        mode="move"
        style={[styles.block, { borderColor, backgroundColor: getTint(borderColor) }]}
      >
        {entry && (
          <Pressable aria-hidden onPress={() => onOpen(entry.id)} style={styles.content}>
            <BlockContent
              entry={{ ...entry, ...range, durationMin }}
              category={getCategory(entry.categoryId)}
              formatter={formatter}
              isContinued={false}
              width={viewport.blockAreaWidth}
              height={(durationMin / 60) * hourHeight}
            />
          </Pressable>
        )}
      </DragArea>
      {liftedBlock.isDragging && (
        <View style={styles.timeLabel}>
          <Text variant="caption" weight="semibold" color="textInverse" isTabular isCompact>
            {`${formatter.formatTimeRange(range)} · ${formatDuration(durationMin)}`}
          </Text>
        </View>
      )}
      {entry && (
        <>
          <DragArea {...props} mode="resizeStart" style={[styles.handle, styles.startHandle]}>
            {handleDot}
          </DragArea>
          <DragArea {...props} mode="resizeEnd" style={[styles.handle, styles.endHandle]}>
            {handleDot}
          </DragArea>
        </>
      )}
    </Animated.View>
  );
}

type DragAreaProps = LiftedBlockViewProps &
  Pick<ViewProps, 'style' | 'children'> & { mode: DragMode };

/** Starts a drag at once, without a long press, and so before the scroll view can. */
function DragArea({
  mode,
  liftedBlock,
  hourHeight,
  axisDrag,
  style,
  children,
}: DragAreaProps): ReactNode {
  const { entryId } = liftedBlock;
  const { liveSpan, beginDrag, movePointer, endDrag } = axisDrag;
  const initialTouch = useSharedValue({ y: 0, absoluteY: 0 });

  const gesture = usePanGesture({
    minDistance: 1,
    maxPointers: 1,
    onBegin: ({ y, absoluteY }) => initialTouch.set({ y, absoluteY }),
    onActivate: () => {
      const origin = liveSpan.get();
      const { y, absoluteY } = initialTouch.get();
      const edgeMin = mode === 'resizeEnd' ? origin.endMin : origin.startMin;
      const anchorMin = mode === 'move' ? edgeMin + (y / hourHeight) * 60 : edgeMin;
      beginDrag({ mode, entryId, origin, anchorMin }, absoluteY);
    },
    onUpdate: (event) => movePointer(event.absoluteY),
    onDeactivate: (event) => endDrag(event.canceled),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View testID={`drag-area-${mode}`} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    right: AXIS_PADDING.right,
    paddingVertical: HANDLE_OVERHANG,
    pointerEvents: 'box-none',
  },
  block: { flex: 1, borderRadius: RADII.block, borderWidth: 1.5, boxShadow: FLOATING_SHADOW },
  content: { flex: 1 },
  timeLabel: {
    position: 'absolute',
    top: -4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: 64,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  startHandle: { top: 0, right: 12 },
  endHandle: { bottom: 0, left: 12 },
  handleDot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2.5,
    backgroundColor: colors.onColor,
  },
}));
