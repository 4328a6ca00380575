import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePickerAdapter } from './adapter';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LATE_EVENING = new Date(2027, 2, 10, 23, 30);

afterEach(() => jest.restoreAllMocks());

function createAdapter(operatingSystem) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  return createDatePickerAdapter();
}

test('the Android dialog gives the local date that was picked', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, LATE_EVENING));

  expect(await createAdapter('android').pickDate('2027-01-10')).toBe('2027-03-10');
});

test('a dismissed Android dialog gives null', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await createAdapter('android').pickDate('2027-01-10')).toBeNull();
});

test('the iOS calendar reports the local date that was picked', async () => {
  const { Calendar } = createAdapter('ios');
  const onChange = jest.fn();
  await render(<Calendar value="2027-01-10" onChange={onChange} locale="en" accentColor="red" />);

  DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_EVENING);

  expect(onChange).toHaveBeenCalledWith('2027-03-10');
});
