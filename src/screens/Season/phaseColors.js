export const PHASE_COLORS = {base: 'hydration', build: 'accentText', peak: 'fat', race: 'ride'};
