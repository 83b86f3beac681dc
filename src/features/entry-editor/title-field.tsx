import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SuggestionChips } from '@/components/suggestion-chips';
import { TextFieldStatus } from '@/components/text-field-status';
import { MAX_TITLE_LENGTH } from '@/domain/entries/entry-rules';
import { joinLines } from '@/domain/text/join-lines';
import { useServices } from '@/services/services';
import { useCategoryLookup } from '@/store/store-hooks';
import { useTitleSuggestions } from '@/store/use-title-suggestions';
import { Card } from '@/ui/card';
import { TextInput } from '@/ui/text-input';

import { applySuggestion, type EntryDraft } from './model/entry-draft';
import { filterSuggestions } from './model/filter-suggestions';

type DraftProps = { draft: EntryDraft; onChange: (draft: EntryDraft) => void };

type TitleFieldProps = DraftProps & {
  /** Undefined for a new entry. */
  storedTitle: string | undefined;
  error: string | null;
};

export function TitleField({ draft, storedTitle, error, onChange }: TitleFieldProps): ReactNode {
  return (
    <Card style={styles.card}>
      <TextInput
        aria-label="Title"
        placeholder="What did you do?"
        variant="figure"
        autoFocus={storedTitle === undefined}
        // A long title wraps, but it stays one line of text.
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={draft.title}
        onChangeText={(text) => onChange({ ...draft, title: joinLines(text) })}
        style={styles.input}
      />
      <TextFieldStatus text={draft.title.trim()} maxLength={MAX_TITLE_LENGTH} error={error} />
      {draft.title !== storedTitle && <TitleSuggestions draft={draft} onChange={onChange} />}
    </Card>
  );
}

function TitleSuggestions({ draft, onChange }: DraftProps): ReactNode {
  const { haptics } = useServices();
  const getCategory = useCategoryLookup();
  const suggestions = useTitleSuggestions(draft.startMs);
  return (
    <SuggestionChips
      suggestions={filterSuggestions(suggestions, draft.title)}
      getCategory={getCategory}
      actionLabel="Use"
      onSelect={(suggestion) => {
        haptics.playFeedback('selection');
        onChange(applySuggestion(draft, suggestion));
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 7 },
  input: { paddingTop: 10, paddingBottom: 10 },
});
