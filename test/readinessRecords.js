// Builders for the `{collection, id, fields}` records that scores and targets are derived from.

export const OPTIMAL_READINGS = {sleepHours: 8, sleepQuality: 5, soreness: 1};

export function buildCheckIn(date, slot, readings) {
  const fields = {date, slot, source: 'manual', ...readings};
  return {collection: 'checkIns', id: `${date}:${slot}`, fields};
}

export function buildDrink(date, volumeMl) {
  return {collection: 'drinks', id: `drink-${date}-${volumeMl}`, fields: {date, volumeMl}};
}

export function buildMeal(date, kcal) {
  const macros = {proteinG: 0, carbsG: 0, fatG: 0};
  const fields = {date, meal: 'dinner', name: 'Dinner', source: 'manual', kcal, ...macros};
  return {collection: 'foodEntries', id: `meal-${date}-${kcal}`, fields};
}

export function buildWeightEntry(date, kg) {
  return {collection: 'weightEntries', id: date, fields: {date, kg}};
}
