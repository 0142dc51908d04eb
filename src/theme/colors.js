const FIXED_COLORS = {
  accent: '#2450E0',
  onAccent: '#FFFFFF',
  hero: '#181B22',
  scrim: '#00000080',
  sleep: '#9B87FF',
  recovery: '#34D98C',
  hydration: '#2DB8FF',
  nutrition: '#FF8A3D',
  ride: '#FF8A3D',
  rideFill: '#C2510A',
  fat: '#FFB836',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F5F5F7',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  fill: '#EBECF0',
  separator: '#E3E4E9',
  text: '#14161B',
  secondaryText: '#62666F',
  inverseText: '#FFFFFF',
  decorativeText: '#D8D9DE',
  accentText: '#2450E0',
  positive: '#0B7A4B',
  warning: '#9A5B00',
  danger: '#C62F2F',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#0B0C10',
  surface: '#181B22',
  raisedSurface: '#3A3E49',
  fill: '#FFFFFF1A',
  separator: '#FFFFFF14',
  text: '#FFFFFF',
  secondaryText: '#A3A8B4',
  inverseText: '#14161B',
  decorativeText: '#272A32',
  accentText: '#8FA9FF',
  positive: '#34D98C',
  warning: '#FFB836',
  danger: '#FF7A70',
};

/** Returns a six-digit `hexColor` with an alpha channel of `alpha` (0 to 1). */
export function applyAlpha(hexColor, alpha) {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
