import type { KeyValueStorage } from '@/services/key-value-storage';

export type MemoryStorage = KeyValueStorage & { values: Map<string, string> };

export type MemoryReplicas = {
  primary: MemoryStorage;
  secondary: MemoryStorage;
  /** Runs before each write to either replica. Throw from it to make that write fail. */
  beforeWrite: (() => void) | null;
};

export function createMemoryStorage(beforeWrite?: () => void): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getString: (key) => values.get(key),
    listKeys: () => [...values.keys()],
    setString: (key, value) => {
      beforeWrite?.();
      values.set(key, value);
    },
    removeKey: (key) => {
      beforeWrite?.();
      values.delete(key);
    },
    eraseAll: () => {
      beforeWrite?.();
      values.clear();
    },
  };
}

export function createMemoryReplicas(): MemoryReplicas {
  const replicas: MemoryReplicas = {
    primary: createMemoryStorage(() => replicas.beforeWrite?.()),
    secondary: createMemoryStorage(() => replicas.beforeWrite?.()),
    beforeWrite: null,
  };
  return replicas;
}

/**
 * Lets `firstIndex` writes succeed, then fails the next `failureCount`. With the default count no
 * later write succeeds, as after a crash or on a full disk.
 */
export function failWrites(
  replicas: MemoryReplicas,
  firstIndex = 0,
  failureCount = Infinity,
): void {
  let writeCount = 0;
  replicas.beforeWrite = () => {
    const writeIndex = writeCount++;
    if (writeIndex >= firstIndex && writeIndex < firstIndex + failureCount) {
      throw new Error(`Injected failure at write index ${writeIndex}`);
    }
  };
}

/** Returns the number of writes that `operation` makes to both replicas. */
export function countWrites(replicas: MemoryReplicas, operation: () => void): number {
  let writeCount = 0;
  replicas.beforeWrite = () => {
    writeCount += 1;
  };
  operation();
  replicas.beforeWrite = null;
  return writeCount;
}
