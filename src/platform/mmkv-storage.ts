import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/services/key-value-storage';

const FILLER_LENGTH = 32 * 1024;

export function createMmkvStorage(instanceId: string): KeyValueStorage {
  // With the default recovery strategy, a damaged file opens empty or at an earlier write, which
  // its revision reveals. 'recover-on-error' can return damaged values.
  const mmkv = createMMKV({ id: instanceId });

  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    listKeys: () => mmkv.getAllKeys(),
    removeKey: (key) => {
      // `remove` returns false both for a missing key and on failure.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV instance "${instanceId}" failed to remove key "${key}"`);
      }
    },
    eraseAll: () => {
      // `clearAll` truncates the file but leaves old bytes in its first page. The filler
      // overwrites them.
      mmkv.clearAll();
      mmkv.set('filler', '0'.repeat(FILLER_LENGTH));
      mmkv.clearAll();
    },
  };
}
