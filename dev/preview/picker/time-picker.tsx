import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { fromMinuteOfDay, toMinuteOfDay } from '@/domain/time/clock-time';
import { padNumber } from '@/domain/time/pad-number';
import type { PickerProps } from '@/domain/time/picker-props';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const VISIBLE_ROW_COUNT = 5;
const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) => padNumber(minute));
const HOUR_LABELS = {
  '24h': MINUTE_LABELS.slice(0, 24),
  '12h': Array.from({ length: 24 }, (_, hour) => `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`),
};

export function TimePicker({ value, clock, onChange }: PickerProps): ReactNode {
  const styles = useStyles();
  const hour = Math.floor(toMinuteOfDay(value) / 60);
  const minute = toMinuteOfDay(value) % 60;
  return (
    <View style={styles.picker}>
      <OptionColumn
        name="Hour"
        labels={HOUR_LABELS[clock]}
        selectedIndex={hour}
        onSelect={(nextHour) => onChange(fromMinuteOfDay(nextHour * 60 + minute))}
      />
      <Text variant="figure">:</Text>
      <OptionColumn
        name="Minute"
        labels={MINUTE_LABELS}
        selectedIndex={minute}
        onSelect={(nextMinute) => onChange(fromMinuteOfDay(hour * 60 + nextMinute))}
      />
    </View>
  );
}

type OptionColumnProps = {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

function OptionColumn({ name, labels, selectedIndex, onSelect }: OptionColumnProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function centerRow(rowIndex: number): void {
    const firstVisibleIndex = rowIndex - Math.floor(VISIBLE_ROW_COUNT / 2);
    scrollViewRef.current?.scrollTo({ y: firstVisibleIndex * MIN_TOUCH_SIZE, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={name}
      onLayout={() => centerRow(selectedIndex)}
      style={styles.column}
    >
      {labels.map((label, index) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.row, index === selectedIndex && styles.selectedRow]}
        >
          <Text
            variant="heading"
            color={index === selectedIndex ? 'textInverse' : 'textSecondary'}
            isTabular
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  column: { width: 96, height: VISIBLE_ROW_COUNT * MIN_TOUCH_SIZE },
  row: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.block,
  },
  selectedRow: { backgroundColor: colors.textPrimary },
}));
