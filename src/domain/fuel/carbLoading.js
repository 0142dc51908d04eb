// Carbohydrate loading moves energy from the target of a race day to that of the loading day.
// `carbLoadKcal` is positive on the loading day and negative on the race day.
import {addDays} from '../dates';
import {listRideEvents} from '../events/events';
import {KCAL_PER_G} from '../food/nutrients';
import {calculateRideKcal} from '../food/targets';
import {isIllOnDate} from '../readiness/illness';
import {getRideDate, isRace, isRideCounted} from '../rides/rides';
import {hasHeadInjury} from '../season/injuries';
import {clamp} from '../statistics';

export const LONG_RACE_MIN = 90;
export const CARBS_G_PER_KG = 8;
const MAX_RACE_ENERGY_RATIO = 0.5;
const MAX_EVENT_DAY_COUNT = 30;

const isCountedRace = ride => isRace(ride) && isRideCounted(ride);

/** Lists the parts of the event of `race`, or `race` alone. It reads no old months, unlike findEvent. */
function listRaceParts(snapshot, race) {
  if (!race.eventId) {
    return [race];
  }
  const date = getRideDate(race);
  const rides = snapshot.listBetween(
    'rides',
    addDays(date, -MAX_EVENT_DAY_COUNT),
    addDays(date, MAX_EVENT_DAY_COUNT),
  );
  return listRideEvents(snapshot, rides).find(event => event.id === race.eventId)?.parts ?? [race];
}

/** Returns the day before `race`, or before the first day of its event. */
function getLoadingDate(snapshot, race) {
  return addDays(getRideDate(listRaceParts(snapshot, race)[0]), -1);
}

/**
 * Returns the long race for which `date` is the loading day, preferring one the rider loads for.
 * Illness or a head injury on `date` rules out the start, and so the loading.
 */
export function findCarbLoadRace(snapshot, date) {
  if (snapshot.listOnDate('rides', date).some(isCountedRace)) {
    return undefined;
  }
  const races = snapshot
    .listOnDate('rides', addDays(date, 1))
    .filter(ride => isRace(ride) && getLoadingDate(snapshot, ride) === date)
    .flatMap(race => listRaceParts(snapshot, race))
    .filter(race => isCountedRace(race) && race.plannedMin > LONG_RACE_MIN);
  if (races.length === 0 || isIllOnDate(snapshot, date) || hasHeadInjury(snapshot, date)) {
    return undefined;
  }
  return races.find(race => race.isCarbLoading) ?? races[0];
}

/** Returns the energy that raises the carbohydrate of the unloaded `targets` to 8 g/kg. */
export function calculateCarbLoadKcal(targets, {plannedMin, intensity}) {
  const maxCarbsG = Math.floor(
    (MAX_RACE_ENERGY_RATIO * calculateRideKcal({plannedMin, intensity})) / KCAL_PER_G.carbsG,
  );
  const missingCarbsG = Math.round(CARBS_G_PER_KG * targets.weightKg) - targets.carbsG;
  return KCAL_PER_G.carbsG * clamp(missingCarbsG, 0, maxCarbsG);
}

/** Returns the loading day of a race on `date` that the rider loads for, or undefined. */
export function findCarbLoadDate(snapshot, date) {
  const race = snapshot.listOnDate('rides', date).find(ride => ride.isCarbLoading);
  return race && getLoadingDate(snapshot, race);
}

export function addCarbLoad(targets, carbLoadKcal) {
  return {
    ...targets,
    kcal: targets.kcal + carbLoadKcal,
    carbsG: Math.max(0, targets.carbsG + Math.round(carbLoadKcal / KCAL_PER_G.carbsG)),
    carbLoadKcal: carbLoadKcal || null,
  };
}
