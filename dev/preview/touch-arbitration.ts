const LONG_PRESS_MS = 330;
const TAP_TOLERANCE = 10;
const DRAG_AREA_SELECTOR = '[data-testid^="drag-area-"]';

type Gesture = 'tap' | 'longPress' | 'swipe' | 'scroll';

/**
 * On a phone, an active gesture keeps the scroll view from scrolling and cancels the press beneath
 * it. A browser does neither, so this stands in for both.
 */
export function emulateTouchArbitration(): void {
  let origin = { x: 0, y: 0 };
  let gesture: Gesture = 'tap';
  let timeoutId: ReturnType<typeof setTimeout>;

  function handlePointerDown({ x, y }: PointerEvent): void {
    origin = { x, y };
    gesture = 'tap';
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => (gesture = 'longPress'), LONG_PRESS_MS);
  }

  function handlePointerMove(event: PointerEvent): void {
    const distanceX = Math.abs(event.x - origin.x);
    const distanceY = Math.abs(event.y - origin.y);
    if (gesture !== 'tap' || Math.hypot(distanceX, distanceY) <= TAP_TOLERANCE) return;
    clearTimeout(timeoutId);
    gesture =
      distanceX > distanceY && !event.composedPath().some(isHorizontalScrollView)
        ? 'swipe'
        : 'scroll';
  }

  function handleTouchMove(event: TouchEvent): void {
    const isInDragArea =
      event.target instanceof Element && event.target.closest(DRAG_AREA_SELECTOR);
    const isClaimed =
      gesture === 'longPress' || gesture === 'swipe' || isInDragArea || event.touches.length > 1;
    if (isClaimed && event.cancelable) event.preventDefault();
  }

  function handleClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const hasLiftedBlock = gesture !== 'tap' && document.querySelector(DRAG_AREA_SELECTOR);
    if (isFromPointer && (gesture === 'swipe' || hasLiftedBlock)) event.stopPropagation();
  }

  addEventListener('pointerdown', handlePointerDown);
  addEventListener('pointermove', handlePointerMove);
  addEventListener('touchmove', handleTouchMove, { passive: false });
  addEventListener('click', handleClick, { capture: true });
}

function isHorizontalScrollView(target: EventTarget): boolean {
  return target instanceof Element && getComputedStyle(target).overflowX === 'auto';
}
