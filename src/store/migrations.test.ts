import { createFakeDiagnosticLog } from '@dev/fakes/fake-diagnostic-log';
import { createMemoryReplicas } from '@dev/fakes/memory-storage';
import { openStore, readAllData } from '@dev/fixtures/open-store';
import storageVersion1 from '@dev/fixtures/storage-version-1.json';

import { migrateStorage, readSchemaVersion } from './migrations';
import { createReplicatedStorage } from './replicated-storage';

function createStorageAtVersion(schemaVersion) {
  const storage = createReplicatedStorage(createMemoryReplicas(), createFakeDiagnosticLog());
  storage.commitChanges(new Map([['prefs', JSON.stringify({ clock: '12h', schemaVersion })]]));
  return storage;
}

const createAppendingMigration = (text) => (storage) =>
  new Map([['applied', (storage.getString('applied') ?? '') + text]]);

test('runs only the pending migrations, in order', () => {
  const storage = createStorageAtVersion(2);

  migrateStorage(storage, ['a', 'b', 'c'].map(createAppendingMigration));

  expect(storage.getString('applied')).toBe('bc');
});

test('records the new version beside the existing preferences', () => {
  const storage = createStorageAtVersion(1);

  migrateStorage(storage, [createAppendingMigration('a')]);

  expect(JSON.parse(storage.getString('prefs'))).toEqual({ clock: '12h', schemaVersion: 2 });
});

test('a failed migration leaves the version of the last completed one', () => {
  const storage = createStorageAtVersion(1);
  const failMigration = () => {
    throw new Error('Injected failure');
  };

  expect(() => migrateStorage(storage, [createAppendingMigration('a'), failMigration])).toThrow();
  expect(readSchemaVersion(storage)).toBe(2);
});

test('data stored in format version 1 opens whole', () => {
  const replicas = createMemoryReplicas();
  for (const [key, value] of Object.entries(storageVersion1)) {
    replicas.primary.setString(key, JSON.stringify(value));
  }

  expect(readAllData(openStore(replicas))).toMatchObject({
    entries: storageVersion1['entries/2027-01'],
    categories: expect.arrayContaining(storageVersion1.categories),
    reminders: storageVersion1.reminders,
    preferences: { weekStart: 'sun', clock: '12h', lastUsedCategoryId: 'guitar' },
  });
});
