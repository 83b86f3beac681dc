import { memo, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import type { Category } from '@/domain/categories/category';
import type { Entry } from '@/domain/entries/entry';
import { describeEntry } from '@/domain/formatting/describe-entry';
import type { Formatter } from '@/domain/formatting/formatter';
import { formatDuration } from '@/domain/formatting/quantities';
import { splitByMatches, type TextSegment } from '@/domain/text/split-by-matches';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { CategoryBadge } from '../category-badge';
import { HighImpactStar } from '../high-impact-star';

/** Code points of the notes that are shown before their first match. */
const EXCERPT_CONTEXT_LENGTH = 18;

type EntryRowProps = {
  entry: Entry;
  category: Category;
  formatter: Formatter;
  /** Folded search terms. */
  highlightedTerms?: readonly string[];
  onPress: (entry: Entry) => void;
};

export const EntryRow = memo(function EntryRow({
  entry,
  category,
  formatter,
  highlightedTerms = [],
  onPress,
}: EntryRowProps): ReactNode {
  const styles = useStyles();
  const duration = formatDuration(entry.durationMin);
  const excerpt = highlightedTerms.length > 0 && findExcerpt(entry.notes, highlightedTerms);

  function renderSegments(segments: TextSegment[]): ReactNode {
    return segments.map(({ text, isMatch }, index) =>
      isMatch ? (
        <NativeText key={index} style={styles.match}>
          {text}
        </NativeText>
      ) : (
        text
      ),
    );
  }

  return (
    <Touchable
      aria-label={describeEntry(entry, category, formatter)}
      onPress={() => onPress(entry)}
      style={styles.row}
    >
      <CategoryBadge category={category} size={32} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {renderSegments(splitByMatches(entry.title, highlightedTerms))}
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {excerpt ? (
            <>
              {`${duration} · `}
              {renderSegments(excerpt)}
            </>
          ) : (
            `${formatter.formatTimeRange(entry)} · ${duration}`
          )}
        </Text>
      </View>
      {entry.highImpact && <HighImpactStar />}
    </Touchable>
  );
});

function findExcerpt(notes: string, foldedTerms: readonly string[]): TextSegment[] | null {
  const [first, ...rest] = splitByMatches(notes.replace(/\s+/g, ' '), foldedTerms);
  if (first?.isMatch) return [first, ...rest];
  if (!first || rest.length === 0) return null;

  const context = Array.from(first.text).slice(-EXCERPT_CONTEXT_LENGTH).join('');
  const text = context === first.text ? context : `…${context.replace(/^\S* /, '')}`;
  return [{ text, isMatch: false }, ...rest];
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  match: { color: colors.textPrimary, backgroundColor: colors.warningBackground },
}));
