import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {createTapEvents} from '../../test/interactions';
import {Button} from './Button';

/** Taps a button and then the button that replaces it. Returns the second button's handler. */
function tapReplacedButton(tapOptions, firstProps, secondProps) {
  const onPress = jest.fn();
  const [firstEvent, secondEvent] = createTapEvents(tapOptions);
  render(<Button key="first" label="Done" {...firstProps} />, {wrapper: View});
  fireEvent.press(screen.getByRole('button'), firstEvent);
  screen.rerender(<Button key="second" label="Undo" onPress={onPress} {...secondProps} />);
  fireEvent.press(screen.getByRole('button'), secondEvent);
  return onPress;
}

test.each([120, 300])(
  'a control ignores a tap %i ms after the tap that revealed it',
  intervalMs => {
    expect(tapReplacedButton({intervalMs, distance: 10})).not.toHaveBeenCalled();
  },
);

test('a tap half a second later counts', () => {
  expect(tapReplacedButton({intervalMs: 500})).toHaveBeenCalledTimes(1);
});

test('a quick tap at another position counts', () => {
  expect(tapReplacedButton({intervalMs: 120, distance: 44})).toHaveBeenCalledTimes(1);
});

test('repeatable controls count both taps', () => {
  const props = {isRepeatable: true};

  expect(tapReplacedButton({intervalMs: 120}, props, props)).toHaveBeenCalledTimes(1);
});

test('a repeatable control ignores the double tap that revealed it', () => {
  expect(tapReplacedButton({intervalMs: 120}, {}, {isRepeatable: true})).not.toHaveBeenCalled();
});
