import { useEffect, useMemo, useState, type ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SuggestionChips } from '@/components/suggestion-chips';
import { getDefaultRange } from '@/domain/entries/default-range';
import { getDayRange, toLocalDate } from '@/domain/time/local-date';
import { getDurationMin, type TimeRange } from '@/domain/time/time-range';
import { useNowMs } from '@/services/use-clock';
import type { EntryReader } from '@/store/entry-reader';
import { useCategoryLookup, useEntryReader, useFormatter } from '@/store/store-hooks';
import { useInstantLog } from '@/store/use-instant-log';
import { useTitleSuggestions } from '@/store/use-title-suggestions';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { useToast } from '@/ui/toast/toast-controller';
import { ANIMATION_DURATION_MS, RADII } from '@/ui/tokens';

const MIN_DURATION_MIN = 5;
const BAR_PADDING = 12;
/** Suggestions read 90 days of entries, so they wait until the first frame is on screen. */
const FIRST_FRAME_DELAY_MS = 50;
const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);

function findQuickLogRange(entryReader: EntryReader, nowMs: number): TimeRange | null {
  const today = toLocalDate(nowMs);
  const range = getDefaultRange(today, entryReader.listOverlapping(getDayRange(today)), nowMs);
  const isUnlogged = entryReader.listOverlapping(range).length === 0;
  return isUnlogged && getDurationMin(range) >= MIN_DURATION_MIN ? range : null;
}

/** Logs the range that "+" would prefill, under a suggested title, in one tap. */
export function QuickLogBar(): ReactNode {
  const entryReader = useEntryReader();
  const nowMs = useNowMs();
  const range = useMemo(() => findQuickLogRange(entryReader, nowMs), [entryReader, nowMs]);
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsAfterFirstFrame(true), FIRST_FRAME_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isAfterFirstFrame && range ? <SuggestionBar range={range} /> : null;
}

function SuggestionBar({ range }: { range: TimeRange }): ReactNode {
  const styles = useStyles();
  const logEntry = useInstantLog(useToast().showToast);
  const formatter = useFormatter();
  const getCategory = useCategoryLookup();
  const suggestions = useTitleSuggestions(range.startMs);

  if (suggestions.length === 0) return null;
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.bar}>
      <Text variant="caption" weight="medium" color="textSecondary" isCompact>
        {`Log ${formatter.formatTimeRange(range)} as`}
      </Text>
      <SuggestionChips
        suggestions={suggestions}
        getCategory={getCategory}
        actionLabel="Log"
        inset={BAR_PADDING}
        onSelect={(suggestion) =>
          logEntry({ ...suggestion, ...range, notes: '', highImpact: false })
        }
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flex: 1,
    gap: 2,
    paddingHorizontal: BAR_PADDING,
    paddingTop: 9,
    paddingBottom: 5,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.1)',
  },
}));
