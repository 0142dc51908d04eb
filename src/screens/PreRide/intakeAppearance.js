export const INTAKE_COLORS = {
  fluidMl: 'hydration',
  sodiumMg: 'nutrition',
  potassiumMg: 'sleep',
  magnesiumMg: 'recovery',
};

export function getIntakeUnit(field, units) {
  return field === 'fluidMl' ? units.volume : units.milligrams;
}
