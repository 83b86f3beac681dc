const LONG_PRESS_MS = 330;
const TAP_TOLERANCE = 10;
const DRAG_AREA_SELECTOR = '[data-testid^="drag-area-"]';

/**
 * On a phone, an active gesture keeps the scroll view from scrolling and cancels the press beneath
 * it. A browser does neither, so this stands in for both.
 */
export function emulateTouchArbitration(): void {
  let pointerDown: PointerEvent | null = null;
  let isLongPress = false;
  let hasMoved = false;
  let timeoutId: ReturnType<typeof setTimeout>;

  addEventListener('pointerdown', (event) => {
    pointerDown = event;
    isLongPress = false;
    hasMoved = false;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => (isLongPress = !hasMoved), LONG_PRESS_MS);
  });

  addEventListener('pointermove', (event) => {
    if (!pointerDown || event.buttons === 0) return;
    hasMoved ||= Math.hypot(event.x - pointerDown.x, event.y - pointerDown.y) > TAP_TOLERANCE;
  });

  addEventListener(
    'touchmove',
    (event) => {
      const isInDragArea =
        event.target instanceof Element && event.target.closest(DRAG_AREA_SELECTOR);
      if (event.cancelable && (isLongPress || isInDragArea || event.touches.length > 1))
        event.preventDefault();
    },
    { passive: false },
  );

  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      const hasLiftedBlock = isLongPress && document.querySelector(DRAG_AREA_SELECTOR);
      if (isFromPointer && (hasMoved || hasLiftedBlock)) event.stopPropagation();
    },
    { capture: true },
  );
}
