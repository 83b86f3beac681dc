import type { KeyValueStorage, StorageReplicas } from '@/services/key-value-storage';

/** Keeps the replicas in localStorage, as `primary/KEY` and `secondary/KEY`. */
export function createBrowserReplicas(): StorageReplicas {
  return {
    primary: createBrowserStorage('primary/'),
    secondary: createBrowserStorage('secondary/'),
  };
}

function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  const storage: KeyValueStorage = {
    getString: (key) => localStorage.getItem(keyPrefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeKey: (key) => localStorage.removeItem(keyPrefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
    eraseAll: () => storage.listKeys().forEach(storage.removeKey),
  };
  return storage;
}
