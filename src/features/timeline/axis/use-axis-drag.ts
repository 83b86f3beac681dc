import { useEffect } from 'react';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { AxisSpan } from '../model/axis-span';
import { calculateDraggedSpan, getEdgeScrollSpeed, type Drag } from '../model/drag';
import { AXIS_PADDING } from './axis-metrics';
import type { AxisViewport } from './use-axis-viewport';
import type { BlockEditing } from './use-block-editing';

/** A frame callback has no previous frame after each render, which registers it again. */
const DEFAULT_FRAME_DURATION_MS = 16;

/** The functions are worklets. A `viewportY` is in points from the top of the axis viewport. */
export type AxisDrag = {
  liveSpan: SharedValue<AxisSpan>;
  toPointerMin: (viewportY: number) => number;
  /** `windowY` is the position in the window, which does not change when the axis scrolls. */
  beginDrag: (drag: Drag, windowY: number) => void;
  movePointer: (windowY: number) => void;
  endDrag: (isCanceled: boolean) => void;
};

/** Tracks a drag on the UI thread, scrolls at the edges, and reports each step to React. */
export function useAxisDrag(
  { scrollViewRef, scrollY, liveHourHeight, visibleHeight }: AxisViewport,
  dayLengthMin: number,
  { liftedBlock, liftBlock, showSpan, dropBlock, releaseBlock }: BlockEditing,
): AxisDrag {
  const activeDrag = useSharedValue<Drag | null>(null);
  const liveSpan = useSharedValue<AxisSpan>({ startMin: 0, endMin: 0 });
  const viewportTop = useSharedValue(0);
  const initialPointerY = useSharedValue(0);
  const pointerY = useSharedValue(0);

  function toPointerMin(viewportY: number): number {
    'worklet';
    const minutes = ((scrollY.get() + viewportY - AXIS_PADDING.top) / liveHourHeight.get()) * 60;
    return Math.max(0, Math.min(dayLengthMin, minutes));
  }

  function updateSpan(): void {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    const span = calculateDraggedSpan(drag, toPointerMin(pointerY.get()));
    if (span.startMin === liveSpan.get().startMin && span.endMin === liveSpan.get().endMin) return;
    liveSpan.set(span);
    scheduleOnRN(showSpan, span);
  }

  function beginDrag(drag: Drag, windowY: number): void {
    'worklet';
    const viewportY =
      AXIS_PADDING.top + (drag.anchorMin / 60) * liveHourHeight.get() - scrollY.get();
    viewportTop.set(windowY - viewportY);
    initialPointerY.set(viewportY);
    pointerY.set(viewportY);
    activeDrag.set(drag);
    liveSpan.set(drag.origin);
    scheduleOnRN(liftBlock, drag.entryId, drag.origin);
  }

  function movePointer(windowY: number): void {
    'worklet';
    pointerY.set(windowY - viewportTop.get());
    updateSpan();
  }

  function endDrag(isCanceled: boolean): void {
    'worklet';
    const drag = activeDrag.get();
    activeDrag.set(null);
    if (drag && !isCanceled) scheduleOnRN(dropBlock, drag.entryId, liveSpan.get());
    else scheduleOnRN(releaseBlock);
  }

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!activeDrag.get()) return;
    const speed = getEdgeScrollSpeed(pointerY.get(), initialPointerY.get(), visibleHeight);
    if (speed !== 0) {
      const offset = scrollY.get() + speed * (timeSincePreviousFrame ?? DEFAULT_FRAME_DURATION_MS);
      scrollTo(scrollViewRef, 0, Math.max(0, offset), false);
    }
    updateSpan();
  }, false);

  const isDragging = liftedBlock?.isDragging ?? false;
  useEffect(() => edgeScrolling.setActive(isDragging), [edgeScrolling, isDragging]);

  return { liveSpan, toPointerMin, beginDrag, movePointer, endDrag };
}
