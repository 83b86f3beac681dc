import { useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';

import { getDurationMin } from '@/domain/time/time-range';

import { layoutBlocks } from '../model/day-layout';
import type { TimelineDay } from '../model/timeline-data';
import type { ScrollRequest } from '../use-selected-date';
import { AXIS_PADDING } from './axis-metrics';
import { EntryBlocks } from './entry-blocks';
import { GapButtons } from './gap-buttons';
import { HourGrid, NowLine } from './hour-grid';
import { LiftedBlockView } from './lifted-block-view';
import { useAxisDrag } from './use-axis-drag';
import { useAxisViewport } from './use-axis-viewport';
import { useAxisZoom } from './use-axis-zoom';
import { useBlockEditing } from './use-block-editing';
import { useEntryCommands } from './use-entry-commands';
import { useLongPressDrag } from './use-long-press-drag';
import { useOpeningScroll } from './use-opening-scroll';

type DayAxisProps = {
  day: TimelineDay;
  scrollRequest: ScrollRequest;
  hourHeight: number;
  onZoom: (hourHeight: number) => void;
};

export function DayAxis({ day, scrollRequest, hourHeight, onZoom }: DayAxisProps): ReactNode {
  const dayLengthMin = getDurationMin(day.range);
  const blocks = useMemo(() => layoutBlocks(day.entries, day.range, hourHeight), [day, hourHeight]);
  const viewport = useAxisViewport(hourHeight);
  const { scrollViewRef, liveHourHeight, gutterWidth, blockAreaWidth, onLayout } = viewport;
  useOpeningScroll(viewport, day, scrollRequest);

  const commands = useEntryCommands();
  const editing = useBlockEditing(day, commands);
  const { liftedBlock } = editing;
  const axisDrag = useAxisDrag(viewport, dayLengthMin, editing);
  const longPressGesture = useLongPressDrag(viewport, axisDrag, blocks, day.range);
  const { pinchGesture, isPinching } = useAxisZoom(viewport, hourHeight, onZoom);
  const gesture = useCompetingGestures(pinchGesture, longPressGesture);

  // Otherwise the scroll view can claim a vertical pinch before the pinch activates.
  const scrollProps = useAnimatedProps(() => ({ scrollEnabled: !isPinching.get() }));
  const heightStyle = useAnimatedStyle(() => ({
    height: (dayLengthMin / 60) * liveHourHeight.get(),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollViewRef}
          animatedProps={scrollProps}
          contentContainerStyle={styles.content}
        >
          <Animated.View style={heightStyle}>
            <HourGrid dayRange={day.range} hourHeight={hourHeight} gutterWidth={gutterWidth} />
            <View style={[styles.blockArea, { left: gutterWidth }]}>
              <GapButtons
                blocks={blocks}
                dayRange={day.range}
                hourHeight={hourHeight}
                onPress={commands.openNewEntry}
              />
              <EntryBlocks
                key={day.date}
                blocks={blocks}
                dayLengthMin={dayLengthMin}
                hourHeight={hourHeight}
                areaWidth={blockAreaWidth}
                liftedEntryId={liftedBlock?.entryId}
                commands={commands}
              />
            </View>
            <NowLine dayRange={day.range} gutterWidth={gutterWidth} />
            {liftedBlock && (
              <>
                <Pressable
                  role="button"
                  aria-label="Finish adjusting"
                  onPress={editing.releaseBlock}
                  style={StyleSheet.absoluteFill}
                />
                <LiftedBlockView
                  liftedBlock={liftedBlock}
                  day={day}
                  hourHeight={hourHeight}
                  viewport={viewport}
                  axisDrag={axisDrag}
                  onOpen={(entryId) => {
                    editing.releaseBlock();
                    commands.openEntry(entryId);
                  }}
                />
              </>
            )}
          </Animated.View>
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingTop: AXIS_PADDING.top, paddingBottom: AXIS_PADDING.bottom },
  blockArea: { position: 'absolute', top: 0, bottom: 0, right: AXIS_PADDING.right },
});
