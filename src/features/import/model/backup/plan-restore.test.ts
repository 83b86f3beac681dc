import { BUILT_IN_CATEGORIES } from '@/domain/categories/category';
import { buildCategories, buildCategory, buildEntry } from '@dev/fixtures/builders';
import { importText } from '@dev/fixtures/import-text';
import { openStore, readAllData, seedReplicas } from '@dev/fixtures/open-store';
import { readImportFile } from '@dev/fixtures/read-import-file';

import { UNASSIGNED_CATEGORY_ID } from '../import-plan';

function buildBackup(fields) {
  return JSON.stringify({
    format: 'time-log-tracker-backup',
    version: 1,
    entries: [],
    categories: [],
    ...fields,
  });
}

async function restoreInto(storedData, backupFields) {
  const store = openStore(seedReplicas(storedData));
  const { plan } = await importText(buildBackup(backupFields), { store });
  return { plan, ...readAllData(store) };
}

test('a backup in format version 1 opens whole', async () => {
  const text = readImportFile('backup-version-1.json');
  const { entries, categories, preferences, reminders } = JSON.parse(text);
  const store = openStore();

  await importText(text, { store });

  expect(readAllData(store)).toMatchObject({
    entries,
    preferences,
    reminders,
    categories: expect.arrayContaining(categories),
  });
});

test('one invalid entry among 100 is reported and the other 99 are restored', async () => {
  const validEntries = Array.from({ length: 99 }, () => buildEntry());

  const { plan, entries } = await restoreInto(
    {},
    { entries: [{ id: 'invalid' }, ...validEntries] },
  );

  expect(entries).toHaveLength(99);
  expect(plan.skippedRows).toMatchObject([{ rowNumber: 1 }]);
});

test('stored entries that the backup lacks are kept', async () => {
  expect(
    (await restoreInto({ entries: [buildEntry()] }, { entries: [buildEntry()] })).entries,
  ).toHaveLength(2);
});

test.each([
  ['2027-01-06T00:00:00.000Z', 'From the backup'],
  ['2027-01-04T00:00:00.000Z', 'Stored'],
])(
  'against 5 January, a backup entry updated at %s leaves the title "%s"',
  async (updatedAt, expectedTitle) => {
    const storedEntry = buildEntry({
      id: 'shared',
      title: 'Stored',
      updatedAt: '2027-01-05T00:00:00.000Z',
    });
    const backupEntry = buildEntry({
      id: 'shared',
      title: 'From the backup',
      updatedAt,
      startAt: '2026-12-01 10:00',
      endAt: '2026-12-01 11:00',
    });

    expect(
      (await restoreInto({ entries: [storedEntry] }, { entries: [backupEntry] })).entries,
    ).toMatchObject([{ title: expectedTitle }]);
  },
);

test('a category with another ID matches by name', async () => {
  const { entries } = await restoreInto(
    { entries: [buildEntry({ categoryId: 'guitar' })], categories: [buildCategory()] },
    {
      entries: [buildEntry({ categoryId: 'other-id' })],
      categories: [buildCategory({ id: 'other-id', name: 'GUITAR' })],
    },
  );

  expect(entries.map((entry) => entry.categoryId)).toEqual(['guitar', 'guitar']);
});

test('a category beyond the limit of 50 leaves its entries for the user to assign', async () => {
  const { plan } = await restoreInto(
    { entries: [buildEntry()], categories: buildCategories(45) },
    { entries: [buildEntry({ categoryId: 'guitar' })], categories: [buildCategory()] },
  );

  expect(plan.entries).toMatchObject([{ categoryId: UNASSIGNED_CATEGORY_ID }]);
});

test('a log with entries keeps its own settings', async () => {
  expect(
    (await restoreInto({ entries: [buildEntry()] }, { preferences: { clock: '12h' } })).preferences
      .clock,
  ).toBe('24h');
});

test("in an empty log, the backup's category supersedes an unused one of the same name", async () => {
  const { categories } = await restoreInto(
    { categories: [buildCategory()] },
    { categories: [{ ...BUILT_IN_CATEGORIES[0], name: 'Guitar' }] },
  );

  expect(categories.filter(({ name }) => name === 'Guitar')).toMatchObject([{ id: 'work' }]);
});

test.each([
  ['a newer version', buildBackup({ version: 2 }), 'newer version'],
  ['truncated JSON', buildBackup({}).slice(0, -5), 'damaged or incomplete'],
  ["another app's JSON", '{"entries":[]}', "isn't a Time Log Tracker backup"],
])('refuses %s', async (_description, text, expectedMessage) => {
  await expect(importText(text)).rejects.toThrow(expectedMessage);
});

test('an invalid category is reported', async () => {
  expect(
    (await restoreInto({}, { categories: [{ id: 'invalid' }] })).plan.skippedCategoryCount,
  ).toBe(1);
});
