import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const PROPS = { initialDate: new Date(2040, 2, 1), onSelect: jest.fn(), onDismiss: jest.fn() };

function getValueChangeHandler() {
  return jest.mocked(DateTimePicker).mock.lastCall![0].onValueChange!;
}

test('a selection dismisses Android’s dialog but not iOS’s calendar', () => {
  render(<NativeDatePicker {...PROPS} />);

  getValueChangeHandler()({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, new Date(2040, 3, 1));

  expect(PROPS.onSelect).toHaveBeenCalledWith(new Date(2040, 3, 1));
  expect(PROPS.onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('rendering again keeps the handler, so that Android does not reset its dialog', () => {
  const { rerender } = render(<NativeDatePicker {...PROPS} />);
  const initialHandler = getValueChangeHandler();

  rerender(<NativeDatePicker {...PROPS} />);

  expect(getValueChangeHandler()).toBe(initialHandler);
});
