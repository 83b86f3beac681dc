import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Formatter } from '@/domain/formatting/formatter';
import type { DateRange } from '@/domain/time/date-range';
import type { LocalDate } from '@/domain/time/local-date';
import { FieldButton } from '@/ui/field-button';

import { PickerSheet, type Picker } from './picker-sheet';

const FIELD_NAMES = ['from', 'to'] as const;
const FIELD_LABELS = { from: 'From', to: 'To' };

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
  const [openField, setOpenField] = useState<keyof DateRange | null>(null);

  function changeField(fieldName: keyof DateRange, date: LocalDate): void {
    const nextRange = { ...range, [fieldName]: date };
    onChange(nextRange.from <= nextRange.to ? nextRange : { from: date, to: date });
  }

  return (
    <View style={styles.fields}>
      {FIELD_NAMES.map((fieldName) => (
        <FieldButton
          key={fieldName}
          label={FIELD_LABELS[fieldName]}
          value={formatter.formatDate(range[fieldName], { month: 'short', year: true })}
          onPress={() => setOpenField(fieldName)}
        />
      ))}
      {openField && (
        <PickerSheet
          picker={picker}
          title={FIELD_LABELS[openField]}
          mode="date"
          value={range[openField] < maximumDate ? range[openField] : maximumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => changeField(openField, date)}
          onClose={() => setOpenField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
