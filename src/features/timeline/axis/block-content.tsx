import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryBadge } from '@/components/category-badge';
import { HighImpactStar } from '@/components/high-impact-star';
import type { Category } from '@/domain/categories/category';
import type { Entry } from '@/domain/entries/entry';
import type { Formatter } from '@/domain/formatting/formatter';
import { formatDuration } from '@/domain/formatting/quantities';
import { Text } from '@/ui/text';
import { TEXT_VARIANTS } from '@/ui/tokens';
import { useCompactFontScale } from '@/ui/use-compact-font-scale';

/** The sizes from which each layout fits, in points at the default text size. */
const MIN_HEIGHTS = { regularLine: 24, twoLines: 46, stacked: 64, secondTitleLine: 104 };
const MIN_WIDTHS = { badgeBesideText: 120, timeRange: 230 };
const NOTES_MARGIN = 6;

type BlockContentProps = {
  entry: Entry;
  category: Category;
  formatter: Formatter;
  isContinued: boolean;
  width: number;
  height: number;
};

/** Shows as much of the entry as fits in `width` and `height`. */
export function BlockContent(props: BlockContentProps): ReactNode {
  const fontScale = useCompactFontScale();
  const size = { width: props.width / fontScale, height: props.height / fontScale };
  const isNarrow = size.width < MIN_WIDTHS.badgeBesideText;

  if (isNarrow && size.height >= MIN_HEIGHTS.stacked)
    return <StackedContent {...props} {...size} />;
  if (isNarrow || size.height < MIN_HEIGHTS.twoLines) return <LineContent {...props} {...size} />;
  return <FullContent {...props} {...size} />;
}

function LineContent({
  entry,
  category,
  isContinued,
  width,
  height,
}: BlockContentProps): ReactNode {
  const isNarrow = width < MIN_WIDTHS.badgeBesideText;
  const isWide = width >= MIN_WIDTHS.timeRange;
  const regularVariant = isWide ? 'control' : 'caption';
  const isRegular = height >= MIN_HEIGHTS.regularLine && !isNarrow;
  const textProps = { numberOfLines: 1, isCompact: true, allowFontScaling: isRegular };
  return (
    <View style={[styles.line, isNarrow && styles.narrowLine]}>
      <View style={isWide && styles.badgeColumn}>
        <CategoryBadge category={category} size={isRegular ? 20 : 12} />
      </View>
      <Text
        variant={isRegular ? regularVariant : 'micro'}
        weight="semibold"
        style={styles.text}
        {...textProps}
      >
        {entry.title}
      </Text>
      {entry.highImpact && <HighImpactStar size={isRegular ? 16 : 11} />}
      {!isNarrow && (
        <Text
          variant={isRegular && isWide ? 'footnote' : 'micro'}
          weight="regular"
          color="textSecondary"
          {...textProps}
        >
          {isContinued ? 'Continued' : formatDuration(entry.durationMin)}
        </Text>
      )}
    </View>
  );
}

function StackedContent({ entry, category, isContinued, height }: BlockContentProps): ReactNode {
  const extraLineCount = Math.floor(
    (height - MIN_HEIGHTS.stacked) / TEXT_VARIANTS.caption.lineHeight,
  );
  return (
    <View style={styles.stacked}>
      <View style={styles.stackedIcons}>
        <CategoryBadge category={category} size={18} />
        {entry.highImpact && <HighImpactStar size={15} />}
      </View>
      <Text
        variant="caption"
        weight="semibold"
        isCompact
        numberOfLines={Math.max(1, extraLineCount)}
      >
        {entry.title}
      </Text>
      <Text
        variant="micro"
        weight="regular"
        color="textSecondary"
        isCompact
        numberOfLines={extraLineCount > 0 ? 2 : 1}
      >
        {isContinued ? 'Continued' : formatDuration(entry.durationMin)}
      </Text>
    </View>
  );
}

function FullContent({
  entry,
  category,
  formatter,
  isContinued,
  width,
  height,
}: BlockContentProps): ReactNode {
  const titleLineCount = height >= MIN_HEIGHTS.secondTitleLine ? 2 : 1;
  const usedHeight = MIN_HEIGHTS.twoLines + (titleLineCount - 1) * TEXT_VARIANTS.label.lineHeight;
  const notesLineCount = Math.floor(
    (height - usedHeight - 2 * NOTES_MARGIN) / TEXT_VARIANTS.footnote.lineHeight,
  );
  const longTimes = isContinued
    ? `Continued from ${formatter.formatTime(entry.startMs)}`
    : formatter.formatTimeRange(entry);
  const shortTimes = isContinued ? 'Continued' : null;
  const details = [
    width >= MIN_WIDTHS.timeRange ? longTimes : shortTimes,
    formatDuration(entry.durationMin),
  ];

  return (
    <View
      style={[styles.full, { paddingTop: Math.min(8, 3 + (height - MIN_HEIGHTS.twoLines) / 2) }]}
    >
      <View style={styles.fullBadge}>
        <CategoryBadge category={category} />
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="label" isCompact numberOfLines={titleLineCount} style={styles.text}>
            {entry.title}
          </Text>
          {entry.highImpact && <HighImpactStar />}
        </View>
        <Text variant="footnote" color="textSecondary" isCompact numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {entry.notes !== '' && notesLineCount > 0 && (
          <Text
            variant="footnote"
            color="textSecondary"
            isCompact
            numberOfLines={notesLineCount}
            style={styles.notes}
          >
            {entry.notes}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 8,
    paddingRight: 10,
  },
  narrowLine: { gap: 3, paddingLeft: 4, paddingRight: 4 },
  badgeColumn: { width: 28, marginRight: 2, alignItems: 'center' },
  stacked: { padding: 6, paddingRight: 4 },
  stackedIcons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 3,
  },
  full: { flexDirection: 'row', gap: 8, paddingLeft: 8, paddingRight: 10 },
  fullBadge: { marginTop: 5 },
  titleRow: { flexDirection: 'row', gap: 4 },
  notes: { marginTop: NOTES_MARGIN },
});
