import type { Page } from '@playwright/test';

import { chooseFile, getButton } from '@dev/automation/preview-page';
import { readImportFile } from '@dev/fixtures/read-import-file';

import { captureState } from './capture-state';

const IMPORT = { url: '/import' };

function chooseFixture(page: Page, fileName: string): Promise<void> {
  return chooseFile(page, fileName, readImportFile(fileName));
}

/** Picks a file that reports `byteCount` and never finishes loading. */
async function chooseStalledFile(page: Page, byteCount: number): Promise<void> {
  await page.evaluate((size) => {
    window.previewServices.documentPicker.pickDocument = async () => ({
      name: 'time-entries-2019-2026.csv',
      byteCount: size,
      readBytes: () => new Promise(() => undefined),
    });
  }, byteCount);
  await getButton(page, 'Choose a file').click();
}

captureState('import-start', IMPORT);
captureState('import-preview', IMPORT, (page) => chooseFixture(page, 'backup-version-1.json'));
captureState('import-date-order', IMPORT, (page) => chooseFixture(page, 'clockify-ambiguous.csv'));
captureState('import-skipped-rows', IMPORT, (page) => chooseFixture(page, 'toggl.csv'));
captureState('import-large-text', { url: '/import?fontScale=2' }, (page) =>
  chooseFixture(page, 'toggl.csv'),
);
captureState('import-progress', IMPORT, (page) => chooseStalledFile(page, 1000));
captureState('import-unreadable', IMPORT, (page) =>
  chooseFile(page, 'log.csv', Buffer.from('Café', 'latin1')),
);
captureState('import-too-large', IMPORT, (page) => chooseStalledFile(page, 200_000_000));

captureState('import-done', IMPORT, async (page) => {
  await chooseFixture(page, 'toggl.csv');
  await getButton(page, 'Import').click();
});
