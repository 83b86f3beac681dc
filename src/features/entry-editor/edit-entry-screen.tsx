import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useAppStore } from '@/store/store-hooks';
import { MissingItemScreen } from '@/ui/navigation/missing-item-screen';

import { EntryForm } from './entry-form';

export function EditEntryScreen(): ReactNode {
  const store = useAppStore();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that the form stays on screen while it closes after a deletion.
  const [entry] = useState(() => store.getState().entries.findById(id));

  if (!entry) return <MissingItemScreen screenTitle="Edit entry" title="Entry not found" />;
  const initialDraft = { ...entry, isStartEdited: true, isCategoryEdited: true };
  return <EntryForm initialDraft={initialDraft} storedEntry={entry} />;
}
