import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getWeekRange } from '@/domain/time/date-range';
import { addDays } from '@/domain/time/local-date';
import { useEntryReader, usePreference } from '@/store/store-hooks';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { createThemedStyles } from '@/ui/theme';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { HOUR_HEIGHTS } from './axis/axis-metrics';
import { DayAxis } from './axis/day-axis';
import { DaySummary } from './day-summary';
import { DaySwipeArea } from './day-swipe-area';
import { EmptyDay } from './empty-day';
import { loadWeek } from './model/timeline-data';
import { TimelineHeader } from './timeline-header';
import { useSelectedDate } from './use-selected-date';
import { WeekStrip } from './week-strip';

/** `quickLogBar` is shown beside the "+" button on today. */
export function TimelineScreen({ quickLogBar }: { quickLogBar: ReactNode }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const entryReader = useEntryReader();
  const { date, today, scrollRequest, selectDate } = useSelectedDate();
  const [hourHeight, setHourHeight] = useState(HOUR_HEIGHTS.default);
  const firstDate = getWeekRange(date, usePreference('weekStart')).from;
  const week = useMemo(() => loadWeek(entryReader, firstDate), [entryReader, firstDate]);
  const day = week.find((weekDay) => weekDay.date === date);

  function openNewEntry(): void {
    // Without a date the editor reads the clock itself, so it is right even if `today` is stale.
    router.navigate({ pathname: '/entry/new', params: date === today ? {} : { date } });
  }

  const floatingContent = (
    <View style={styles.floatingRow}>
      {date === today && quickLogBar}
      <Touchable aria-label="New entry" onPress={openNewEntry} style={styles.addButton}>
        <Icon icon={Plus} size={26} color="textInverse" />
      </Touchable>
    </View>
  );

  return (
    <Screen presentation="tab" floatingContent={floatingContent}>
      <TimelineHeader date={date} today={today} onSelectDate={selectDate} />
      <WeekStrip week={week} selectedDate={date} today={today} onSelectDate={selectDate} />
      <View style={styles.panel}>
        <DaySwipeArea
          canGoForward={date < today}
          onSwipe={(dayCount) => selectDate(addDays(date, dayCount))}
        >
          {day && day.entries.length > 0 ? (
            <>
              <DaySummary totals={day.totals} hourHeight={hourHeight} onZoom={setHourHeight} />
              <DayAxis
                day={day}
                scrollRequest={scrollRequest}
                hourHeight={hourHeight}
                onZoom={setHourHeight}
              />
            </>
          ) : (
            <EmptyDay onLogActivity={openNewEntry} />
          )}
        </DaySwipeArea>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  floatingRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 10,
    paddingLeft: 12,
    paddingRight: SCREEN_MARGIN,
    paddingBottom: 10,
    pointerEvents: 'box-none',
  },
  addButton: {
    marginBottom: 10,
    padding: 16,
    borderRadius: 20,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
}));
