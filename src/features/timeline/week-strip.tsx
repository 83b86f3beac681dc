import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getWeekdayName } from '@/domain/formatting/calendar-names';
import { formatDuration } from '@/domain/formatting/quantities';
import { getDateParts, getWeekdayIndex, type LocalDate } from '@/domain/time/local-date';
import { useServices } from '@/services/services';
import { useFormatter } from '@/store/store-hooks';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { CategoryRing } from './category-ring';
import type { TimelineDay } from './model/timeline-data';

type WeekStripProps = {
  week: readonly TimelineDay[];
  selectedDate: LocalDate;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export function WeekStrip({ week, selectedDate, today, onSelectDate }: WeekStripProps): ReactNode {
  return (
    <View style={useStyles().strip}>
      {week.map((day, dayIndex) => (
        <DayButton
          key={dayIndex}
          day={day}
          isSelected={day.date === selectedDate}
          isFuture={day.date > today}
          onSelectDate={onSelectDate}
        />
      ))}
    </View>
  );
}

type DayButtonProps = Pick<WeekStripProps, 'onSelectDate'> & {
  day: TimelineDay;
  isSelected: boolean;
  isFuture: boolean;
};

const DayButton = memo(function DayButton({
  day: { date, totals },
  isSelected,
  isFuture,
  onSelectDate,
}: DayButtonProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const dateLabel = useFormatter().formatDate(date, { weekday: 'long', month: 'long' });

  return (
    <Touchable
      aria-label={`${dateLabel}, ${formatDuration(totals.durationMin)}`}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={() => {
        haptics.playFeedback('selection');
        onSelectDate(date);
      }}
      style={styles.day}
    >
      <Text variant="caption" weight="medium" color="textSecondary" isCompact>
        {getWeekdayName(getWeekdayIndex(date), 'narrow')}
      </Text>
      <View>
        <CategoryRing totals={totals} />
        <View style={[styles.dayNumber, isSelected && styles.selectedDayNumber]}>
          <Text
            variant="control"
            weight="semibold"
            color={isSelected ? 'textInverse' : 'textPrimary'}
            isCompact
          >
            {getDateParts(date).day}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', paddingHorizontal: 6 },
  day: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 10 },
  dayNumber: {
    position: 'absolute',
    inset: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.background,
  },
  selectedDayNumber: { backgroundColor: colors.textPrimary },
}));
