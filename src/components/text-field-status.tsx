import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCodePoints } from '@/domain/text/code-points';
import { ErrorText } from '@/ui/error-text';
import { Text } from '@/ui/text';

const COUNTER_THRESHOLD_RATIO = 0.8;

type TextFieldStatusProps = { text: string; maxLength: number; error: string | null };

/** The line below a text field: its error, and a counter once `text` is near `maxLength`. */
export function TextFieldStatus({ text, maxLength, error }: TextFieldStatusProps): ReactNode {
  const length = countCodePoints(text);
  const showsCounter = length >= maxLength * COUNTER_THRESHOLD_RATIO;
  if (!error && !showsCounter) return null;

  return (
    <View style={styles.status}>
      {error !== null && <ErrorText message={error} style={styles.error} />}
      {showsCounter && (
        <Text
          aria-label={`${length} of ${maxLength} characters`}
          variant="footnote"
          color={length > maxLength ? 'danger' : 'textSecondary'}
          isTabular
        >
          {`${length}/${maxLength}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', justifyContent: 'flex-end', gap: 12, paddingBottom: 8 },
  error: { flex: 1 },
});
