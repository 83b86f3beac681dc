import { useRouter } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HighImpactStar } from '@/components/high-impact-star';
import type { Entry } from '@/domain/entries/entry';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { FormScrollView } from '@/ui/screen-scroll-view';
import { SwitchRow } from '@/ui/switch-row';

import { CategoryPicker } from './category-picker';
import { setCategory, type EntryDraft } from './model/entry-draft';
import { NotesField } from './notes-field';
import { OverlapWarning } from './overlap-warning';
import { TimeCard } from './time-card';
import { TitleField } from './title-field';
import { useEntryForm } from './use-entry-form';

type EntryFormProps = { initialDraft: EntryDraft; storedEntry: Entry | null };

export function EntryForm({ initialDraft, storedEntry }: EntryFormProps): ReactNode {
  const router = useRouter();
  const { entryId, draft, setDraft, errors, saveDraft, confirmDeletion } = useEntryForm(
    initialDraft,
    storedEntry,
  );
  const selectCategory = useCallback(
    (categoryId: string) => setDraft((current) => setCategory(current, categoryId)),
    [setDraft],
  );

  return (
    <Screen presentation="modal">
      <ScreenHeader
        title={storedEntry ? 'Edit entry' : 'New entry'}
        onClose={router.back}
        action={<Button isCompact label="Save" onPress={saveDraft} />}
      />
      <FormScrollView>
        <TitleField
          draft={draft}
          storedTitle={storedEntry?.title}
          error={errors.title}
          onChange={setDraft}
        />
        <TimeCard draft={draft} storedEntry={storedEntry} error={errors.time} onChange={setDraft} />
        {!errors.time && (
          <OverlapWarning entryId={entryId} startMs={draft.startMs} endMs={draft.endMs} />
        )}
        <CategoryPicker selectedId={draft.categoryId} onSelect={selectCategory} />
        <Card>
          <SwitchRow
            label="High Impact"
            leading={<HighImpactStar size={20} />}
            value={draft.highImpact}
            onChange={(highImpact) => setDraft({ ...draft, highImpact })}
          />
        </Card>
        <NotesField
          notes={draft.notes}
          error={errors.notes}
          onChange={(notes) => setDraft({ ...draft, notes })}
        />
        {storedEntry && (
          <Button
            variant="danger"
            icon={Trash2}
            label="Delete"
            onPress={() => confirmDeletion(storedEntry)}
            style={styles.deleteButton}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: 'auto' },
});
