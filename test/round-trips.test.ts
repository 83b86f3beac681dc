import fc from 'fast-check';

import { createCategoryLookup } from '@/domain/categories/category-queries';
import { serializeBackup } from '@/features/backup/model/serialize-backup';
import { serializeCsv } from '@/features/export/model/serialize-csv';
import { toTimeMs } from '@dev/fixtures/builders';
import { generateEntries } from '@dev/fixtures/generate-entries';
import { importText } from '@dev/fixtures/import-text';
import { openStore, readAllData, seedReplicas } from '@dev/fixtures/open-store';
import { logArbitrary } from '@test/support/arbitraries';
import { assertProperty } from '@test/support/assert-property';

const nowMs = toTimeMs('14:40');
const SETTINGS = {
  preferences: { clock: '12h', weekStart: 'sun', lastUsedCategoryId: 'guitar' },
  reminders: { enabled: true, intervalMin: 30, activeWeekdays: [1, 2] },
  invalidValues: [{ key: 'entries/2020-01', text: '[{' }],
};
const LONG_LOG = { entries: generateEntries({ nowMs, dayCount: 200, entriesPerDay: 16 }) };

async function exportCsv(store) {
  const { entries, categories } = readAllData(store);
  // Decoding removes the byte order mark, as it does for a picked file.
  return new Blob(await serializeCsv(entries, createCategoryLookup(categories), true)).text();
}

async function restoreIntoEmptyApp(store) {
  const restoredStore = openStore();
  await importText((await serializeBackup(store, nowMs)).join(''), { store: restoredStore });
  return restoredStore;
}

test('a backup restores exactly', async () => {
  await assertProperty(
    fc.asyncProperty(logArbitrary, async (log) => {
      const store = openStore(seedReplicas({ ...log, ...SETTINGS }));

      const restoredStore = await restoreIntoEmptyApp(store);

      expect(readAllData(restoredStore)).toEqual(readAllData(store));
      expect(restoredStore.listInvalidValues()).toEqual(SETTINGS.invalidValues);
    }),
  );
});

test('a backup that is written in several parts restores exactly', async () => {
  const restoredStore = await restoreIntoEmptyApp(openStore(seedReplicas(LONG_LOG)));

  expect(readAllData(restoredStore).entries).toEqual(LONG_LOG.entries);
});

test('our CSV imports to the same titles, notes, categories, flags and durations', async () => {
  await assertProperty(
    fc.asyncProperty(logArbitrary, async (log) => {
      const store = openStore(seedReplicas(log));
      const getCategory = createCategoryLookup(store.getState().categories);
      const expectedEntries = readAllData(store).entries.map(
        ({ title, notes, categoryId, highImpact, durationMin, startAt }) => ({
          startAt: expect.stringContaining(startAt.slice(0, 16)),
          title,
          notes,
          highImpact,
          durationMin,
          categoryName: getCategory(categoryId).name,
        }),
      );

      expect((await importText(await exportCsv(store), { nowMs })).entries).toMatchObject(
        expectedEntries,
      );
    }),
    300,
  );
});

test('importing our CSV into the log that it came from adds nothing', async () => {
  await assertProperty(
    fc.asyncProperty(logArbitrary, async (log) => {
      const store = openStore(seedReplicas(log));

      expect((await importText(await exportCsv(store), { store, nowMs })).entries).toEqual([]);
    }),
  );
});

test('a CSV that is parsed in several chunks imports every row', async () => {
  const { entries } = await importText(await exportCsv(openStore(seedReplicas(LONG_LOG))), {
    nowMs,
  });

  expect(entries).toMatchObject(
    LONG_LOG.entries.map(({ startAt, endAt, notes }) => ({ startAt, endAt, notes })),
  );
});
