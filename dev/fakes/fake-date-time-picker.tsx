import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { PickerProps } from '@/domain/time/picker-props';
import type { DateTimePicker } from '@/services/date-time-picker';

/** Like the native pickers, it never reports a date after `maximumDate`. */
function TextPicker({ value, maximumDate, onChange }: PickerProps): ReactNode {
  return (
    <TextInput
      aria-label="Picker value"
      value={value}
      onChangeText={(text) => onChange(maximumDate && text > maximumDate ? maximumDate : text)}
    />
  );
}

export function createFakeDateTimePicker(
  presentation: DateTimePicker['presentation'],
): DateTimePicker {
  return { presentation, Component: TextPicker };
}
