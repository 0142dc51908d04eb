// The rides and races that a plan is generated from, and how its races have changed since.
import {addDays} from '../dates';
import {getRacePriority} from '../events/racePriorities';
import fieldBounds from '../fieldBounds.json';
import {getRideDate, getRideDurationMin, isRace, isRideCounted} from '../rides/rides';
import {clamp} from '../statistics';
import {findNextRace, listCountedRides} from './trainingDays';

// Five race days are followed by five rest days.
const PREVIOUS_RIDE_DAY_COUNT = 10;
// One long race is followed by two rest days.
const RECENT_RACE_DAY_COUNT = 2;
// A plan has at most eight days, and a race up to seven days after its end still tapers it.
const MAX_RACE_DAY_OFFSET = 14;

function listPlanRides(snapshot, startDate) {
  const firstDate = addDays(startDate, -PREVIOUS_RIDE_DAY_COUNT);
  return listCountedRides(snapshot, firstDate, addDays(startDate, MAX_RACE_DAY_OFFSET));
}

export function clampRideMin(durationMin) {
  const {min, max} = fieldBounds.PlanRide.plannedMin;
  return clamp(Math.round(durationMin), min, max);
}

/** Returns the `rides` of POST /ai/plan. Strava's policy bars its durations from a model's prompt. */
export function listRequestRides(snapshot, today) {
  return listPlanRides(snapshot, today).map(({stravaActivity, ...ride}) => ({
    date: getRideDate(ride),
    type: ride.type,
    priority: isRace(ride) ? getRacePriority(snapshot, ride) : undefined,
    plannedMin: clampRideMin(getRideDurationMin(ride)),
  }));
}

export function getPlanRaceFields(snapshot, request) {
  const raceDates = [...new Set(request.rides.filter(isRace).map(ride => ride.date))];
  const nextRace = findNextRace(snapshot, request.startDate);
  return {
    raceDates,
    raceId: nextRace && raceDates.includes(getRideDate(nextRace)) ? nextRace.id : null,
    races: listPlanRides(snapshot, request.startDate)
      .filter(isRace)
      .map(race => ({rideId: race.id, priority: getRacePriority(snapshot, race) ?? null})),
  };
}

function hasPostponedRace({snapshot, plan, lastDate}) {
  const rideIds = [plan.raceId, ...(plan.races ?? []).map(race => race.rideId)];
  return rideIds
    .filter(Boolean)
    .map(rideId => snapshot.getRecord('rides', rideId))
    .some(ride => ride && isRace(ride) && isRideCounted(ride) && getRideDate(ride) > lastDate);
}

function hasPriorityChanged({snapshot, plan, race}) {
  const planRace = plan.races?.find(({rideId}) => rideId === race.id);
  return planRace && (planRace.priority ?? undefined) !== getRacePriority(snapshot, race);
}

/** Returns 'race_added', 'race_moved', 'race_removed', 'priority_changed' or null. */
export function getRaceChange({snapshot, plan, today}) {
  const firstDate = addDays(today, -RECENT_RACE_DAY_COUNT);
  const lastDate = addDays(plan.weekStart, MAX_RACE_DAY_OFFSET);
  const races = listCountedRides(snapshot, firstDate, lastDate).filter(isRace);
  const currentDates = races.map(getRideDate);
  const plannedDates = plan.raceDates?.filter(date => date >= firstDate) ?? currentDates;
  const isAdded = currentDates.some(date => !plannedDates.includes(date));
  if (plannedDates.some(date => !currentDates.includes(date))) {
    return isAdded || hasPostponedRace({snapshot, plan, lastDate}) ? 'race_moved' : 'race_removed';
  }
  if (isAdded) {
    return 'race_added';
  }
  return races.some(race => hasPriorityChanged({snapshot, plan, race})) ? 'priority_changed' : null;
}
