import { getButton, getRadio, pickDate } from '@dev/automation/preview-page';

import { captureState } from './capture-state';
import { SAMPLE_DATA as data } from './sample-data';

const EXPORT = { url: '/export', data };

captureState('export-ready', EXPORT, (page) => getRadio(page, 'Last week').click());
captureState('export-large-text', { url: '/export?fontScale=2', data, capturesFullHeight: true });
captureState('export-no-entries', { url: '/export' });
captureState('export-custom-range', EXPORT, (page) => getButton(page, /Change$/).click());

captureState('export-pdf-too-long', EXPORT, async (page) => {
  await getRadio(page, 'PDF').click();
  await getButton(page, /Change$/).click();
  await pickDate(page, /^From,/, '2026-01-01');
});

captureState('export-building', EXPORT, async (page) => {
  await page.evaluate(() => {
    window.previewServices.files.writeTextFile = () => new Promise(() => undefined);
  });
  await getButton(page, 'Export').click();
});

captureState('export-failed', EXPORT, async (page) => {
  await page.evaluate(() => {
    window.previewServices.files.writeTextFile = () =>
      Promise.reject(new Error('Injected failure'));
  });
  await getButton(page, 'Export').click();
});
