import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getMonthName, getWeekdayName } from '@/domain/formatting/calendar-names';
import { getMonthRange, getWeekRange, listDates } from '@/domain/time/date-range';
import { getDateParts, getWeekdayIndex } from '@/domain/time/local-date';
import type { PickerProps } from '@/domain/time/picker-props';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function CalendarPicker({
  value,
  maximumDate = '9999-12-31',
  weekStart,
  onChange,
}: PickerProps): ReactNode {
  const styles = useStyles();
  const [month, setMonth] = useState(() => getMonthRange(value));
  const { year, monthIndex } = getDateParts(month.from);
  const firstWeek = getWeekRange(month.from, weekStart);
  const shiftMonth = (monthOffset: number): void =>
    setMonth(getMonthRange(month.from, monthOffset));

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text variant="heading" maxFontSizeMultiplier={1} style={styles.month}>
          {`${getMonthName(monthIndex, 'long')} ${year}`}
        </Text>
        <IconButton
          icon={ChevronsLeft}
          aria-label="Previous year"
          onPress={() => shiftMonth(-12)}
        />
        <IconButton icon={ChevronLeft} aria-label="Previous month" onPress={() => shiftMonth(-1)} />
        <IconButton
          icon={ChevronRight}
          aria-label="Next month"
          disabled={month.to >= maximumDate}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View style={styles.weekdays}>
        {listDates(firstWeek).map((date) => (
          <Text
            key={date}
            variant="caption"
            weight="medium"
            color="textSecondary"
            maxFontSizeMultiplier={1}
          >
            {getWeekdayName(getWeekdayIndex(date), 'narrow')}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {listDates({ from: firstWeek.from, to: month.to }).map((date) =>
          date < month.from ? (
            <View key={date} style={styles.cell} />
          ) : (
            <Touchable
              key={date}
              aria-label={date}
              disabled={date > maximumDate}
              onPress={() => onChange(date)}
              style={styles.cell}
            >
              <View style={[styles.day, date === value && styles.selectedDay]}>
                <Text
                  weight="medium"
                  color={date === value ? 'textInverse' : 'textPrimary'}
                  maxFontSizeMultiplier={1}
                >
                  {getDateParts(date).day}
                </Text>
              </View>
            </Touchable>
          ),
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { alignSelf: 'stretch', padding: 8 },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: 12 },
  weekdays: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: 8 },
  grid: {
    height: 6 * MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
  },
  cell: { width: '14.28%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedDay: { backgroundColor: colors.textPrimary },
}));
