import { render } from '@testing-library/react-native';

import { setTimeZone } from '@test/support/time-zone';

import { nativeDateTimePicker } from './native-date-time-picker';

// Receives the component's props on iOS, and the dialog's options on Android.
const mockShowPicker = jest.fn(() => null);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => mockShowPicker(props),
  DateTimePickerAndroid: { open: (options) => mockShowPicker(options), dismiss: jest.fn() },
}));

test.each([
  ['date', '2027-01-07'],
  ['time', '02:30'],
])('the %s %s comes back unchanged, west of UTC too', async (mode, value) => {
  setTimeZone('America/Los_Angeles');
  const onChange = jest.fn();
  await render(
    <nativeDateTimePicker.Component
      mode={mode}
      value={value}
      clock="24h"
      weekStart="mon"
      onChange={onChange}
    />,
  );
  const [options] = mockShowPicker.mock.lastCall;

  options.onValueChange({}, options.value);

  expect(onChange).toHaveBeenCalledWith(value);
});
