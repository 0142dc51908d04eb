import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';

const MAX_CONTENT_FONT_SCALE = 2;
export const MAX_CONTROL_FONT_SCALE = 1.5;
const MAX_BAR_FONT_SCALE = 1.25;
const MAX_REGULAR_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_CONTENT_FONT_SCALE);

/** Limits the font scale in a bar that does not scroll, so that it leaves space for the content. */
export function BarFontScale({children}) {
  return <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Returns the system's font scale, limited by the enclosing MaxFontScaleContext. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}

/** Returns whether the font scale requires stacking what is otherwise side by side. */
export function useHasLargeText() {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
