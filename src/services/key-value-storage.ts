/** Synchronous string storage. Every write throws on failure. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  listKeys: () => string[];
  /** Removes every key and leaves none of the old text in the underlying file. */
  eraseAll: () => void;
};

export type StorageReplicas = { primary: KeyValueStorage; secondary: KeyValueStorage };
