import * as v from 'valibot';

import { parseJson } from './parse-json';
import type { ReplicatedStorage, StorageChanges } from './replicated-storage';
import { PREFERENCES_KEY } from './storage-keys';

/** Returns the changes that convert stored data to the next schema version. */
export type Migration = (storage: ReplicatedStorage) => StorageChanges;

/** The migration at index N converts version N + 1 to N + 2. Append only. */
const MIGRATIONS: readonly Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

const versionedPreferencesSchema = v.fallback(
  v.looseObject({ schemaVersion: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1)), 1) }),
  { schemaVersion: 1 },
);

function parsePreferences(text = '{}'): { schemaVersion: number } {
  return v.parse(versionedPreferencesSchema, parseJson(text));
}

export function readSchemaVersion(storage: ReplicatedStorage): number {
  return parsePreferences(storage.getString(PREFERENCES_KEY)).schemaVersion;
}

/** Commits each pending migration together with its version, so an interrupted run resumes. */
export function migrateStorage(storage: ReplicatedStorage, migrations = MIGRATIONS): void {
  for (const migration of migrations.slice(readSchemaVersion(storage) - 1)) {
    const schemaVersion = readSchemaVersion(storage) + 1;
    const changes = migration(storage);
    const preferences = parsePreferences(
      changes.get(PREFERENCES_KEY) ?? storage.getString(PREFERENCES_KEY),
    );
    changes.set(PREFERENCES_KEY, JSON.stringify({ ...preferences, schemaVersion }));
    storage.commitChanges(changes);
  }
}
