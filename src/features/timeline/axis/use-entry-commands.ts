import { useRouter } from 'expo-router';
import { useMemo } from 'react';

import { updateEntry } from '@/domain/entries/entry';
import { findTimeError, TIME_ERROR_MESSAGES } from '@/domain/entries/entry-rules';
import { floorToMinutes, isSameRange, type TimeRange } from '@/domain/time/time-range';
import { useServices } from '@/services/services';
import { useAppStore, useFormatter } from '@/store/store-hooks';
import { useToast } from '@/ui/toast/toast-controller';

/** What taps, drags and accessibility actions on the axis do. */
export type EntryCommands = {
  openEntry: (entryId: string) => void;
  /** Opens the editor on the part of `range` that is not in the future. */
  openNewEntry: (range: TimeRange) => void;
  /** Saves with Undo, or shows why `range` is invalid. */
  changeTimes: (entryId: string, range: TimeRange) => void;
};

export function useEntryCommands(): EntryCommands {
  const router = useRouter();
  const store = useAppStore();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const { showToast } = useToast();

  return useMemo(() => {
    function validateRange(range: TimeRange): boolean {
      const error = findTimeError(range, Date.now());
      if (error) {
        haptics.playFeedback('error');
        showToast({ message: TIME_ERROR_MESSAGES[error] });
      }
      return !error;
    }

    return {
      openEntry: (id) => router.navigate({ pathname: '/entry/[id]', params: { id } }),
      openNewEntry: ({ startMs, endMs }) => {
        const nowMs = floorToMinutes(Date.now());
        const range = { startMs, endMs: startMs < nowMs ? Math.min(endMs, nowMs) : endMs };
        if (validateRange(range)) router.navigate({ pathname: '/entry/new', params: range });
      },
      changeTimes: (entryId, range) => {
        const entry = store.getState().entries.findById(entryId);
        if (!entry || isSameRange(entry, range) || !validateRange(range)) return;
        if (!store.replaceEntry(updateEntry(entry, range, Date.now()))) return;
        showToast({
          message: `Changed to ${formatter.formatTimeRange(range)}`,
          subjectId: entryId,
          onUndo: () => store.restoreEntry(entry),
        });
      },
    };
  }, [router, store, formatter, haptics, showToast]);
}
