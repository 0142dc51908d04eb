import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DateTimeInput} from './DateTimeInput.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

const VALUE = new Date('2027-06-15T07:00');

test.each([
  ['date', 'Tue 15 Jun'],
  ['time', '07:00'],
])('shows the %s on its button', (mode, expectedName) => {
  render(<DateTimeInput label="Start" mode={mode} value={VALUE} />);

  expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
});

test('passes the time chosen in the dialog to onChange', () => {
  const onChange = jest.fn();
  render(<DateTimeInput label="Start" mode="time" value={VALUE} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button'));
  const [{onValueChange}] = DateTimePickerAndroid.open.mock.lastCall;
  onValueChange({nativeEvent: {}}, new Date('2027-06-15T09:30'));

  expect(onChange.mock.calls).toEqual([[new Date('2027-06-15T09:30')]]);
});
