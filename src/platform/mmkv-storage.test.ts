import { createMMKV } from 'react-native-mmkv';

import { createMmkvStorage } from './mmkv-storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

test('opens the instance with the default recovery strategy', () => {
  createMmkvStorage('primary');

  expect(createMMKV).toHaveBeenCalledWith({ id: 'primary' });
});

test('a removal that leaves the key in place throws', () => {
  createMMKV.mockReturnValue({ remove: () => false, contains: () => true });

  expect(() => createMmkvStorage('primary').removeKey('prefs')).toThrow(
    'failed to remove key "prefs"',
  );
});

test('removing a missing key succeeds', () => {
  createMMKV.mockReturnValue({ remove: () => false, contains: () => false });

  expect(() => createMmkvStorage('primary').removeKey('prefs')).not.toThrow();
});

test('erasing overwrites the start of the file between two clears', () => {
  const calls = [];
  createMMKV.mockReturnValue({
    clearAll: () => calls.push('clearAll'),
    set: (_key, value) => calls.push(value.length),
  });

  createMmkvStorage('primary').eraseAll();

  expect(calls).toEqual(['clearAll', 32_768, 'clearAll']);
});
