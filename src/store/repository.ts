import {
  BUILT_IN_CATEGORIES,
  compareCategories,
  parseCategory,
  type Category,
} from '@/domain/categories/category';
import { toStoredEntry, type Entry } from '@/domain/entries/entry';
import { preferencesSchema, type Preferences } from '@/domain/settings/preferences';
import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
} from '@/domain/settings/reminder-settings';
import type { DiagnosticLog } from '@/services/diagnostic-log';

import { createEntryReader, type EntryReader } from './entry-reader';
import { createJsonStorage, type InvalidValue, type JsonStorage } from './json-storage';
import { SCHEMA_VERSION } from './migrations';
import { createMonthCache, type MonthCache } from './month-cache';
import { applyMutation, type Mutation, type Settings, type WorkingSet } from './reducer';
import type { ReplicatedStorage } from './replicated-storage';
import {
  CATEGORIES_KEY,
  getMonthKey,
  PREFERENCES_KEY,
  REMINDERS_KEY,
  toUtcMonth,
  type UtcMonth,
} from './storage-keys';

export type AppData = Settings & { entries: EntryReader };

/** Maps the app's data to storage keys, and writes only the keys that a commit changes. */
export type Repository = {
  getData: () => AppData;
  /** Applies `mutations` as one commit. If it throws, `getData` still returns the old data. */
  commitMutations: (mutations: Mutation[], importedValues?: readonly InvalidValue[]) => void;
  /** Reads every month. */
  listInvalidValues: () => InvalidValue[];
};

export function createRepository(
  storage: ReplicatedStorage,
  diagnosticLog: DiagnosticLog,
  defaultPreferences: Preferences,
): Repository {
  const jsonStorage = createJsonStorage(storage, diagnosticLog);
  const monthCache = createMonthCache(storage, jsonStorage);
  let settings = readSettings(jsonStorage, defaultPreferences);
  let entries = createEntryReader(monthCache);

  function commitMutations(
    mutations: Mutation[],
    importedValues: readonly InvalidValue[] = [],
  ): void {
    const months = new Set(
      mutations.flatMap((mutation) => listAffectedMonths(mutation, monthCache)),
    );
    const entriesByMonth = Object.fromEntries(
      [...months].map((month) => [month, monthCache.readMonth(month)]),
    );
    const previous: WorkingSet = { ...settings, entriesByMonth };
    const next = mutations.reduce(applyMutation, previous);

    const valuesByKey = collectChangedValues(previous, next);
    if (valuesByKey.size === 0 && importedValues.length === 0) return;
    // The first commit records the schema version, whatever else it changes.
    if (storage.getString(PREFERENCES_KEY) === undefined) {
      valuesByKey.set(PREFERENCES_KEY, toStoredPreferences(next.preferences));
    }
    jsonStorage.commitValues(valuesByKey, importedValues);

    const changedMonths = listChangedMonths(previous, next);
    for (const [month, monthEntries] of changedMonths) monthCache.replaceMonth(month, monthEntries);
    if (changedMonths.length > 0) entries = createEntryReader(monthCache);
    settings = {
      categories: next.categories,
      preferences: next.preferences,
      reminders: next.reminders,
    };
  }

  function listInvalidValues(): InvalidValue[] {
    for (const month of entries.months) monthCache.readMonth(month);
    return jsonStorage.listInvalidValues();
  }

  return { getData: () => ({ ...settings, entries }), commitMutations, listInvalidValues };
}

export function toStoredPreferences(preferences: Preferences): object {
  return { ...preferences, schemaVersion: SCHEMA_VERSION };
}

function readSettings(jsonStorage: JsonStorage, defaultPreferences: Preferences): Settings {
  const { readList, readObject } = jsonStorage;
  return {
    categories: addMissingBuiltIns(readList(CATEGORIES_KEY, parseCategory)),
    preferences: readObject(PREFERENCES_KEY, preferencesSchema.entries, defaultPreferences),
    reminders: readObject(REMINDERS_KEY, reminderSettingsSchema.entries, DEFAULT_REMINDER_SETTINGS),
  };
}

function addMissingBuiltIns(categories: Category[]): Category[] {
  const storedIds = new Set(categories.map((category) => category.id));
  const missingBuiltIns = BUILT_IN_CATEGORIES.filter((category) => !storedIds.has(category.id));
  return [...categories, ...missingBuiltIns].sort(compareCategories);
}

function listAffectedMonths(mutation: Mutation, monthCache: MonthCache): UtcMonth[] {
  switch (mutation.type) {
    case 'putEntries':
      return [
        ...monthCache.listCachedMonthsWith(mutation.entries.map((entry) => entry.id)),
        ...mutation.entries.map((entry) => toUtcMonth(entry.startMs)),
      ];
    case 'removeEntry':
      return monthCache.listCandidateMonths(mutation.entryId);
    case 'removeCategory':
      return monthCache.listMonthsMentioning(mutation.categoryId);
    default:
      return [];
  }
}

function listChangedMonths(previous: WorkingSet, next: WorkingSet): [UtcMonth, readonly Entry[]][] {
  return Object.entries(next.entriesByMonth).filter(
    ([month, entries]) => entries !== previous.entriesByMonth[month],
  );
}

function collectChangedValues(previous: WorkingSet, next: WorkingSet): Map<string, object> {
  const valuesByKey = new Map<string, object>();
  for (const [month, entries] of listChangedMonths(previous, next)) {
    valuesByKey.set(getMonthKey(month), entries.map(toStoredEntry));
  }
  if (next.categories !== previous.categories) valuesByKey.set(CATEGORIES_KEY, next.categories);
  if (next.reminders !== previous.reminders) valuesByKey.set(REMINDERS_KEY, next.reminders);
  if (next.preferences !== previous.preferences) {
    valuesByKey.set(PREFERENCES_KEY, toStoredPreferences(next.preferences));
  }
  return valuesByKey;
}
