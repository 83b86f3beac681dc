import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryBadge } from '@/components/category-badge';
import { CATEGORY_COLORS } from '@/domain/categories/category-appearance';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useTheme } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

/** On a shorter window, the illustration would push the button under the floating controls. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 660;

const ILLUSTRATION_BLOCKS = [
  { icon: 'briefcase', color: CATEGORY_COLORS.blue, marginLeft: 0 },
  { icon: 'book-open', color: CATEGORY_COLORS.violet, marginLeft: 26 },
  { icon: 'dumbbell', color: CATEGORY_COLORS.orange, marginLeft: 10 },
];

export function EmptyDay({ onLogActivity }: { onLogActivity: () => void }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <BlocksIllustration />}
        title="Nothing logged for this day"
        message="Finished something? Give it a line."
        action={<Button label="Log an activity" onPress={onLogActivity} />}
      />
    </ScrollView>
  );
}

function BlocksIllustration(): ReactNode {
  const { getTint } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATION_BLOCKS.map(({ marginLeft, ...category }) => (
        <View
          key={category.icon}
          style={[styles.block, { marginLeft, backgroundColor: getTint(category.color) }]}
        >
          <CategoryBadge category={category} size={26} />
          <View style={[styles.textLine, { backgroundColor: category.color }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 80 },
  illustration: { gap: 6, marginBottom: 8 },
  block: {
    width: 176,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 9,
    borderRadius: RADII.block,
  },
  textLine: { width: 96, height: 8, borderRadius: 4, opacity: 0.3 },
});
