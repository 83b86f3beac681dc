import type { Page } from '@playwright/test';

import { getButton, pickTime } from '@dev/automation/preview-page';
import { buildCategories, buildEntry } from '@dev/fixtures/builders';

import { captureState } from './capture-state';
import { SAMPLE_DATA as data } from './sample-data';

const NEW_ENTRY = { data, url: '/entry/new' };
const PAST_ENTRY = { data, url: '/entry/new?date=2027-01-05&title=Night%20release' };
const STORED_ENTRY = { data, url: '/entry/report' };

async function pickOvernightTimes(page: Page): Promise<void> {
  await pickTime(page, /^Start,/, '22:30');
  await pickTime(page, /^End,/, '01:15');
}

captureState('editor-new', NEW_ENTRY);
captureState('editor-edit', STORED_ENTRY);
captureState('editor-large-text', { data, url: '/entry/new?fontScale=2' });
captureState('editor-time-picker', NEW_ENTRY, (page) => getButton(page, /^Start,/).click());
captureState('editor-overlap', STORED_ENTRY, (page) => getButton(page, '2 h').click());
captureState('editor-error-title', NEW_ENTRY, (page) => getButton(page, 'Save').click());
captureState('editor-error-length', NEW_ENTRY, (page) =>
  page.getByLabel('Title').fill('A title that was pasted in and goes on. '.repeat(3)),
);
captureState('editor-error-order', PAST_ENTRY, pickOvernightTimes);
captureState('editor-error-future', NEW_ENTRY, (page) => pickTime(page, /^End,/, '16:00'));
captureState('editor-50-categories', { ...NEW_ENTRY, data: { categories: buildCategories(45) } });
captureState('editor-delete-prompt', STORED_ENTRY, (page) => getButton(page, 'Delete').click());
captureState('editor-not-found', { url: '/entry/missing' });

captureState('editor-other-time-zone', {
  url: '/entry/tokyo',
  data: {
    entries: [
      buildEntry({
        id: 'tokyo',
        startAt: '2027-01-06T10:00:00+09:00',
        endAt: '2027-01-06T11:15:00+09:00',
      }),
    ],
    preferences: { clock: '12h' },
  },
});

captureState('editor-overnight', PAST_ENTRY, async (page) => {
  await pickOvernightTimes(page);
  await getButton(page, 'Ends next day').click();
});

captureState('editor-discard-prompt', NEW_ENTRY, async (page) => {
  await page.getByLabel('Title').fill('Team retro');
  await getButton(page, 'Close').click();
});

captureState('editor-storage-failure', PAST_ENTRY, async (page) => {
  await page.evaluate(() => {
    window.previewServices.replicas.primary.setString = () => {
      throw new Error('Injected failure');
    };
  });
  await getButton(page, 'Save').click();
});

captureState('editor-error-too-long', PAST_ENTRY, async (page) => {
  await pickOvernightTimes(page);
  await getButton(page, 'Ends next day').click();
  await pickTime(page, /^Start,/, '00:30');
});
