import {fireEvent, render, screen} from '@testing-library/react-native';
import {DateTimeInput} from './DateTimeInput.ios';

test('passes the time of the native change event to onChange', () => {
  const onChange = jest.fn();
  const value = new Date('2027-06-15T07:00Z');
  render(<DateTimeInput label="Start" mode="time" value={value} onChange={onChange} />);

  fireEvent(screen.getByLabelText('Start'), 'change', {
    nativeEvent: {timestamp: Date.parse('2027-06-15T09:30Z'), utcOffset: 0},
  });

  expect(onChange.mock.calls).toEqual([[new Date('2027-06-15T09:30Z')]]);
});
