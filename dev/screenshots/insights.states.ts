import type { Page } from '@playwright/test';

import { getButton, getRadio, pickDate } from '@dev/automation/preview-page';
import { buildCategories, buildEntry } from '@dev/fixtures/builders';

import { captureState } from './capture-state';
import { PAST_ENTRIES, SAMPLE_DATA as data } from './sample-data';

const INSIGHTS = { url: '/insights', data, capturesFullHeight: true };

async function showLastWeek(page: Page): Promise<void> {
  await getButton(page, 'Previous week').click();
}

captureState('insights-empty', { url: '/insights' });
captureState('insights-day', INSIGHTS, (page) => getRadio(page, 'Day').click());
captureState('insights-week', INSIGHTS, showLastWeek);
captureState('insights-large-text', { ...INSIGHTS, url: '/insights?fontScale=2' });
captureState('insights-one-category', { ...INSIGHTS, data: { entries: [buildEntry()] } });
captureState('insights-filtered-list', { url: '/insights', data }, (page) =>
  getButton(page, /^Work,/).click(),
);

captureState('insights-month', INSIGHTS, async (page) => {
  await getRadio(page, 'Month').click();
  await getButton(page, 'Previous month').click();
});

captureState(
  'insights-custom-year',
  { ...INSIGHTS, url: '/insights?scenario=one-year' },
  async (page) => {
    await getRadio(page, 'Custom').click();
    await pickDate(page, /^From,/, '2026-01-08');
  },
);

captureState(
  'insights-20-categories',
  {
    ...INSIGHTS,
    data: {
      categories: buildCategories(20),
      entries: PAST_ENTRIES.map((entry, index) => ({
        ...entry,
        categoryId: `project-${(index % 20) + 1}`,
      })),
    },
  },
  showLastWeek,
);
