// Builders for the `{collection, id, fields}` records that scores and targets are derived from.
import {buildRide} from './rideRecords';

export const OPTIMAL_READINGS = {sleepHours: 8, sleepQuality: 5, soreness: 1};

export function buildCheckIn(date, slot, readings) {
  const fields = {date, slot, source: 'manual', ...readings};
  return {collection: 'checkIns', id: `${date}:${slot}`, fields};
}

export function buildDrink(date, volumeMl, time = '06:00') {
  const fields = {date, volumeMl, loggedAt: new Date(`${date}T${time}`).toISOString()};
  return {collection: 'drinks', id: `drink-${date}-${time}-${volumeMl}`, fields};
}

export function buildMeal(date, kcal) {
  const macros = {proteinG: 0, carbsG: 0, fatG: 0};
  const fields = {date, meal: 'dinner', name: 'Dinner', source: 'manual', kcal, ...macros};
  return {collection: 'foodEntries', id: `meal-${date}-${kcal}`, fields};
}

export function buildWeightEntry(date, kg) {
  return {collection: 'weightEntries', id: date, fields: {date, kg}};
}

/** Builds a completed ride at effort 6, `dayOffset` days from today. */
export function buildRideWithLoad(dayOffset, load) {
  return buildRide(dayOffset, {status: 'completed', effort: 6, durationMin: load / 6});
}
