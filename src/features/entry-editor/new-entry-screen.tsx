import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useAppStore } from '@/store/store-hooks';

import { EntryForm } from './entry-form';
import { createNewDraft } from './model/new-draft';

export function NewEntryScreen(): ReactNode {
  const store = useAppStore();
  const routeParams = useLocalSearchParams();
  const [initialDraft] = useState(() => createNewDraft(routeParams, store.getState(), Date.now()));
  return <EntryForm initialDraft={initialDraft} storedEntry={null} />;
}
