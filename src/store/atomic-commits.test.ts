import { countWrites, createMemoryReplicas, failWrites } from '@dev/fakes/memory-storage';
import { buildCategory, buildEntry, FIXED_NOW } from '@dev/fixtures/builders';
import { openStore, readAllData, seedReplicas } from '@dev/fixtures/open-store';

const decemberEntry = buildEntry({
  categoryId: 'guitar',
  startAt: '2026-12-10 10:00',
  endAt: '2026-12-10 11:00',
});
const januaryEntry = buildEntry({ categoryId: 'guitar' });
const DATA = { entries: [decemberEntry, januaryEntry], categories: [buildCategory()] };

const createSeededReplicas = () => seedReplicas(DATA);

function createReplicasWithEmptyPrimary() {
  const replicas = createSeededReplicas();
  replicas.primary.eraseAll();
  return replicas;
}

const COMMITS = [
  ['the first save', createMemoryReplicas, (store) => store.saveEntry(januaryEntry)],
  [
    'moving an entry to another month',
    createSeededReplicas,
    (store) => store.saveEntry({ ...januaryEntry, id: decemberEntry.id }),
  ],
  ['deleting a category', createSeededReplicas, (store) => store.deleteCategory('guitar', 'rest')],
  [
    'a commit that must repair first',
    createReplicasWithEmptyPrimary,
    (store) => store.deleteCategory('guitar', 'rest'),
  ],
  [
    'restoring a backup',
    createMemoryReplicas,
    (store) =>
      store.importData({ ...DATA, preferences: { clock: '12h' }, reminders: { intervalMin: 30 } }),
  ],
];

beforeEach(() => jest.useFakeTimers({ now: Date.parse(FIXED_NOW) }));

/** Runs `runCommit` once for each of its writes, with `failureCount` failures from that write on. */
function injectFailures(createReplicas, runCommit, failureCount) {
  const referenceReplicas = createReplicas();
  const referenceStore = openStore(referenceReplicas);
  const oldData = readAllData(referenceStore);
  const writeCount = countWrites(referenceReplicas, () => runCommit(referenceStore));
  const newData = readAllData(referenceStore);
  expect(newData).not.toEqual(oldData);

  const runs = Array.from({ length: writeCount }, (_, writeIndex) => {
    const replicas = createReplicas();
    const store = openStore(replicas);
    failWrites(replicas, writeIndex, failureCount);
    const expectedData = runCommit(store) ? newData : oldData;
    replicas.beforeWrite = null;
    return { replicas, store, expectedData };
  });
  return { oldData, newData, runs };
}

describe.each(COMMITS)('%s', (_description, createReplicas, runCommit) => {
  test('after a throw at any write, the app shows the data that the result reported', () => {
    for (const { store, expectedData } of injectFailures(createReplicas, runCommit, 1).runs) {
      expect(readAllData(store)).toEqual(expectedData);
    }
  });

  test('after a throw at any write, a retry stores the new data', () => {
    const { runs, newData } = injectFailures(createReplicas, runCommit, 1);
    for (const { replicas, store } of runs) {
      runCommit(store);

      expect(readAllData(openStore(replicas))).toEqual(newData);
    }
  });

  test('after a crash at any write, a restart shows all of the old data or all of the new', () => {
    for (const { replicas, expectedData } of injectFailures(createReplicas, runCommit, Infinity)
      .runs) {
      expect(readAllData(openStore(replicas))).toEqual(expectedData);
    }
  });

  test('after a crash at any write, the repair leaves two complete copies', () => {
    for (const { replicas, expectedData } of injectFailures(createReplicas, runCommit, Infinity)
      .runs) {
      openStore(replicas).repairStorage();

      expect(replicas.primary.values).toEqual(replicas.secondary.values);
      expect(readAllData(openStore(replicas))).toEqual(expectedData);
    }
  });
});

test('after a crash at any write of deleting all data, a restart shows all of it or none', () => {
  const deleteAllData = (store) => store.deleteAllData();
  const { oldData, newData, runs } = injectFailures(createSeededReplicas, deleteAllData, Infinity);
  for (const { replicas } of runs) {
    expect([oldData, newData]).toContainEqual(readAllData(openStore(replicas)));
  }
});

test.each(['primary', 'secondary'])('emptying the %s replica loses nothing', (replicaName) => {
  const replicas = createSeededReplicas();
  replicas[replicaName].eraseAll();

  openStore(replicas).updatePreferences({ clock: '12h' });

  expect(readAllData(openStore(replicas)).entries).toEqual(DATA.entries);
});

test('an interrupted replica wins against an emptied one', () => {
  const replicas = createReplicasWithEmptyPrimary();
  replicas.secondary.setString('revision', '-1');

  openStore(replicas).repairStorage();

  expect(readAllData(openStore(replicas)).entries).toEqual(DATA.entries);
});
