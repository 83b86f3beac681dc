import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityActionEvent, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import type { CategoryLookup } from '@/domain/categories/category-queries';
import { describeEntry } from '@/domain/formatting/describe-entry';
import type { Formatter } from '@/domain/formatting/formatter';
import { MINUTE_MS } from '@/domain/time/time-range';
import { useCategoryLookup, useFormatter } from '@/store/store-hooks';
import { useTheme } from '@/ui/theme';
import { ANIMATION_DURATION_MS, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { Block } from '../model/day-layout';
import { SNAP_MIN } from '../model/drag';
import { getSpanStyle, toPercent } from './axis-metrics';
import { BlockContent } from './block-content';
import type { EntryCommands } from './use-entry-commands';

const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);
const EXITING_ANIMATION = FadeOut.duration(ANIMATION_DURATION_MS);
const STEP_MS = SNAP_MIN * MINUTE_MS;

/** The screen reader's equivalents of dragging and resizing. */
const ADJUSTMENTS = [
  {
    name: 'moveEarlier',
    label: 'Move 5 minutes earlier',
    startDeltaMs: -STEP_MS,
    endDeltaMs: -STEP_MS,
  },
  { name: 'moveLater', label: 'Move 5 minutes later', startDeltaMs: STEP_MS, endDeltaMs: STEP_MS },
  { name: 'endEarlier', label: 'End 5 minutes earlier', startDeltaMs: 0, endDeltaMs: -STEP_MS },
  { name: 'endLater', label: 'End 5 minutes later', startDeltaMs: 0, endDeltaMs: STEP_MS },
];
const ACCESSIBILITY_ACTIONS = ADJUSTMENTS.map(({ name, label }) => ({ name, label }));

type SharedProps = {
  dayLengthMin: number;
  hourHeight: number;
  areaWidth: number;
  commands: EntryCommands;
};
type EntryBlocksProps = SharedProps & { blocks: readonly Block[]; liftedEntryId?: string | null };
type EntryBlockProps = SharedProps & {
  block: Block;
  isAdded: boolean;
  isLifted: boolean;
  formatter: Formatter;
  getCategory: CategoryLookup;
};

/** The blocks of one day. Key it by date, so that a change of day animates no block. */
export function EntryBlocks({
  blocks,
  liftedEntryId,
  ...sharedProps
}: EntryBlocksProps): ReactNode {
  const formatter = useFormatter();
  const getCategory = useCategoryLookup();
  const [initialEntries] = useState(() => new Set(blocks.map((block) => block.entry)));
  return blocks.map((block) => (
    <EntryBlock
      key={block.entry.id}
      {...sharedProps}
      block={block}
      formatter={formatter}
      getCategory={getCategory}
      isAdded={!initialEntries.has(block.entry)}
      isLifted={block.entry.id === liftedEntryId}
    />
  ));
}

const EntryBlock = memo(function EntryBlock({
  block,
  dayLengthMin,
  hourHeight,
  areaWidth,
  isAdded,
  isLifted,
  formatter,
  getCategory,
  commands,
}: EntryBlockProps): ReactNode {
  const { entry, columnIndex, columnCount, isContinued } = block;
  const { getTint } = useTheme();
  const category = getCategory(entry.categoryId);
  const [wasOpened, setWasOpened] = useState(false);
  // Only these blocks can be deleted in view. An exit animation on all of them slows a day switch.
  const canExit = isAdded || wasOpened;
  const height = ((block.endMin - block.startMin) / 60) * hourHeight;

  function adjustTimes({ nativeEvent }: AccessibilityActionEvent): void {
    const adjustment = ADJUSTMENTS.find(({ name }) => name === nativeEvent.actionName);
    if (!adjustment) return;
    commands.changeTimes(entry.id, {
      startMs: entry.startMs + adjustment.startDeltaMs,
      endMs: entry.endMs + adjustment.endDeltaMs,
    });
  }

  return (
    <Animated.View
      entering={isAdded ? ENTERING_ANIMATION : undefined}
      exiting={canExit ? EXITING_ANIMATION : undefined}
      style={[
        getSpanStyle(block, dayLengthMin),
        { left: toPercent(columnIndex, columnCount), width: toPercent(1, columnCount) },
      ]}
    >
      <Touchable
        aria-label={describeEntry(entry, category, formatter) + (isContinued ? ', continued' : '')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustTimes}
        onPress={() => {
          setWasOpened(true);
          commands.openEntry(entry.id);
        }}
        style={[
          styles.block,
          { backgroundColor: getTint(category.color) },
          getCornerStyle(block, height),
          columnIndex > 0 && styles.laterColumn,
          isLifted && styles.lifted,
        ]}
      >
        <BlockContent
          entry={entry}
          category={category}
          formatter={formatter}
          isContinued={isContinued}
          width={areaWidth / columnCount}
          height={height}
        />
      </Touchable>
    </Animated.View>
  );
});

/** An edge that midnight clips is square. */
function getCornerStyle({ isContinued, continuesNextDay }: Block, height: number): ViewStyle {
  const radius = Math.min(RADII.block, height / 3);
  const topRadius = isContinued ? 0 : radius;
  const bottomRadius = continuesNextDay ? 0 : radius;
  return {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}

const styles = StyleSheet.create({
  block: { flex: 1, marginVertical: 1, overflow: 'hidden' },
  laterColumn: { marginLeft: 3 },
  lifted: { opacity: 0.35 },
});
