import { produce } from 'immer';

import { compareCategories, type Category } from '@/domain/categories/category';
import { compareByStart, type Entry } from '@/domain/entries/entry';
import { groupItems } from '@/domain/group-items';
import type { Preferences } from '@/domain/settings/preferences';
import type { ReminderSettings } from '@/domain/settings/reminder-settings';

import { toUtcMonth, type UtcMonth } from './storage-keys';

export type Settings = {
  /** Built-in categories first, then by `sortOrder`. */
  categories: readonly Category[];
  preferences: Preferences;
  reminders: ReminderSettings;
};

type EntriesByMonth = Record<UtcMonth, readonly Entry[]>;

/** `entriesByMonth` holds only the months that the mutations of one commit can change. */
export type WorkingSet = Settings & { entriesByMonth: EntriesByMonth };

export type Mutation =
  | { type: 'putEntries'; entries: readonly Entry[] }
  | { type: 'removeEntry'; entryId: string }
  | { type: 'putCategories'; categories: readonly Category[]; removedIds?: readonly string[] }
  | { type: 'removeCategory'; categoryId: string; targetId: string; updatedAt: string }
  | { type: 'updatePreferences'; changes: Partial<Preferences> }
  | { type: 'updateReminders'; changes: Partial<ReminderSettings> };

/** Every value that `mutation` leaves unchanged keeps its identity, and so is not written. */
export function applyMutation(data: WorkingSet, mutation: Mutation): WorkingSet {
  // Lists are read from `data`, not `draft`: iterating a draft creates a proxy for every item.
  return produce(data, (draft) => {
    switch (mutation.type) {
      case 'putEntries':
        Object.assign(draft.entriesByMonth, putEntries(data.entriesByMonth, mutation.entries));
        break;
      case 'removeEntry':
        Object.assign(draft.entriesByMonth, removeEntries(data.entriesByMonth, [mutation.entryId]));
        break;
      case 'putCategories':
        draft.categories = putCategories(data.categories, mutation.categories).filter(
          ({ id }) => !mutation.removedIds?.includes(id),
        );
        break;
      case 'removeCategory':
        Object.assign(draft.entriesByMonth, moveEntries(data.entriesByMonth, mutation));
        draft.categories = data.categories.filter(({ id }) => id !== mutation.categoryId);
        if (data.preferences.lastUsedCategoryId === mutation.categoryId) {
          draft.preferences.lastUsedCategoryId = mutation.targetId;
        }
        break;
      case 'updatePreferences':
        Object.assign(draft.preferences, mutation.changes);
        break;
      case 'updateReminders':
        Object.assign(draft.reminders, mutation.changes);
        break;
    }
  });
}

function putCategories(stored: readonly Category[], updated: readonly Category[]): Category[] {
  const categoriesById = new Map(
    [...stored, ...updated].map((category) => [category.id, category]),
  );
  return [...categoriesById.values()].sort(compareCategories);
}

/** Returns only the months that change, as do `putEntries` and `moveEntries`. */
function removeEntries(entriesByMonth: EntriesByMonth, entryIds: string[]): EntriesByMonth {
  const removedIds = new Set(entryIds);
  const changedMonths: EntriesByMonth = {};
  for (const [month, entries] of Object.entries(entriesByMonth)) {
    const remainingEntries = entries.filter((entry) => !removedIds.has(entry.id));
    if (remainingEntries.length < entries.length) changedMonths[month] = remainingEntries;
  }
  return changedMonths;
}

function putEntries(entriesByMonth: EntriesByMonth, entries: readonly Entry[]): EntriesByMonth {
  const changedMonths = removeEntries(
    entriesByMonth,
    entries.map((entry) => entry.id),
  );
  for (const [month, addedEntries] of groupItems(entries, (entry) => toUtcMonth(entry.startMs))) {
    const otherEntries = changedMonths[month] ?? entriesByMonth[month] ?? [];
    changedMonths[month] = otherEntries.concat(addedEntries).sort(compareByStart);
  }
  return changedMonths;
}

function moveEntries(
  entriesByMonth: EntriesByMonth,
  { categoryId, targetId, updatedAt }: Extract<Mutation, { type: 'removeCategory' }>,
): EntriesByMonth {
  const changedMonths: EntriesByMonth = {};
  for (const [month, entries] of Object.entries(entriesByMonth)) {
    if (!entries.some((entry) => entry.categoryId === categoryId)) continue;
    changedMonths[month] = entries.map((entry) =>
      entry.categoryId === categoryId ? { ...entry, categoryId: targetId, updatedAt } : entry,
    );
  }
  return changedMonths;
}
