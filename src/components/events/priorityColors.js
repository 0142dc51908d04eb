export const PRIORITY_COLORS = {primary: 'warning', secondary: 'accentText'};
