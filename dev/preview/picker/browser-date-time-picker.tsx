import type { ReactNode } from 'react';

import type { PickerProps } from '@/domain/time/picker-props';
import type { DateTimePicker } from '@/services/date-time-picker';

import { CalendarPicker } from './calendar-picker';
import { TimePicker } from './time-picker';

function BrowserPicker(props: PickerProps): ReactNode {
  return props.mode === 'date' ? <CalendarPicker {...props} /> : <TimePicker {...props} />;
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Component: BrowserPicker,
};
