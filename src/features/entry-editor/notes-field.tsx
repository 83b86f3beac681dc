import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextFieldStatus } from '@/components/text-field-status';
import { MAX_NOTES_LENGTH } from '@/domain/entries/entry-rules';
import { Card } from '@/ui/card';
import { TextInput } from '@/ui/text-input';

type NotesFieldProps = { notes: string; error: string | null; onChange: (notes: string) => void };

export function NotesField({ notes, error, onChange }: NotesFieldProps): ReactNode {
  return (
    <Card style={styles.card}>
      <TextInput
        aria-label="Notes"
        placeholder="Notes"
        multiline
        scrollEnabled={false}
        value={notes}
        onChangeText={onChange}
        style={styles.input}
      />
      <TextFieldStatus text={notes} maxLength={MAX_NOTES_LENGTH} error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16 },
  input: { minHeight: 88, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
