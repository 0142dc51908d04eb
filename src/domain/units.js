// Records are metric. A unit converts for display and entry only; converted values are stored
// unrounded so that they read back as typed.

export function createUnit(symbol, {metricPerUnit = 1, offset = 0, decimals = 0, ...options} = {}) {
  return {
    symbol,
    decimals,
    ...options,
    toDisplay: metricValue => metricValue / metricPerUnit + offset,
    toMetric: displayValue => (displayValue - offset) * metricPerUnit,
  };
}

export const ML_PER_FLUID_OUNCE = 29.5735295625;
const FLUID_OUNCE = createUnit('fl\u00A0oz', {metricPerUnit: ML_PER_FLUID_OUNCE});

/** Units that are the same in both systems. */
export const FIXED_UNITS = {
  count: createUnit('', {allowsThousands: true}),
  percent: createUnit('%'),
  bpm: createUnit('bpm'),
  kcal: createUnit('kcal', {allowsThousands: true}),
  grams: createUnit('g', {allowsThousands: true}),
  milligrams: createUnit('mg', {allowsThousands: true}),
  milligramsPerLitre: createUnit('mg/L', {allowsThousands: true}),
  gramsPerHour: createUnit('g/h'),
  minutes: createUnit('min', {allowsThousands: true, minutesPerUnit: 1}),
  hours: createUnit('h', {decimals: 2, minutesPerUnit: 60}),
};

const UNIT_SYSTEMS = {
  metric: {
    ...FIXED_UNITS,
    system: 'metric',
    weight: createUnit('kg', {decimals: 1}),
    height: createUnit('cm'),
    temperature: createUnit('°C'),
    distance: createUnit('km', {decimals: 1}),
    elevation: createUnit('m', {allowsThousands: true}),
    volume: createUnit('ml', {allowsThousands: true}),
    largeVolume: createUnit('L', {metricPerUnit: 1000, decimals: 1}),
    sweatRate: createUnit('L/h', {decimals: 1}),
  },
  imperial: {
    ...FIXED_UNITS,
    system: 'imperial',
    weight: createUnit('lb', {metricPerUnit: 0.45359237, decimals: 1}),
    height: createUnit('in', {metricPerUnit: 2.54}),
    temperature: createUnit('°F', {metricPerUnit: 5 / 9, offset: 32}),
    distance: createUnit('mi', {metricPerUnit: 1.609344, decimals: 1}),
    elevation: createUnit('ft', {metricPerUnit: 0.3048, allowsThousands: true}),
    volume: FLUID_OUNCE,
    largeVolume: FLUID_OUNCE,
    sweatRate: createUnit('fl\u00A0oz/h', {metricPerUnit: ML_PER_FLUID_OUNCE / 1000}),
  },
};

/** The step of a weigh-in's stepper, in each system's weight unit. */
export const WEIGHT_STEPS = {metric: 0.1, imperial: 0.2};

export function getUnits(unitSystem) {
  return UNIT_SYSTEMS[unitSystem] ?? UNIT_SYSTEMS.metric;
}

export function roundToDecimals(value, decimals) {
  const factor = 10 ** decimals;
  return Math.round(value * factor) / factor;
}
