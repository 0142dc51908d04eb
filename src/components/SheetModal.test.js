import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Text} from 'react-native';
import {SheetModal} from './SheetModal';

function NestedSheets({innerText, onOuterClose, ...innerProps}) {
  return (
    <SheetModal onClose={onOuterClose}>
      <Text>Check in</Text>
      {innerText ? (
        <SheetModal {...innerProps}>
          <Text>{innerText}</Text>
        </SheetModal>
      ) : null}
    </SheetModal>
  );
}

test('a nested sheet appears without a second native Modal', () => {
  render(<NestedSheets innerText="Discard?" />);

  expect(screen.getByText('Discard?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a nested sheet shows its latest children', () => {
  render(<NestedSheets innerText="Discard?" />);
  screen.rerender(<NestedSheets innerText="Discarding" />);

  expect(screen.getByText('Discarding')).toBeOnTheScreen();
});

test('screen readers skip the outer sheet until the nested one closes', () => {
  render(<NestedSheets innerText="Discard?" />);
  expect(screen.queryByText('Check in')).toBeNull();

  screen.rerender(<NestedSheets />);
  expect(screen.getByText('Check in')).toBeOnTheScreen();
});

test('the back button closes the top sheet only', () => {
  const [onClose, onOuterClose] = [jest.fn(), jest.fn()];
  render(<NestedSheets innerText="Discard?" onClose={onClose} onOuterClose={onOuterClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onOuterClose).not.toHaveBeenCalled();
});

test('a nested sheet calls onShow once', () => {
  const onShow = jest.fn();
  render(<NestedSheets innerText="Discard?" onShow={() => onShow()} />);
  screen.rerender(<NestedSheets innerText="Discarding" onShow={() => onShow()} />);

  expect(onShow).toHaveBeenCalledTimes(1);
});
