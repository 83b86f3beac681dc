import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Counts the open forms with unsaved changes, so that app-level events can avoid closing one. */
export type UnsavedFormsStore = StoreApi<{ formCount: number }>;

export function createUnsavedFormsStore(): UnsavedFormsStore {
  return createStore(() => ({ formCount: 0 }));
}

export const UnsavedFormsContext = createContext<UnsavedFormsStore | null>(null);

export function useUnsavedFormsStore(): UnsavedFormsStore {
  const store = use(UnsavedFormsContext);
  if (!store) throw new Error('useUnsavedFormsStore requires an UnsavedFormsContext provider');
  return store;
}
