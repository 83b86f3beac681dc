import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { toClockTime } from '@/domain/time/clock-time';
import { FIRST_WEEKDAY_INDEX } from '@/domain/time/date-range';
import { combineDateAndTime, toLocalDate } from '@/domain/time/local-date';
import type { PickerProps } from '@/domain/time/picker-props';
import type { DateTimePicker } from '@/services/date-time-picker';

/** A date without a clock change, so that the time picker offers every clock time. */
const TIME_PICKER_DATE = '2024-01-15';

/** iOS has no prop for the clock format or the week start. It takes both from the locale. */
const IOS_LOCALES = { '12h': 'en_US', '24h': 'en_GB', sun: 'en_US', mon: 'en_GB' };

type NativeOptions = {
  mode: PickerProps['mode'];
  value: Date;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
};

function toNativeOptions({ mode, value, maximumDate, onChange }: PickerProps): NativeOptions {
  const valueMs =
    mode === 'date'
      ? combineDateAndTime(value, '12:00')
      : combineDateAndTime(TIME_PICKER_DATE, value);
  const formatValue = mode === 'date' ? toLocalDate : toClockTime;
  return {
    mode,
    value: new Date(valueMs),
    maximumDate: maximumDate ? new Date(combineDateAndTime(maximumDate, '23:59')) : undefined,
    onValueChange: (_event, date) => onChange(formatValue(date.getTime())),
  };
}

function IosPicker(props: PickerProps): ReactNode {
  const isDateMode = props.mode === 'date';
  return (
    <NativePicker
      {...toNativeOptions(props)}
      display={isDateMode ? 'inline' : 'spinner'}
      locale={IOS_LOCALES[isDateMode ? props.weekStart : props.clock]}
    />
  );
}

/** Uses the imperative API: the library's component resets the dialog when a callback changes. */
function AndroidPicker(props: PickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toNativeOptions(props),
      is24Hour: props.clock === '24h',
      firstDayOfWeek: FIRST_WEEKDAY_INDEX[props.weekStart],
      onDismiss: props.onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidPicker }
    : { presentation: 'inline', Component: IosPicker };
