import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Text } from './text';
import { SCREEN_MARGIN } from './tokens';

/** Leaves room above the keyboard for the counter and the error below the focused field. */
const KEYBOARD_CLEARANCE = 56;

type ScreenScrollViewProps = { title?: string; gap?: number; children: ReactNode };

/** The scrolling body of a `Screen`, with the screen margins and an optional large title. */
export function ScreenScrollView({ title, gap = 16, children }: ScreenScrollViewProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={[styles.content, { gap }]}>
      {title !== undefined && (
        <Text role="heading" variant="title" isCompact style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

/** The scrolling body of a `Screen` with text fields. It keeps the focused one above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  title: { marginTop: 12, marginBottom: -4 },
});
