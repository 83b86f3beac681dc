// Every function here is a worklet: gestures call them on the UI thread.
import type { ColumnPosition } from './assign-columns';
import type { AxisSpan } from './axis-span';

export type DragMode = 'create' | 'move' | 'resizeStart' | 'resizeEnd';

export type Drag = {
  mode: DragMode;
  /** Null while creating an entry. */
  entryId: string | null;
  /** The span and the pointer's position when the drag began. */
  origin: AxisSpan;
  anchorMin: number;
};

/** A block's drawn area, and the unclipped span of its entry. */
export type DragTarget = AxisSpan & ColumnPosition & { entryId: string; entrySpan: AxisSpan };

export const SNAP_MIN = 5;
const NEW_ENTRY_DURATION_MIN = 30;
const EDGE_ZONE_HEIGHT = 64;
const MIN_EDGE_TRAVEL = 8;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

function snapMinutes(minutes: number): number {
  'worklet';
  return Math.round(minutes / SNAP_MIN) * SNAP_MIN;
}

/** Moves the block under the pointer, or creates an entry. `xRatio` is 0–1 across the blocks. */
export function createLongPressDrag(
  targets: readonly DragTarget[],
  xRatio: number,
  anchorMin: number,
): Drag {
  'worklet';
  const target = targets.find(
    ({ startMin, endMin, columnIndex, columnCount }) =>
      startMin <= anchorMin &&
      anchorMin < endMin &&
      Math.floor(xRatio * columnCount) === columnIndex,
  );
  if (target) return { mode: 'move', entryId: target.entryId, origin: target.entrySpan, anchorMin };

  const startMin = snapMinutes(anchorMin);
  const origin = { startMin, endMin: startMin + NEW_ENTRY_DURATION_MIN };
  return { mode: 'create', entryId: null, origin, anchorMin };
}

export function calculateDraggedSpan(
  { mode, origin, anchorMin }: Drag,
  pointerMin: number,
): AxisSpan {
  'worklet';
  const deltaMin = pointerMin - anchorMin;
  // A resting finger drifts a little, which must not snap an entry that is off the grid.
  if (snapMinutes(deltaMin) === 0) return origin;

  const { startMin, endMin } = origin;
  const draggedStartMin = snapMinutes(startMin + deltaMin);
  switch (mode) {
    case 'create':
      return {
        startMin: Math.min(startMin, draggedStartMin),
        endMin: Math.max(startMin, draggedStartMin),
      };
    case 'move':
      return { startMin: draggedStartMin, endMin: draggedStartMin + endMin - startMin };
    case 'resizeStart':
      return { startMin: Math.min(draggedStartMin, endMin - SNAP_MIN), endMin };
    case 'resizeEnd':
      return { startMin, endMin: Math.max(snapMinutes(endMin + deltaMin), startMin + SNAP_MIN) };
  }
}

/**
 * Returns the scroll speed in points per millisecond, negative for upwards. It scrolls only towards
 * an edge that the pointer has moved towards, so lifting a block beside an edge does not scroll.
 */
export function getEdgeScrollSpeed(
  pointerY: number,
  initialPointerY: number,
  visibleHeight: number,
): number {
  'worklet';
  const topDepth = Math.min(EDGE_ZONE_HEIGHT, initialPointerY - MIN_EDGE_TRAVEL) - pointerY;
  const bottomDepth =
    pointerY - Math.max(visibleHeight - EDGE_ZONE_HEIGHT, initialPointerY + MIN_EDGE_TRAVEL);
  const depthRatio = (Math.max(0, bottomDepth) - Math.max(0, topDepth)) / EDGE_ZONE_HEIGHT;
  return Math.max(-1, Math.min(1, depthRatio)) * MAX_SCROLL_POINTS_PER_MS;
}
