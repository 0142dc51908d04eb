import {render, screen, waitFor} from '@testing-library/react-native';
import {Keyboard, Text} from 'react-native';
import {ThemeScope, useTheme} from '../theme';
import {SheetLayer, SheetStack} from './SheetStack';

function SiblingSheets({firstText, secondText, ...layerProps}) {
  return (
    <SheetStack>
      <Text>Add food</Text>
      {[firstText, secondText].map((text, index) =>
        text ? (
          <SheetLayer key={index} {...layerProps}>
            <Text>{text}</Text>
          </SheetLayer>
        ) : null,
      )}
    </SheetStack>
  );
}

test('a sheet that opens beside another is on top of it', () => {
  render(<SiblingSheets secondText="Choose a meal" />);
  screen.rerender(<SiblingSheets firstText="Estimate" secondText="Choose a meal" />);

  expect(screen.getByText('Estimate')).toBeVisible();
  expect(screen.queryByText('Choose a meal')).toBeNull();
});

test('a sheet stays open when the one under it closes', () => {
  render(<SiblingSheets firstText="Choose a meal" secondText="Estimate" />);
  screen.rerender(<SiblingSheets secondText="Estimate" />);

  expect(screen.getByText('Estimate')).toBeVisible();
});

test('a sheet shows its latest children', () => {
  render(<SiblingSheets firstText="Discard?" />);
  screen.rerender(<SiblingSheets firstText="Discarding" />);

  expect(screen.getByText('Discarding')).toBeVisible();
});

test('screen readers skip the screen until its sheet closes', () => {
  render(<SiblingSheets firstText="Discard?" />);
  expect(screen.queryByText('Add food')).toBeNull();

  screen.rerender(<SiblingSheets />);
  expect(screen.getByText('Add food')).toBeVisible();
});

test('a sheet calls onShow once', async () => {
  const onShow = jest.fn();
  render(<SiblingSheets firstText="Discard?" onShow={() => onShow()} />);
  screen.rerender(<SiblingSheets firstText="Discarding" onShow={() => onShow()} />);

  await waitFor(() => expect(onShow).toHaveBeenCalledTimes(1));
});

test('a sheet that focuses no field closes the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<SiblingSheets firstText="Discard?" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a sheet has the color scheme of its parent', () => {
  const SchemeName = () => <Text>{useTheme().scheme}</Text>;
  render(
    <ThemeScope scheme="dark">
      <SheetLayer>
        <SchemeName />
      </SheetLayer>
    </ThemeScope>,
    {wrapper: SheetStack},
  );

  expect(screen.getByText('dark')).toBeVisible();
});
