import { createFakeDevice } from '@dev/fakes/fake-device';
import { createFakeDiagnosticLog } from '@dev/fakes/fake-diagnostic-log';
import { createMemoryReplicas } from '@dev/fakes/memory-storage';
import { buildEntry } from '@dev/fixtures/builders';
import { openStore, readAllData } from '@dev/fixtures/open-store';

import { createAppStore } from './app-store';

const MONTH_KEY = 'entries/2027-01';
const INVALID_RECORD = { id: 'invalid', title: 'Private title' };

function createReplicasWith(key, text) {
  const replicas = createMemoryReplicas();
  replicas.primary.setString('revision', '7');
  replicas.primary.setString(key, text);
  return replicas;
}

test('an invalid record is skipped and its neighbors load', () => {
  const entry = buildEntry();
  const replicas = createReplicasWith(MONTH_KEY, JSON.stringify([INVALID_RECORD, null, entry]));

  expect(readAllData(openStore(replicas)).entries).toEqual([entry]);
});

test('an invalid record survives the next save to its month', () => {
  const replicas = createReplicasWith(MONTH_KEY, JSON.stringify([INVALID_RECORD]));

  openStore(replicas).saveEntry(buildEntry());

  expect(JSON.parse(replicas.primary.getString(MONTH_KEY))).toContainEqual(INVALID_RECORD);
});

test('an invalid record is logged without its text', () => {
  const replicas = createReplicasWith(MONTH_KEY, JSON.stringify([INVALID_RECORD]));
  const diagnosticLog = createFakeDiagnosticLog();

  readAllData(createAppStore({ replicas, diagnosticLog, device: createFakeDevice() }));

  expect(diagnosticLog.messages).toEqual(['Key entries/2027-01 holds 1 invalid records']);
});

test('an unparseable month is quarantined once, by the commit that replaces it', () => {
  const replicas = createReplicasWith(MONTH_KEY, '[{"id":');
  const store = openStore(replicas);

  store.saveEntry(buildEntry());
  store.saveEntry(buildEntry());

  const quarantinedValues = [...replicas.primary.values].filter(([key]) =>
    key.startsWith('quarantine/'),
  );
  expect(quarantinedValues).toEqual([['quarantine/8/entries/2027-01', '[{"id":']]);
});

test('an invalid preference takes its default and the others are kept', () => {
  const replicas = createReplicasWith('prefs', '{"clock":"12h","weekStart":"friday"}');

  expect(openStore(replicas).getState().preferences).toEqual({
    clock: '12h',
    weekStart: 'mon',
    lastUsedCategoryId: null,
  });
});

test('unparseable categories leave the built-in ones usable', () => {
  const { categories } = openStore(createReplicasWith('categories', '{')).getState();

  expect(categories.map(({ id }) => id)).toEqual(['work', 'study', 'rest', 'exercise', 'personal']);
});

test('importing the same invalid value twice quarantines it once', () => {
  const invalidValues = [{ key: MONTH_KEY, text: '[{"id":' }];
  const store = openStore();

  store.importData({ invalidValues });
  store.importData({ invalidValues });

  expect(store.listInvalidValues()).toEqual(invalidValues);
});
