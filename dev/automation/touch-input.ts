import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

/** Sends real touch input, with one point for each finger. */
export type Touchscreen = {
  pressAt: (...points: Point[]) => Promise<void>;
  longPressAt: (point: Point) => Promise<void>;
  /** Moves each finger by its offset, in small steps. */
  moveBy: (...offsets: Partial<Point>[]) => Promise<void>;
  releaseAll: () => Promise<void>;
};

const LONG_PRESS_MS = 700;
const STEP_COUNT = 12;

export async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const client = await page.context().newCDPSession(page);
  let touchPoints: Point[] = [];

  async function pressAt(...points: Point[]): Promise<void> {
    touchPoints = points;
    await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }

  return {
    pressAt,
    longPressAt: async (point) => {
      await pressAt(point);
      await page.waitForTimeout(LONG_PRESS_MS);
    },
    moveBy: async (...offsets) => {
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
        touchPoints = touchPoints.map(({ x, y }, fingerIndex) => ({
          x: x + (offsets[fingerIndex]?.x ?? 0) / STEP_COUNT,
          y: y + (offsets[fingerIndex]?.y ?? 0) / STEP_COUNT,
        }));
        await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
    },
    releaseAll: async () => {
      await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function getBounds(
  locator: Locator,
): Promise<Point & { width: number; height: number }> {
  await locator.waitFor();
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} has no bounding box`);
  return bounds;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
}
