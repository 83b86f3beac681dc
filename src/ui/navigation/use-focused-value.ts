import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns `value` as of the last render with the screen focused, so a hidden tab computes nothing. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState({ value });
  if (isFocused && snapshot.value !== value) setSnapshot({ value });
  return isFocused ? value : snapshot.value;
}
