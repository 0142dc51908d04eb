import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {ScrollView} from 'react-native';
import {FormScrollView} from './FormScrollView';
import {InputBox} from './InputBox';

const {scrollTo} = ScrollView.prototype;

function Form(inputProps) {
  return (
    <FormScrollView aria-label="Form">
      <InputBox label="Notes" {...inputProps} />
    </FormScrollView>
  );
}

const resizeForm = height =>
  fireEvent(screen.getByLabelText('Form'), 'layout', {nativeEvent: {layout: {height}}});
const scrollForm = y =>
  fireEvent.scroll(screen.getByLabelText('Form'), {nativeEvent: {contentOffset: {y}}});

beforeEach(() => {
  const inputRef = createRef();
  render(<Form ref={inputRef} />);
  inputRef.current.measureLayout.mockImplementation((_parent, onMeasure) =>
    onMeasure(0, 500, 300, 92),
  );
  resizeForm(700);
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  scrollTo.mockClear();
});

test('scrolls the focused input above the keyboard', () => {
  resizeForm(400);

  expect(scrollTo).toHaveBeenCalledWith({y: 240, animated: false});
});

test('keeps the position of a rider who scrolled past the focused input', () => {
  scrollForm(900);
  resizeForm(400);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls back to the focused input when it gets an error', () => {
  scrollForm(900);
  screen.rerender(<Form hasError />);

  expect(scrollTo).toHaveBeenCalledWith({y: 452, animated: false});
});

test('a number pad has a Done key', () => {
  screen.rerender(<Form keyboardType="number-pad" />);

  expect(screen.getByLabelText('Notes')).toHaveProp('returnKeyType', 'done');
});
