import { getDayRange } from '@/domain/time/local-date';
import { createMemoryReplicas } from '@dev/fakes/memory-storage';
import { buildCategory, buildEntry } from '@dev/fixtures/builders';
import { openStore, readAllData, seedReplicas } from '@dev/fixtures/open-store';
import timeCases from '@dev/fixtures/time-cases.json';
import { setTimeZone } from '@test/support/time-zone';

const guitarEntry = buildEntry({ title: 'Practice scales', categoryId: 'guitar' });
const GUITAR_DATA = { entries: [guitarEntry], categories: [buildCategory()] };

describe('entries', () => {
  test.each(timeCases.filter(({ expected }) => expected.isValidDuration))(
    'stores by UTC month: $name',
    ({ timeZone, startAt, endAt, expected }) => {
      setTimeZone(timeZone);
      const replicas = createMemoryReplicas();

      openStore(replicas).saveEntry(buildEntry({ startAt, endAt }));

      expect(replicas.primary.listKeys()).toContain(`entries/${expected.utcMonth}`);
    },
  );

  test('stores exactly the documented fields', () => {
    const { primary } = seedReplicas(GUITAR_DATA);

    expect(Object.keys(JSON.parse(primary.getString('entries/2027-01'))[0]).join()).toBe(
      'id,title,notes,categoryId,startAt,endAt,durationMin,highImpact,createdAt,updatedAt',
    );
  });

  test('the first commit records the schema version', () => {
    const { primary } = seedReplicas(GUITAR_DATA);

    expect(JSON.parse(primary.getString('prefs')).schemaVersion).toBe(1);
  });

  test('saving the same ID twice stores one entry', () => {
    const store = openStore();

    store.saveEntry(guitarEntry);
    store.saveEntry(guitarEntry);

    expect(readAllData(store).entries).toEqual([guitarEntry]);
  });

  test('refuses an entry that the next launch would skip', () => {
    expect(openStore().saveEntry({ ...guitarEntry, title: '' })).toBe(false);
  });

  test('a range query finds an entry that started in the previous month', () => {
    const entry = buildEntry({ startAt: '2026-12-31 22:00', endAt: '2027-01-01 06:00' });
    const { entries } = openStore(seedReplicas({ entries: [entry] })).getState();

    expect(entries.listOverlapping(getDayRange('2027-01-01'))).toEqual([entry]);
  });

  test('finds an entry by ID in a month that was never read', () => {
    const { entries } = openStore(seedReplicas(GUITAR_DATA)).getState();

    expect(entries.findById(guitarEntry.id)).toEqual(guitarEntry);
  });

  test('a scan stops after the month in which it is aborted', async () => {
    const decemberEntry = buildEntry({ startAt: '2026-12-10 10:00', endAt: '2026-12-10 11:00' });
    const { entries } = openStore(
      seedReplicas({ entries: [decemberEntry, guitarEntry] }),
    ).getState();
    const controller = new AbortController();
    const visitMonth = jest.fn(() => controller.abort());

    await entries.scanMonths(visitMonth, controller.signal);

    expect(visitMonth.mock.calls).toEqual([[[guitarEntry]]]);
  });
});

describe('deleting a category', () => {
  test('moves the last used category to the target', () => {
    const store = openStore(seedReplicas(GUITAR_DATA));
    store.saveEntry(guitarEntry);

    store.deleteCategory('guitar', 'rest');

    expect(store.getState().preferences.lastUsedCategoryId).toBe('rest');
  });

  test('makes Undo restore its deleted entry into the target', () => {
    const store = openStore(seedReplicas(GUITAR_DATA));
    store.deleteEntry(guitarEntry.id);
    store.deleteCategory('guitar', 'rest');

    store.restoreEntry(guitarEntry);

    expect(readAllData(store).entries).toEqual([{ ...guitarEntry, categoryId: 'rest' }]);
  });

  test('makes Undo use Work when the target is unknown', () => {
    const store = openStore();

    store.restoreEntry(guitarEntry);

    expect(readAllData(store).entries[0].categoryId).toBe('work');
  });
});

describe('deleting all data', () => {
  test.each(['primary', 'secondary'])(
    'leaves only the preferences in the %s replica',
    (replicaName) => {
      const invalidValues = [{ key: 'entries/2026-01', text: 'Private title' }];
      const replicas = seedReplicas({
        ...GUITAR_DATA,
        invalidValues,
        reminders: { enabled: true },
      });

      openStore(replicas).deleteAllData();

      expect(replicas[replicaName].listKeys().sort()).toEqual(['prefs', 'revision']);
    },
  );

  test.each(['primary', 'secondary'])('erases the file of the %s replica', (replicaName) => {
    const replicas = seedReplicas(GUITAR_DATA);
    const eraseAll = jest.spyOn(replicas[replicaName], 'eraseAll');

    openStore(replicas).deleteAllData();

    expect(eraseAll).toHaveBeenCalled();
  });

  test('keeps the week start and the clock', () => {
    const preferences = { weekStart: 'sun', clock: '12h', lastUsedCategoryId: 'guitar' };
    const store = openStore(seedReplicas({ ...GUITAR_DATA, preferences }));

    store.deleteAllData();

    expect(store.getState().preferences).toEqual({ ...preferences, lastUsedCategoryId: null });
  });
});
