import type { ClockFormat } from '../settings/preferences';
import type { WeekStart } from './date-range';
import type { LocalDate } from './local-date';

export type PickerRequest = {
  mode: 'date' | 'time';
  /** A `LocalDate` in date mode, a `ClockTime` in time mode. */
  value: string;
  maximumDate?: LocalDate;
};

/** The contract between the device's date and time picker and the component that presents it. */
export type PickerProps = PickerRequest & {
  clock: ClockFormat;
  weekStart: WeekStart;
  onChange: (value: string) => void;
  onDismiss: () => void;
};
