export {applyAlpha} from './colors';
export {MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES} from './metrics';
export {createStyleHook, ThemeScope, useSystemScheme, useTheme} from './ThemeContext';
