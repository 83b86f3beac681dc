import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import { DateRangeFields } from '@/components/date-range-fields';
import type { DateRange } from '@/domain/time/date-range';
import { getEarlierDate, type LocalDate } from '@/domain/time/local-date';
import { useFormatter, usePicker } from '@/store/store-hooks';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';

import { RANGE_PRESETS, type RangeChoice } from './model/range-presets';

const PRESET_OPTIONS = RANGE_PRESETS.map((preset) => ({ value: preset, label: preset }));

type RangeSectionProps = {
  choice: RangeChoice;
  range: DateRange;
  today: LocalDate;
  onChange: (choice: RangeChoice) => void;
};

export function RangeSection({ choice, range, today, onChange }: RangeSectionProps): ReactNode {
  const formatter = useFormatter();
  const picker = usePicker();
  const preset = typeof choice === 'string' ? choice : null;

  return (
    <Section title="Date range">
      <SegmentedControl
        aria-label="Date range"
        options={PRESET_OPTIONS}
        value={preset}
        onChange={onChange}
      />
      <Card>
        {preset ? (
          <ListRow
            icon={Calendar}
            label={formatter.formatDateRange(range, today)}
            value="Change"
            onPress={() => onChange({ from: range.from, to: getEarlierDate(range.to, today) })}
          />
        ) : (
          <DateRangeFields
            range={range}
            maximumDate={today}
            picker={picker}
            formatter={formatter}
            onChange={onChange}
          />
        )}
      </Card>
    </Section>
  );
}
