import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens';
import { REPOSITORY_ROOT } from '@dev/automation/playwright-base-config';
import { getButton } from '@dev/automation/preview-page';

import { captureState } from './capture-state';

captureState('app-unknown-route', { url: '/no-such-screen' });

captureState('app-newer-data', {}, async (page) => {
  await page.evaluate(() => localStorage.setItem('primary/prefs', '{"schemaVersion":99}'));
  await page.reload();
  await page.getByText('Update the app to continue').waitFor();
});

captureState('app-render-error', {}, async (page) => {
  await page.evaluate(() => {
    window.previewServices.device.generateUuid = () => {
      throw new Error('Injected failure');
    };
  });
  await getButton(page, 'New entry').click();
});

function renderImage(fileName: string, style: string): string {
  const data = readFileSync(path.join(REPOSITORY_ROOT, 'assets', fileName), 'base64');
  return `<img src="data:image/png;base64,${data}" style="${style}">`;
}

// The system draws these, so the page shows the images at their sizes on the splash background.
captureState('app-icon-and-splash', {}, async (page) => {
  await page.goto('about:blank');
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; color-scheme: light dark;
      background: light-dark(${LIGHT_COLORS.background}, ${DARK_COLORS.background})">
      ${renderImage('icon.png', 'width: 120px; border-radius: 27px')}
      ${renderImage('splash-icon.png', 'width: 160px')}
      ${renderImage('icon-monochrome.png', 'width: 120px; background: #556; clip-path: circle(33%)')}
    </body>`);
});
