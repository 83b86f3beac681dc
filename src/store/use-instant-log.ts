import { createEntry, type EntryValues } from '@/domain/entries/entry';
import { useServices } from '@/services/services';

import { useAppStore } from './store-hooks';

/** Returns `logEntry`, which saves without the editor, offers Undo, and returns false on failure. */
export function useInstantLog(
  offerUndo: (offer: { message: string; subjectId: string; onUndo: () => void }) => void,
): (values: EntryValues) => boolean {
  const store = useAppStore();
  const { device, haptics } = useServices();

  return function logEntry(values) {
    const entry = createEntry(device.generateUuid(), values, Date.now());
    if (!store.addEntry(entry)) return false;
    haptics.playFeedback('success');
    offerUndo({
      message: `Logged “${entry.title}”`,
      subjectId: entry.id,
      onUndo: () => store.deleteEntry(entry.id),
    });
    return true;
  };
}
