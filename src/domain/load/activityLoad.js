// An activity is a ride or a workout that took place: `{date, durationMin, effort, isEffortRated,
// load}` with its `ride` or `workout`. Load is effort × minutes (session RPE, Foster 2001).
import {getRiddenIntensity} from '../connections/heartRateIntensity';
import {getProfile} from '../profile';
import {getRideDate, getRideDurationMin, isRideCompletedAndCounted} from '../rides/rides';
import {sumValues} from '../statistics';
import {listPerformedWorkouts} from '../training/performedWorkouts';

export const EFFORTS_BY_INTENSITY = {1: 2, 2: 3, 3: 5, 4: 7, 5: 9};
export const EFFORTS_BY_WORKOUT_KIND = {strength: 6, cardio: 4, mobility: 2};
const INTERVAL_FOCUSES = ['intervals', 'race_simulation'];
export const INTERVAL_EFFORT = 7;
// For an intensity or a workout kind from a newer release.
const FALLBACK_EFFORT = 5;

export function isIntervalWorkout(workout) {
  return workout.kind === 'cardio' && INTERVAL_FOCUSES.includes(workout.focus);
}

function estimateWorkoutEffort(workout) {
  return isIntervalWorkout(workout) ? INTERVAL_EFFORT : EFFORTS_BY_WORKOUT_KIND[workout.kind];
}

function createActivity({ratedEffort, estimatedEffort, ...fields}) {
  const effort = ratedEffort ?? estimatedEffort ?? FALLBACK_EFFORT;
  const load = Math.round(effort * fields.durationMin);
  return {...fields, effort, isEffortRated: ratedEffort != null, load};
}

/** Lists the activities from `startDate` to `endDate`, oldest first. */
export function listActivities(snapshot, startDate, endDate) {
  const {age} = getProfile(snapshot);
  const rides = snapshot
    .listBetween('rides', startDate, endDate)
    .filter(isRideCompletedAndCounted)
    .map(ride =>
      createActivity({
        ride,
        date: getRideDate(ride),
        durationMin: getRideDurationMin(ride),
        ratedEffort: ride.effort,
        estimatedEffort: EFFORTS_BY_INTENSITY[getRiddenIntensity(ride, age)],
      }),
    );
  const workouts = listPerformedWorkouts(snapshot, startDate, endDate).map(workout =>
    createActivity({
      workout,
      date: workout.date,
      durationMin: workout.durationMin,
      ratedEffort: workout.effort,
      estimatedEffort: estimateWorkoutEffort(workout),
    }),
  );
  return [...rides, ...workouts].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
}

export function sumLoads(activities) {
  return sumValues(activities.map(activity => activity.load));
}
