export const INTAKE_COLORS = {
  fluidMl: 'hydration',
  carbsG: 'nutrition',
  sodiumMg: 'fat',
  potassiumMg: 'sleep',
  magnesiumMg: 'recovery',
};

/** `field` is a key of INTAKE_COLORS. */
export function getIntakeUnit(field, units) {
  return {fluidMl: units.volume, carbsG: units.grams}[field] ?? units.milligrams;
}
