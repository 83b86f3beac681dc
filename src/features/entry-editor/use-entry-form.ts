import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { createEntry, updateEntry, type Entry } from '@/domain/entries/entry';
import { GO_BACK_AFTER_SAVE } from '@/domain/route-params';
import { useServices } from '@/services/services';
import { useNowMs } from '@/services/use-clock';
import { useAppStore } from '@/store/store-hooks';
import { useDiscardGuard } from '@/ui/navigation/use-discard-guard';
import { useToast } from '@/ui/toast/toast-controller';

import { findDraftErrors, type DraftErrors } from './model/draft-errors';
import { hasChanges, type EntryDraft } from './model/entry-draft';

type EntryFormState = {
  entryId: string;
  draft: EntryDraft;
  setDraft: Dispatch<SetStateAction<EntryDraft>>;
  /** A missing title is reported only after an attempt to save. */
  errors: DraftErrors;
  saveDraft: () => void;
  confirmDeletion: (entry: Entry) => Promise<void>;
};

export function useEntryForm(initialDraft: EntryDraft, storedEntry: Entry | null): EntryFormState {
  const router = useRouter();
  const { afterSave } = useLocalSearchParams();
  const store = useAppStore();
  const { device, dialogs, haptics } = useServices();
  const { store: toastStore, showToast, hideToast } = useToast();
  const nowMs = useNowMs();
  // The ID is assigned when the form opens, so that a retry cannot save a second entry.
  const [entryId] = useState(() => storedEntry?.id ?? device.generateUuid());
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A new entry can open with a title that was typed into a reminder.
  const isDirty = hasChanges(draft, initialDraft) || (!storedEntry && draft.title !== '');
  const closeForm = useDiscardGuard(isDirty, dialogs.confirmAction);
  const errors = findDraftErrors(draft, nowMs);

  // Undo would change the entry beneath its open form.
  useEffect(() => {
    if (toastStore.getState().toast?.subjectId === entryId) hideToast();
  }, [toastStore, hideToast, entryId]);

  function saveDraft(): void {
    setIsSubmitted(true);
    if (Object.values(errors).some(Boolean)) {
      haptics.playFeedback('error');
      return;
    }
    const isSaved = storedEntry
      ? store.saveEntry(updateEntry(storedEntry, draft, Date.now()))
      : store.addEntry(createEntry(entryId, draft, Date.now()));
    if (!isSaved) return;

    haptics.playFeedback('success');
    // The error from an earlier attempt no longer applies.
    if (!toastStore.getState().toast?.onUndo) hideToast();
    closeForm(() => {
      if (afterSave === GO_BACK_AFTER_SAVE.afterSave) router.back();
      else router.dismissTo({ pathname: '/', params: { timeMs: draft.startMs } });
    });
  }

  async function confirmDeletion(entry: Entry): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this entry?',
      message: `“${entry.title}” will be removed from your log.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed || !store.deleteEntry(entry.id)) return;

    haptics.playFeedback('warning');
    showToast({ message: `Deleted “${entry.title}”`, onUndo: () => store.restoreEntry(entry) });
    closeForm(router.back);
  }

  const showsTitleError = isSubmitted || draft.title.trim() !== '';
  return {
    entryId,
    draft,
    setDraft,
    errors: showsTitleError ? errors : { ...errors, title: null },
    saveDraft,
    confirmDeletion,
  };
}
