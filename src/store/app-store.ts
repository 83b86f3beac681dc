import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import { createActions, type StoreActions } from './actions';
import type { InvalidValue } from './json-storage';
import { migrateStorage, readSchemaVersion, SCHEMA_VERSION } from './migrations';
import { createReplicatedStorage, type StorageChanges } from './replicated-storage';
import { createRepository, toStoredPreferences, type AppData } from './repository';
import { takeSnapshot, type Snapshot } from './snapshot';
import { PREFERENCES_KEY } from './storage-keys';

export type AppStore = Omit<StoreApi<AppData>, 'setState'> &
  StoreActions & {
    /** Removes everything except week start and clock. Returns false if a write fails. */
    deleteAllData: () => boolean;
    /** Reads every month, yielding between months. */
    loadSnapshot: () => Promise<Snapshot>;
    /** Returns the stored data that failed validation. Reads every month. */
    listInvalidValues: () => InvalidValue[];
    /** Restores the second copy after a crash. It can copy all data, so call it after launch. */
    repairStorage: () => void;
  };

type StoreServices = Pick<Services, 'replicas' | 'diagnosticLog' | 'device'>;

/**
 * Opens the stored data. Returns null, having written nothing, when a newer version of the app
 * wrote it. `onWriteFailure` runs each time an action fails.
 */
export function createAppStore(
  { replicas, diagnosticLog, device }: StoreServices,
  onWriteFailure?: () => void,
): AppStore | null {
  const storage = createReplicatedStorage(replicas, diagnosticLog);
  if (readSchemaVersion(storage) > SCHEMA_VERSION) return null;
  migrateStorage(storage);

  const { weekStart, clock } = device.regionalSettings;
  const defaultPreferences = { weekStart, clock, lastUsedCategoryId: null };
  let repository = createRepository(storage, diagnosticLog, defaultPreferences);
  const { setState, ...readApi } = createStore(repository.getData);

  function runWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      diagnosticLog.recordEvent('Storage write failed', error);
      onWriteFailure?.();
      return false;
    } finally {
      // The repository holds only committed data, so a failed write publishes nothing new.
      setState(repository.getData());
    }
  }

  function eraseStorage(): void {
    const preferences = { ...repository.getData().preferences, lastUsedCategoryId: null };
    const changes: StorageChanges = new Map(storage.listKeys().map((key) => [key, null]));
    changes.set(PREFERENCES_KEY, JSON.stringify(toStoredPreferences(preferences)));
    storage.commitChanges(changes);
    repository = createRepository(storage, diagnosticLog, defaultPreferences);
    diagnosticLog.clearEvents();
    storage.scrubReplicas();
  }

  function repairStorage(): void {
    try {
      storage.repairReplicas();
    } catch (error) {
      // The next commit repeats the repair and reports a failure to the user.
      diagnosticLog.recordEvent('Replica repair failed', error);
    }
  }

  return {
    ...readApi,
    ...createActions(() => repository, runWrite),
    deleteAllData: () => runWrite(eraseStorage),
    listInvalidValues: () => repository.listInvalidValues(),
    loadSnapshot: async () => {
      await repository.getData().entries.scanMonths(() => undefined);
      // Taken in one step after the scan has filled the cache, so no commit can fall in between.
      return takeSnapshot(repository.getData());
    },
    repairStorage,
  };
}
