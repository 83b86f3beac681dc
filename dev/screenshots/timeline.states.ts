import type { Entry } from '@/domain/entries/entry';
import { getButton, pickDate, type PreviewOptions } from '@dev/automation/preview-page';
import { createTouchscreen, getCenter } from '@dev/automation/touch-input';
import { buildEntry } from '@dev/fixtures/builders';

import { captureState } from './capture-state';
import { PAST_ENTRIES, SAMPLE_DATA as data } from './sample-data';

function buildToday(now: string, entries: Entry[]): PreviewOptions {
  return { now, data: { entries: [...PAST_ENTRIES, ...entries] } };
}

captureState('timeline-first-launch', {});
captureState('timeline-typical', { data });
captureState('timeline-12-hour', {
  data: { ...data, preferences: { clock: '12h', weekStart: 'sun' } },
});
captureState('timeline-large-text', { data, url: '/?fontScale=2' });
captureState('timeline-date-picker', { data }, (page) => getButton(page, /change date/).click());
captureState('timeline-empty-past-day', { data }, (page) =>
  pickDate(page, /change date/, '2026-09-23'),
);
captureState('timeline-short-entries', { url: '/?scenario=short-entries' }, (page) =>
  getButton(page, 'Previous day').click(),
);
captureState('timeline-zoomed', { url: '/?scenario=short-entries' }, (page) =>
  getButton(page, /logged, \d+ High Impact/).click(),
);

captureState(
  'timeline-overlapping',
  buildToday('14:40', [
    buildEntry({ title: 'Conference day', startAt: '10:00', endAt: '14:00', highImpact: true }),
    buildEntry({
      title: 'Workshop on testing',
      categoryId: 'study',
      startAt: '11:00',
      endAt: '13:30',
    }),
    buildEntry({ title: 'Lunch', categoryId: 'rest', startAt: '12:30', endAt: '13:45' }),
    buildEntry({ title: 'Call home', categoryId: 'personal', startAt: '13:00', endAt: '13:30' }),
  ]),
);

captureState(
  'timeline-continued',
  buildToday('04:00', [
    buildEntry({ title: 'Night release', startAt: '2027-01-06 22:30', endAt: '01:15' }),
    buildEntry({ title: 'Hotfix', startAt: '01:15', endAt: '02:45', highImpact: true }),
    buildEntry({ title: 'Podcast', categoryId: 'study', startAt: '01:45', endAt: '03:00' }),
    buildEntry({ title: 'Walk home', categoryId: 'personal', startAt: '03:00', endAt: '03:30' }),
  ]),
);

const LONG_TITLE =
  'Rewrite the onboarding guide for new contractors, with the security checklist and the payroll forms.';
captureState(
  'timeline-long-title',
  buildToday('14:40', [
    buildEntry({
      title: LONG_TITLE,
      notes: LONG_TITLE,
      highImpact: true,
      startAt: '11:30',
      endAt: '13:30',
    }),
    buildEntry({ title: LONG_TITLE, highImpact: true, startAt: '13:30', endAt: '14:00' }),
  ]),
);

captureState('timeline-25-hour-day', {
  now: '2026-10-25T04:20:00+01:00',
  data: {
    entries: [
      buildEntry({
        title: 'Night shift',
        startAt: '2026-10-25T01:30:00+02:00',
        endAt: '2026-10-25T03:30:00+01:00',
      }),
    ],
  },
});

captureState('timeline-undo', { data, url: '/entry/report' }, async (page) => {
  await getButton(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
});

captureState('timeline-dragging', { data }, async (page) => {
  const touchscreen = await createTouchscreen(page);
  await page.getByText('Log 14:00–14:40 as').waitFor();
  await touchscreen.longPressAt(await getCenter(getButton(page, /^Design review, Work/)));
  await touchscreen.moveBy({ y: 22 });
});
