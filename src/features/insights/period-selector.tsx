import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateRangeFields } from '@/components/date-range-fields';
import type { LocalDate } from '@/domain/time/local-date';
import { useFormatter, usePicker } from '@/store/store-hooks';
import { Card } from '@/ui/card';
import { ICON_BUTTON_INSET, IconButton } from '@/ui/icon-button';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { getPeriodTitle } from './model/period-labels';
import type { PeriodControls } from './use-period';

const KIND_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
] as const;

export function PeriodSelector({
  period,
  today,
  setKind,
  setCustomRange,
  shiftBy,
}: PeriodControls & { today: LocalDate }): ReactNode {
  const formatter = useFormatter();
  const picker = usePicker();
  const periodName = period.kind === 'custom' ? 'range' : period.kind;

  return (
    <View style={styles.selector}>
      <SegmentedControl
        aria-label="Range"
        options={KIND_OPTIONS}
        value={period.kind}
        onChange={setKind}
      />
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          aria-label={`Previous ${periodName}`}
          onPress={() => shiftBy(-1)}
        />
        <View accessible style={styles.titles}>
          <Text variant="heading" isCentered>
            {getPeriodTitle(period, today)}
          </Text>
          <Text variant="footnote" color="textSecondary" isCentered>
            {formatter.formatDateRange(period, today)}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          aria-label={`Next ${periodName}`}
          disabled={period.to >= today}
          onPress={() => shiftBy(1)}
        />
      </View>
      {period.kind === 'custom' && (
        <Card>
          <DateRangeFields
            range={period}
            maximumDate={today}
            picker={picker}
            formatter={formatter}
            onChange={setCustomRange}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: 8 },
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -ICON_BUTTON_INSET },
  titles: { flex: 1 },
});
