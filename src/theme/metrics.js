export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};

export const RADII = {field: 14, row: 16, card: 20, hero: 32, full: 999};

export const MIN_TOUCH_SIZE = 44;

const createNumeralStyle = fontSize => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.15),
  fontWeight: '800',
  letterSpacing: fontSize * -0.03,
});

export const TEXT_STYLES = {
  display: {fontSize: 42, lineHeight: 46, fontWeight: '800', letterSpacing: -1.4},
  title: {fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -1},
  heading: {fontSize: 21, lineHeight: 26, fontWeight: '800', letterSpacing: -0.5},
  rowTitle: {fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: -0.2},
  body: {fontSize: 15, lineHeight: 21},
  label: {fontSize: 14, lineHeight: 18, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18},
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  numeralSmall: createNumeralStyle(22),
  numeral: createNumeralStyle(34),
  numeralLarge: createNumeralStyle(58),
};
