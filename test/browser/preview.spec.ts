import { expect, test } from '@playwright/test';

import {
  chooseFile,
  getButton,
  getRadio,
  openPreview,
  pickTime,
} from '@dev/automation/preview-page';
import { buildEntry } from '@dev/fixtures/builders';
import { readImportFile } from '@dev/fixtures/read-import-file';

test('a logged entry is still there after a reload', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Log an activity').tap();
  await page.getByLabel('Title').fill('Draft report');
  await pickTime(page, /^Start,/, '10:00');
  await pickTime(page, /^End,/, '11:15');
  await getButton(page, 'Save').tap();
  await expect(page).toHaveURL('/');

  await page.reload();

  await expect(getButton(page, 'Draft report, Work, 10:00–11:15, 1 h 15 min')).toBeInViewport();
});

test('a draft survives a change of the system theme', async ({ page }) => {
  await openPreview(page, { url: '/entry/new' });
  await page.getByLabel('Title').fill('Half typed');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByLabel('Title')).toHaveCSS('color', 'rgb(244, 244, 245)');
  await expect(page.getByLabel('Title')).toHaveValue('Half typed');
});

test("tapping a donut slice opens that category's entries", async ({ page }) => {
  const entries = [
    buildEntry(),
    buildEntry({ title: 'Flashcards', categoryId: 'study', endAt: '10:30' }),
  ];
  await openPreview(page, { url: '/insights', data: { entries } });

  // Study has the last third of the ring, which includes its leftmost point.
  await page.getByRole('img', { name: 'Time by category' }).tap({ position: { x: 10, y: 100 } });

  await expect(getButton(page, /^Flashcards, Study/)).toBeVisible();
});

test('the app requests nothing but its own static files', async ({ page, baseURL }) => {
  const requests: string[] = [];
  page.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace(baseURL, '')}`),
  );
  await openPreview(page, { data: { entries: [buildEntry()] } });

  await getButton(page, 'Log Draft report').tap();
  await page.getByRole('tab', { name: 'Insights' }).tap();
  await getRadio(page, 'Month').tap();
  await page.getByRole('tab', { name: 'Export' }).tap();
  await getButton(page, 'Export').tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('switch', { name: 'Remind me to log' }).tap();
  await getButton(page, 'Back up').tap();
  await getButton(page, 'Restore or import').tap();
  await chooseFile(page, 'toggl.csv', readImportFile('toggl.csv'));
  await getButton(page, 'Import').tap();
  await page.getByText('Import complete').waitFor();

  expect(requests).toContain('GET /');
  expect(
    requests.filter((request) => !/^GET \/([^?]+\.(js|ttf|wasm|png))?$/.test(request)),
  ).toEqual([]);
});

test("the preview's controls deliver a reminder", async ({ page }) => {
  await page.setViewportSize({ width: 900, height: 844 });
  await openPreview(page, { now: '15:00', data: { reminders: { enabled: true } } });
  await getButton(page, 'Reminder controls').tap();

  await page.getByLabel('Reply', { exact: true }).fill('Team retro');
  await getButton(page, 'Send reply').tap();

  await expect(getButton(page, /^Team retro, Work, .*, 1 h$/)).toBeVisible();
});
