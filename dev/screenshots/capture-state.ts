import { test, type Page } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@dev/automation/playwright-base-config';
import { openPreview, type PreviewOptions } from '@dev/automation/preview-page';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const ANIMATION_TIMEOUT_MS = 400;

/**
 * For each viewport, opens the preview, runs `reachState`, and writes
 * `build/screenshots/NAME.WIDTH.SCHEME.png` in both color schemes.
 */
export function captureState(
  name: string,
  options: PreviewOptions & { capturesFullHeight?: boolean },
  reachState?: (page: Page) => Promise<unknown>,
): void {
  for (const viewport of VIEWPORTS) {
    test(`${name} at ${viewport.width}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await openPreview(page, options);
      await reachState?.(page);
      if (options.capturesFullHeight) {
        await page.setViewportSize({
          ...viewport,
          height: viewport.height + (await measureOverflow(page)),
        });
      }
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      }
    });
  }
}

/** Returns the height that the longest scroll view hides. */
function measureOverflow(page: Page): Promise<number> {
  return page
    .locator('#root div')
    .evaluateAll((elements) =>
      Math.max(
        ...elements.map((element) =>
          getComputedStyle(element).overflowY === 'auto'
            ? element.scrollHeight - element.clientHeight
            : 0,
        ),
      ),
    );
}
