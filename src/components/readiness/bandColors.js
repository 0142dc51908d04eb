export const BAND_COLORS = {push: 'positive', steady: 'warning', back_off: 'danger'};
