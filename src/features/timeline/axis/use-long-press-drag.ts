import { useMemo } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import type { TimeRange } from '@/domain/time/time-range';

import { toAxisSpan } from '../model/axis-span';
import type { Block } from '../model/day-layout';
import { createLongPressDrag, type DragTarget } from '../model/drag';
import type { AxisDrag } from './use-axis-drag';
import type { AxisViewport } from './use-axis-viewport';

const LONG_PRESS_MS = 350;
const UNREACHABLE_DISTANCE = 1000;

/** One gesture for the whole axis. It finds the pressed block itself, so blocks need no gesture. */
export function useLongPressDrag(
  { gutterWidth, blockAreaWidth }: AxisViewport,
  { toPointerMin, beginDrag, movePointer, endDrag }: AxisDrag,
  blocks: readonly Block[],
  dayRange: TimeRange,
): PanGesture {
  // The targets are copied to the UI thread, so they leave out the entries' text.
  const targets = useMemo<DragTarget[]>(
    () =>
      blocks.map(({ entry, ...area }) => ({
        ...area,
        entryId: entry.id,
        entrySpan: toAxisSpan(entry, dayRange),
      })),
    [blocks, dayRange],
  );

  return usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    // With the default, a swipe that has moved exactly the touch slop activates without the wait.
    minDistance: UNREACHABLE_DISTANCE,
    maxPointers: 1,
    onActivate: (event) => {
      const xRatio = (event.x - gutterWidth) / blockAreaWidth;
      beginDrag(createLongPressDrag(targets, xRatio, toPointerMin(event.y)), event.absoluteY);
    },
    onUpdate: (event) => movePointer(event.absoluteY),
    onDeactivate: (event) => endDrag(event.canceled),
  });
}
