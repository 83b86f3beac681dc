import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getWeekdayName } from '@/domain/formatting/calendar-names';
import { FIRST_WEEKDAY_INDEX } from '@/domain/time/date-range';
import { usePreference } from '@/store/store-hooks';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { useToast } from '@/ui/toast/toast-controller';
import { Touchable } from '@/ui/touchable';

type WeekdayRowProps = {
  activeWeekdays: readonly number[];
  onChange: (activeWeekdays: number[]) => void;
};

export function WeekdayRow({ activeWeekdays, onChange }: WeekdayRowProps): ReactNode {
  const styles = useStyles();
  const { showToast } = useToast();
  const firstIndex = FIRST_WEEKDAY_INDEX[usePreference('weekStart')];
  const weekdayIndexes = Array.from({ length: 7 }, (_, offset) => (firstIndex + offset) % 7);

  function toggleWeekday(weekdayIndex: number): void {
    const otherWeekdays = activeWeekdays.filter((index) => index !== weekdayIndex);
    if (otherWeekdays.length === 0)
      showToast({ message: 'Keep at least one day, or turn reminders off.' });
    else if (activeWeekdays.includes(weekdayIndex)) onChange(otherWeekdays);
    else onChange([...otherWeekdays, weekdayIndex].sort());
  }

  return (
    <View style={styles.row}>
      {weekdayIndexes.map((weekdayIndex) => {
        const isActive = activeWeekdays.includes(weekdayIndex);
        return (
          <Touchable
            key={weekdayIndex}
            role="checkbox"
            aria-label={getWeekdayName(weekdayIndex, 'long')}
            aria-checked={isActive}
            onPress={() => toggleWeekday(weekdayIndex)}
            style={styles.target}
          >
            <View style={[styles.circle, isActive && styles.activeCircle]}>
              <Text
                variant="control"
                weight="semibold"
                color={isActive ? 'textInverse' : 'textSecondary'}
                isCompact
              >
                {getWeekdayName(weekdayIndex, 'narrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: 6 },
  target: { flex: 1, alignItems: 'center', paddingVertical: 11 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    backgroundColor: colors.fill,
  },
  activeCircle: { backgroundColor: colors.textPrimary },
}));
