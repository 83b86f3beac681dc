import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalDate, type LocalDate } from '@/domain/time/local-date';
import { floorToMinutes, MINUTE_MS } from '@/domain/time/time-range';

/** Calls `onTick` at each whole minute, and on app state changes because background timers stop. */
function subscribeToClock(onTick: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timeoutId = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick(): void {
    clearTimeout(timeoutId);
    scheduleTick();
    onTick();
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribeToClock, () => floorToMinutes(Date.now()));
}

/** Returns the current date, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(Date.now()));
}
