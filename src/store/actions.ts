import { FALLBACK_CATEGORY_ID, parseCategory, type Category } from '@/domain/categories/category';
import { parseEntry, type Entry } from '@/domain/entries/entry';
import type { Preferences } from '@/domain/settings/preferences';
import type { ReminderSettings } from '@/domain/settings/reminder-settings';

import type { InvalidValue } from './json-storage';
import type { Mutation } from './reducer';
import type { Repository } from './repository';

/** Validated data with unique IDs. A record replaces the stored record with the same ID. */
export type ImportedData = {
  entries?: readonly Entry[];
  categories?: readonly Category[];
  /** Stored categories that have no entries and that `categories` supersede. */
  removedCategoryIds?: readonly string[];
  preferences?: Partial<Preferences>;
  reminders?: Partial<ReminderSettings>;
  /** Quarantined, unless storage already holds the same value. */
  invalidValues?: readonly InvalidValue[];
};

/** Each action is one atomic commit. It returns false, and changes nothing, if the commit fails. */
export type StoreActions = {
  /** Inserts or replaces by ID, and records the entry's category as last used. */
  saveEntry: (entry: Entry) => boolean;
  /** `saveEntry` for an ID generated since launch, which spares searching the unread months. */
  addEntry: (entry: Entry) => boolean;
  /** Replaces an entry that has been read, and leaves the last used category alone. */
  replaceEntry: (entry: Entry) => boolean;
  deleteEntry: (entryId: string) => boolean;
  /** Undoes a deletion or an edit. A category deleted since then becomes its move target. */
  restoreEntry: (entry: Entry) => boolean;
  saveCategory: (category: Category) => boolean;
  /** Moves the category's entries to `targetId`. */
  deleteCategory: (categoryId: string, targetId: string) => boolean;
  updatePreferences: (changes: Partial<Preferences>) => boolean;
  updateReminders: (changes: Partial<ReminderSettings>) => boolean;
  importData: (data: ImportedData) => boolean;
  /** Maps a deleted category's ID to its move target, else to Work. Commits nothing. */
  resolveCategoryId: (categoryId: string) => string;
};

/** `runWrite` runs its argument, and returns false if that throws. */
export function createActions(
  getRepository: () => Repository,
  runWrite: (write: () => void) => boolean,
): StoreActions {
  const targetIdsByDeletedId = new Map<string, string>();

  function commitMutations(listMutations: () => Mutation[]): boolean {
    return runWrite(() => getRepository().commitMutations(listMutations()));
  }

  function resolveCategoryId(categoryId: string): string {
    const { categories } = getRepository().getData();
    if (categories.some(({ id }) => id === categoryId)) return categoryId;
    const targetId = targetIdsByDeletedId.get(categoryId);
    return targetId ? resolveCategoryId(targetId) : FALLBACK_CATEGORY_ID;
  }

  return {
    saveEntry: (entry) =>
      commitMutations(() => [
        // Unlike putEntries, this also finds the old copy in a month that has not been read.
        { type: 'removeEntry', entryId: entry.id },
        ...listInsertMutations(entry),
      ]),
    addEntry: (entry) => commitMutations(() => listInsertMutations(entry)),
    replaceEntry: (entry) =>
      commitMutations(() => [{ type: 'putEntries', entries: [requireValid(entry, parseEntry)] }]),
    deleteEntry: (entryId) => commitMutations(() => [{ type: 'removeEntry', entryId }]),
    restoreEntry: (entry) =>
      commitMutations(() => [
        {
          type: 'putEntries',
          entries: [{ ...entry, categoryId: resolveCategoryId(entry.categoryId) }],
        },
      ]),
    saveCategory: (category) =>
      commitMutations(() => [
        { type: 'putCategories', categories: [requireValid(category, parseCategory)] },
      ]),
    deleteCategory: (categoryId, targetId) => {
      // A restored category can become a target. Dropping its old mapping prevents a cycle.
      targetIdsByDeletedId.delete(targetId);
      targetIdsByDeletedId.set(categoryId, targetId);
      const updatedAt = new Date().toISOString();
      return commitMutations(() => [{ type: 'removeCategory', categoryId, targetId, updatedAt }]);
    },
    updatePreferences: (changes) => commitMutations(() => [{ type: 'updatePreferences', changes }]),
    updateReminders: (changes) => commitMutations(() => [{ type: 'updateReminders', changes }]),
    importData: (data) => runWrite(() => commitImport(getRepository(), data)),
    resolveCategoryId,
  };
}

function listInsertMutations(entry: Entry): Mutation[] {
  return [
    { type: 'putEntries', entries: [requireValid(entry, parseEntry)] },
    { type: 'updatePreferences', changes: { lastUsedCategoryId: entry.categoryId } },
  ];
}

/** An invalid record would be skipped at the next launch, so it must fail the save instead. */
function requireValid<Item extends { id: string }>(
  record: Item,
  parseRecord: (record: unknown) => Item | null,
): Item {
  const validRecord = parseRecord(record);
  if (!validRecord) throw new TypeError(`Record with id "${record.id}" failed validation`);
  return validRecord;
}

function commitImport(repository: Repository, data: ImportedData): void {
  const serializeValue = ({ key, text }: InvalidValue): string => JSON.stringify([key, text]);
  // This also reads every month, so an imported entry replaces its stored copy in any month.
  const storedValues = new Set(repository.listInvalidValues().map(serializeValue));
  repository.commitMutations(
    [
      {
        type: 'putCategories',
        categories: data.categories ?? [],
        removedIds: data.removedCategoryIds,
      },
      { type: 'putEntries', entries: data.entries ?? [] },
      { type: 'updatePreferences', changes: data.preferences ?? {} },
      { type: 'updateReminders', changes: data.reminders ?? {} },
    ],
    data.invalidValues?.filter((value) => !storedValues.has(serializeValue(value))),
  );
}
