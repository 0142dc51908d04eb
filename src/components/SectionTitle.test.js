import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {ThemeScope} from '../theme';
import {DARK_COLORS, LIGHT_COLORS} from '../theme/colors';
import {SectionTitle} from './SectionTitle';

/** Returns WCAG's relative luminance of a six-digit `hexColor`. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['light', LIGHT_COLORS.background],
  ['dark', DARK_COLORS.background],
])('has a contrast of 4.5:1 on a %s page', (scheme, backgroundColor) => {
  render(
    <ThemeScope scheme={scheme}>
      <SectionTitle>2027</SectionTitle>
    </ThemeScope>,
  );
  const {color} = StyleSheet.flatten(screen.getByRole('heading').props.style);
  const luminances = [color, backgroundColor].map(hexColor => calculateLuminance(hexColor) + 0.05);

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});
