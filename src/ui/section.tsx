import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

type SectionProps = { title: string; footer?: string; children: ReactNode };

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
      {footer !== undefined && (
        <Text variant="footnote" color="textSecondary" style={styles.text}>
          {footer}
        </Text>
      )}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="footnote"
      weight="semibold"
      color="textSecondary"
      style={styles.text}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  text: { paddingHorizontal: 4 },
});
