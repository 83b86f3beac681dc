import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Category } from '@/domain/categories/category';
import { createCategoryLookup, type CategoryLookup } from '@/domain/categories/category-queries';
import { createFormatter, type Formatter } from '@/domain/formatting/formatter';
import type { Preferences } from '@/domain/settings/preferences';
import type { DateTimePicker } from '@/services/date-time-picker';
import { useServices } from '@/services/services';

import type { AppStore } from './app-store';
import type { EntryReader } from './entry-reader';
import type { AppData } from './repository';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Returns the store for its actions and `getState`. It does not subscribe to changes. */
export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreContext provider');
  return store;
}

/** `selector` must return an existing value, not a new object. */
export function useAppData<Value>(selector: (data: AppData) => Value): Value {
  return useStore(useAppStore(), selector);
}

export function useEntryReader(): EntryReader {
  return useAppData((data) => data.entries);
}

export function useCategories(): readonly Category[] {
  return useAppData((data) => data.categories);
}

export function useCategoryLookup(): CategoryLookup {
  const categories = useCategories();
  return useMemo(() => createCategoryLookup(categories), [categories]);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useAppData((data) => data.preferences[name]);
}

export function useFormatter(): Formatter {
  const clock = usePreference('clock');
  const { dateOrder } = useServices().device.regionalSettings;
  return useMemo(() => createFormatter(clock, dateOrder), [clock, dateOrder]);
}

/** Returns the device's picker with the user's preferences: the `picker` prop of `PickerButton`. */
export function usePicker(): DateTimePicker & Pick<Preferences, 'clock' | 'weekStart'> {
  const { dateTimePicker } = useServices();
  const clock = usePreference('clock');
  const weekStart = usePreference('weekStart');
  return useMemo(
    () => ({ ...dateTimePicker, clock, weekStart }),
    [dateTimePicker, clock, weekStart],
  );
}
