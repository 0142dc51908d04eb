import {findRecentHeartRate} from '../connections/heartRateIntensity';
import {addDays} from '../dates';
import {getProfile} from '../profile';
import {calculateHeatFactor, MAX_SODIUM_MG_PER_HOUR, REPLACED_LOSS_RATIO} from '../rides/hydration';
import {addLocalMinutes, countLocalMinutesBetween} from '../rides/localTime';
import {getRideDate, getRideTime, isRace, isRideCounted} from '../rides/rides';
import {sortRidesByStart} from '../rides/rideSchedule';
import {sumValues} from '../statistics';
import {calculatePreRideMeal, calculateRecoveryMeal} from './carbohydrate';
import {packPeriods} from './packList';
import {listProducts} from './products';
import {calculateRidePlan, getFuelNeeds} from './ridePlan';

const PRE_RIDE_LEAD_MIN = 150;
const MAX_HOURLY_RECOVERY_GAP_MIN = 24 * 60;
const MAX_TRAINING_PIT_MIN = 180;
export const PIT = {carbsGPerHour: 30, sweatRatio: 0.5, maxFluidMlPerHour: 750};

/** Returns the wall-clock time `offsetMin` after the start of `ride` as HH:mm. */
export function getTimeAfterStart(ride, offsetMin) {
  return getRideTime({dateTime: addLocalMinutes(ride.dateTime, offsetMin)});
}

function calculateGapMin(ride, nextRide) {
  return countLocalMinutesBetween(ride.dateTime, nextRide.dateTime) - ride.plannedMin;
}

/** Returns null if the rides overlap, or if they are far apart and not both races. */
function calculatePit(ride, nextRide, {sweatRateLph, sodiumMgPerL}) {
  const durationMin = calculateGapMin(ride, nextRide);
  const isRaceDay = isRace(ride) && isRace(nextRide);
  if (durationMin <= 0 || (!isRaceDay && durationMin > MAX_TRAINING_PIT_MIN)) {
    return null;
  }
  const heatFactor = calculateHeatFactor(nextRide.tempC ?? ride.tempC ?? 0);
  const fluidMlPerHour = Math.min(
    REPLACED_LOSS_RATIO * PIT.sweatRatio * sweatRateLph * heatFactor * 1000,
    PIT.maxFluidMlPerHour,
  );
  const sodiumMgPerHour = Math.min((sodiumMgPerL * fluidMlPerHour) / 1000, MAX_SODIUM_MG_PER_HOUR);
  const scaleToPit = amountPerHour => Math.round((amountPerHour * durationMin) / 60);
  return {
    previousRideId: ride.id,
    nextRideId: nextRide.id,
    time: getTimeAfterStart(ride, ride.plannedMin),
    durationMin,
    fluidMl: scaleToPit(fluidMlPerHour),
    sodiumMg: scaleToPit(sodiumMgPerHour),
    carbsG: scaleToPit(PIT.carbsGPerHour),
  };
}

/** `rides` are those of one day, in order of start. */
function listPits(rides, profile) {
  return rides
    .slice(1)
    .map((ride, index) => calculatePit(rides[index], ride, getFuelNeeds(profile)))
    .filter(Boolean);
}

/** Returns the planned `{fluidMl, carbsG}` of the rides that count on `date` and of their pits. */
export function sumPlannedIntake({snapshot, date, today}) {
  const profile = getProfile(snapshot);
  const rides = sortRidesByStart(snapshot.listOnDate('rides', date).filter(isRideCounted));
  const plans = rides.flatMap(ride => {
    const heartRate = findRecentHeartRate({snapshot, ride, age: profile.age, today});
    return calculateRidePlan({ride, profile, heartRate}) ?? [];
  });
  const intakes = [...plans, ...listPits(rides, profile)];
  const sumField = field => sumValues(intakes.map(intake => intake[field]));
  return {fluidMl: sumField('fluidMl'), carbsG: sumField('carbsG')};
}

/**
 * Returns what to take around the rides that count on `date`, and around `rideId` if given, which
 * can be a group ride without an answer. Each `time` is HH:mm.
 *
 * - `before`: `{rideId, time, carbsG, fluidMl}` for the first ride, or null.
 * - `pits`: `[{previousRideId, nextRideId, time, durationMin, fluidMl, sodiumMg, carbsG, items}]`.
 * - `pitItems`: the items (see packPeriods) of all pits together.
 * - `after`: `{rideId, time, carbsG, proteinG, isHourly}` for the last ride, or null. With
 *   `isHourly`, the next ride is within 24 hours and `carbsG` repeats hourly for four hours.
 */
export function getDayFuel({snapshot, date, rideId}) {
  const profile = getProfile(snapshot);
  const nearbyRides = sortRidesByStart(
    snapshot
      .listBetween('rides', date, addDays(date, 2))
      .filter(ride => isRideCounted(ride) || ride.id === rideId),
  );
  const rides = nearbyRides.filter(ride => getRideDate(ride) === date);
  const [firstRide, lastRide, nextRide] = [rides[0], rides.at(-1), nearbyRides[rides.length]];
  const preRideMeal = calculatePreRideMeal(rides, profile.weightKg);
  const recoveryMeal = calculateRecoveryMeal(rides, profile.weightKg);
  const products = listProducts(snapshot.listAll('fuelProducts'));
  const {legs: pits, items: pitItems} = packPeriods(listPits(rides, profile), products);

  return {
    before: preRideMeal && {
      ...preRideMeal,
      rideId: firstRide.id,
      time: getTimeAfterStart(firstRide, -PRE_RIDE_LEAD_MIN),
    },
    pits,
    pitItems,
    after: recoveryMeal && {
      ...recoveryMeal,
      rideId: lastRide.id,
      time: getTimeAfterStart(lastRide, lastRide.plannedMin),
      isHourly:
        Boolean(nextRide) && calculateGapMin(lastRide, nextRide) <= MAX_HOURLY_RECOVERY_GAP_MIN,
    },
  };
}
