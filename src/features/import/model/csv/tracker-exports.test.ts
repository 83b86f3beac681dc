import { importText } from '@dev/fixtures/import-text';
import { openStore } from '@dev/fixtures/open-store';
import { readImportFile } from '@dev/fixtures/read-import-file';
import { setTimeZone } from '@test/support/time-zone';

import { AmbiguousDatesError } from '../import-errors';

const importFile = (fileName, options) => importText(readImportFile(fileName), options);

async function listField(fileName, field) {
  return (await importFile(fileName)).entries.map((entry) => entry[field]);
}

beforeEach(() => setTimeZone('Europe/Rome'));

describe.each([
  ['toggl.csv', [44, 165, 30, 20]],
  ['toggl-stop-date.csv', [62]],
  ['clockify-day-first.csv', [90, 60]],
  ['simple-time-tracker.csv', [40, 330, 540]],
  ['atimelogger.csv', [45, 120]],
  ['own-export-resaved.csv', [165, 1440, 30]],
])('%s', (fileName, expectedDurations) => {
  test('has the expected durations', async () => {
    expect(await listField(fileName, 'durationMin')).toEqual(expectedDurations);
  });

  test('adds nothing the second time', async () => {
    const store = openStore();
    await importFile(fileName, { store });

    expect((await importFile(fileName, { store })).plan).toMatchObject({
      entries: [],
      addedCategoryCount: 0,
      duplicateCount: expectedDurations.length,
    });
  });
});

test('Toggl: a blank description takes the project name, or "Untitled"', async () => {
  expect((await listField('toggl.csv', 'title')).slice(2)).toEqual(['Thesis', 'Untitled']);
});

test('Toggl: unusable rows are listed with their numbers and reasons', async () => {
  expect((await importFile('toggl.csv')).plan.skippedRows).toEqual([
    { rowNumber: 6, reason: 'It lasts over 24 hours.' },
    { rowNumber: 7, reason: 'It lasts under a minute.' },
    { rowNumber: 8, reason: 'It has no end time.' },
  ]);
});

test('Toggl: a long project name is shortened and kept in the notes', async () => {
  expect((await importFile('toggl.csv')).entries[1]).toMatchObject({
    categoryName: 'Introduction to Distributed S…',
    notes: 'Project: Introduction to Distributed Systems Lab',
  });
});

test('Toggl: a project of "-" creates no category', async () => {
  expect((await importFile('toggl-stop-date.csv')).plan.addedCategoryCount).toBe(0);
});

test('Clockify: one unambiguous date settles the order of the whole file', async () => {
  expect(await listField('clockify-day-first.csv', 'startAt')).toEqual([
    '2023-04-03T11:30:00+02:00',
    '2023-04-14T00:15:00+02:00',
  ]);
});

test('Clockify: ambiguous dates raise the question of their order', async () => {
  await expect(importFile('clockify-ambiguous.csv')).rejects.toThrow(AmbiguousDatesError);
});

test('Simple Time Tracker: the category is the first listed, else the activity', async () => {
  expect(await listField('simple-time-tracker.csv', 'categoryName')).toEqual([
    'Rest',
    'Sleep',
    'Sleep',
  ]);
});

test('aTimeLogger: the summary table adds no skipped row', async () => {
  expect((await importFile('atimelogger.csv')).plan.skippedRows).toEqual([]);
});

test('our own CSV: the apostrophe guard is removed', async () => {
  expect((await listField('own-export-resaved.csv', 'notes')).at(-1)).toBe('- fixed login');
});
