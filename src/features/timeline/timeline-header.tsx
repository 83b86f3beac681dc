import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PickerButton } from '@/components/picker-button';
import { getWeekdayName } from '@/domain/formatting/calendar-names';
import { addDays, getWeekdayIndex, type LocalDate } from '@/domain/time/local-date';
import { useFormatter, usePicker } from '@/store/store-hooks';
import { Icon } from '@/ui/icon';
import { ICON_BUTTON_INSET, IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useCompactFontScale } from '@/ui/use-compact-font-scale';

/** "Wednesday" fits beside the buttons from this window width. */
const MIN_WIDTH_FOR_LONG_NAMES = 360;
const MIN_WIDTH_FOR_CHEVRON = 270;

type TimelineHeaderProps = {
  date: LocalDate;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export function TimelineHeader({ date, today, onSelectDate }: TimelineHeaderProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const picker = usePicker();
  const { formatDate } = useFormatter();
  const availableWidth = useWindowDimensions().width / useCompactFontScale();
  const nameWidth = availableWidth >= MIN_WIDTH_FOR_LONG_NAMES ? 'long' : 'short';

  return (
    <View style={styles.header}>
      <PickerButton
        picker={picker}
        title="Go to date"
        request={{ mode: 'date', value: date, maximumDate: today }}
        onChange={onSelectDate}
        aria-label={`${formatDate(date, { weekday: 'long', month: 'long', year: true })}, change date`}
        style={styles.dateButton}
      >
        <Text variant="title" isCompact numberOfLines={1}>
          {getWeekdayName(getWeekdayIndex(date), nameWidth)}
        </Text>
        <View style={styles.dateRow}>
          <Text
            variant={nameWidth === 'long' ? 'label' : 'footnote'}
            weight="regular"
            color="textSecondary"
            isCompact
            numberOfLines={1}
          >
            {formatDate(date, { month: nameWidth, year: true })}
          </Text>
          {availableWidth >= MIN_WIDTH_FOR_CHEVRON && (
            <Icon icon={ChevronDown} size={16} color="textSecondary" />
          )}
        </View>
      </PickerButton>
      <IconButton icon={Search} aria-label="Search" onPress={() => router.navigate('/search')} />
      <View style={styles.stepper}>
        <View style={styles.stepperBackground} />
        <Touchable
          aria-label="Previous day"
          onPress={() => onSelectDate(addDays(date, -1))}
          style={styles.stepperButton}
        >
          <Icon icon={ChevronLeft} size={18} />
        </Touchable>
        <Touchable onPress={() => onSelectDate(today)} style={styles.stepperButton}>
          <Text variant="control" weight="semibold" isCompact>
            Today
          </Text>
        </Touchable>
        <Touchable
          aria-label="Next day"
          disabled={date >= today}
          onPress={() => onSelectDate(addDays(date, 1))}
          style={styles.stepperButton}
        >
          <Icon icon={ChevronRight} size={18} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 10,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - ICON_BUTTON_INSET,
  },
  dateButton: { flex: 1 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  stepper: { flexDirection: 'row' },
  stepperBackground: {
    position: 'absolute',
    inset: ICON_BUTTON_INSET,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  stepperButton: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
