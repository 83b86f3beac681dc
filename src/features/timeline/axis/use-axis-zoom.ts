import { useEffect, useEffectEvent } from 'react';
import { usePinchGesture, type PinchGesture } from 'react-native-gesture-handler';
import { scrollTo, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { AXIS_PADDING, HOUR_HEIGHTS } from './axis-metrics';
import type { AxisViewport } from './use-axis-viewport';

type AxisZoom = { pinchGesture: PinchGesture; isPinching: SharedValue<boolean> };

/** Zooms around the fingers on a pinch, and around the center when `hourHeight` is changed. */
export function useAxisZoom(
  { scrollViewRef, scrollY, liveHourHeight, visibleHeight }: AxisViewport,
  hourHeight: number,
  onZoom: (hourHeight: number) => void,
): AxisZoom {
  const isPinching = useSharedValue(false);
  const focalPoint = useSharedValue({ viewportY: 0, axisHours: 0, initialHourHeight: hourHeight });

  function setFocalPoint(viewportY: number): void {
    'worklet';
    const initialHourHeight = liveHourHeight.get();
    const axisHours = (scrollY.get() + viewportY - AXIS_PADDING.top) / initialHourHeight;
    focalPoint.set({ viewportY, axisHours, initialHourHeight });
  }

  function scrollToFocalPoint(): void {
    'worklet';
    const { viewportY, axisHours } = focalPoint.get();
    const offset = AXIS_PADDING.top + axisHours * liveHourHeight.get() - viewportY;
    scrollTo(scrollViewRef, 0, Math.max(0, offset), false);
  }

  function applyHourHeight(nextHourHeight: number): void {
    'worklet';
    liveHourHeight.set(Math.max(HOUR_HEIGHTS.min, Math.min(HOUR_HEIGHTS.max, nextHourHeight)));
    scrollToFocalPoint();
    // Until the new height is laid out, the scroll view clamps the offset to the old one.
    requestAnimationFrame(() => requestAnimationFrame(scrollToFocalPoint));
  }

  const zoomAroundCenter = useEffectEvent((nextHourHeight: number) => {
    scheduleOnUI(() => {
      if (liveHourHeight.get() === nextHourHeight) return;
      setFocalPoint(visibleHeight / 2);
      applyHourHeight(nextHourHeight);
    });
  });
  useEffect(() => zoomAroundCenter(hourHeight), [hourHeight]);

  const pinchGesture = usePinchGesture({
    onTouchesDown: (event) => isPinching.set(event.numberOfTouches > 1),
    onActivate: (event) => setFocalPoint(event.focalY),
    onUpdate: (event) => applyHourHeight(focalPoint.get().initialHourHeight * event.scale),
    onDeactivate: () => scheduleOnRN(onZoom, liveHourHeight.get()),
    // iOS does not finalize a two-finger touch that never becomes a pinch.
    onTouchesUp: () => isPinching.set(false),
    onTouchesCancel: () => isPinching.set(false),
    onFinalize: () => isPinching.set(false),
  });

  return { pinchGesture, isPinching };
}
