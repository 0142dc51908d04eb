import {render, screen} from '@testing-library/react-native';
import {BarFontScale} from './fontScale';
import {Text} from './Text';

const getMaxFontScale = () => screen.getByText('Soreness').props.maxFontSizeMultiplier;

test('body text scales to 200%', () => {
  render(<Text>Soreness</Text>);

  expect(getMaxFontScale()).toBe(2);
});

test("a bar's limit overrides a larger maxFontSizeMultiplier", () => {
  render(
    <BarFontScale>
      <Text maxFontSizeMultiplier={1.5}>Soreness</Text>
    </BarFontScale>,
  );

  expect(getMaxFontScale()).toBe(1.25);
});

test("a variant's smaller limit applies in a bar", () => {
  render(
    <BarFontScale>
      <Text variant="title">Soreness</Text>
    </BarFontScale>,
  );

  expect(getMaxFontScale()).toBe(1.2);
});
