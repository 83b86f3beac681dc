// Draws the app's icon and splash images into assets/.
import { chromium } from '@playwright/test';
import path from 'node:path';

import { CATEGORY_COLORS } from '@/domain/categories/category-appearance';
import { LIGHT_COLORS } from '@/ui/tokens';
import { baseConfig, REPOSITORY_ROOT } from '@dev/automation/playwright-base-config';

/** Three timeline blocks on a 100 × 100 canvas. The middle one carries the check mark. */
const BLOCKS = [
  { x: 0, y: 0, width: 66, height: 21, color: CATEGORY_COLORS.violet },
  { x: 0, y: 26, width: 100, height: 48, color: CATEGORY_COLORS.blue },
  { x: 34, y: 79, width: 66, height: 21, color: CATEGORY_COLORS.orange },
];
const CHECK_ATTRIBUTES =
  'd="M35 50.5l10.5 10.5L66 39.5" fill="none" stroke-width="7.5" stroke-linecap="round" stroke-linejoin="round"';

type Image = {
  fileName: string;
  size: number;
  markRatio: number;
  background?: string;
  isMonochrome?: boolean;
};

const IMAGES: Image[] = [
  { fileName: 'icon.png', size: 1024, markRatio: 0.6, background: LIGHT_COLORS.textPrimary },
  // Android's masks keep only a central circle of an adaptive icon or a splash icon.
  { fileName: 'icon-foreground.png', size: 1024, markRatio: 0.42 },
  { fileName: 'icon-monochrome.png', size: 1024, markRatio: 0.42, isMonochrome: true },
  { fileName: 'splash-icon.png', size: 1024, markRatio: 0.7 },
  { fileName: 'notification-icon.png', size: 96, markRatio: 0.84, isMonochrome: true },
];

function renderSvg({ markRatio, background = 'none', isMonochrome }: Image): string {
  const extent = 100 / markRatio;
  const origin = (100 - extent) / 2;
  const blocks = BLOCKS.map(
    ({ x, y, width, height, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="9" fill="${isMonochrome ? '#fff' : color}"/>`,
  );
  return `<svg viewBox="${origin} ${origin} ${extent} ${extent}" style="position: fixed; inset: 0; background: ${background}">
    <mask id="check"><rect width="100" height="100" fill="#fff"/><path ${CHECK_ATTRIBUTES} stroke="#000"/></mask>
    <g ${isMonochrome ? 'mask="url(#check)"' : ''}>${blocks.join('')}</g>
    ${isMonochrome ? '' : `<path ${CHECK_ATTRIBUTES} stroke="#fff"/>`}
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(baseConfig.use?.launchOptions);
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(renderSvg(image));
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, 'assets', image.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
