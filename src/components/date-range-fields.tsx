import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Formatter } from '@/domain/formatting/formatter';
import type { DateRange } from '@/domain/time/date-range';
import { getEarlierDate, type LocalDate } from '@/domain/time/local-date';

import { PickerField, PickerFieldRow } from './picker-field';
import type { Picker } from './picker-sheet';

const FIELDS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
] as const;

type DateRangeFieldsProps = {
  range: DateRange;
  maximumDate: LocalDate;
  picker: Picker;
  formatter: Formatter;
  onChange: (range: DateRange) => void;
};

/** From and To fields for a card. Picking one end past the other moves both to that date. */
export function DateRangeFields({
  range,
  maximumDate,
  picker,
  formatter,
  onChange,
}: DateRangeFieldsProps): ReactNode {
  function changeField(name: keyof DateRange, date: LocalDate): void {
    const nextRange = { ...range, [name]: date };
    onChange(nextRange.from <= nextRange.to ? nextRange : { from: date, to: date });
  }

  return (
    <View style={styles.fields}>
      <PickerFieldRow>
        {FIELDS.map(({ name, label }) => (
          <PickerField
            key={name}
            picker={picker}
            label={label}
            text={formatter.formatDate(range[name], { month: 'short', year: true })}
            request={{ mode: 'date', value: getEarlierDate(range[name], maximumDate), maximumDate }}
            onChange={(date) => changeField(name, date)}
          />
        ))}
      </PickerFieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { padding: 10 },
});
