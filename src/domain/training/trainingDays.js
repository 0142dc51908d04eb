import {addDays, getWeekStart, listDates} from '../dates';
import {getRideDurationMin, isRideCounted} from '../rides/rides';
import {sortRidesByStart} from '../rides/rideSchedule';
import {sumValues} from '../statistics';
import {getWorkoutDurationMin, isWorkout} from './workouts';

const COUNTDOWN_DAY_COUNT = 365;

export const isRace = ride => ride.type === 'race';

export function listCountedRides(snapshot, startDate, endDate) {
  return sortRidesByStart(snapshot.listBetween('rides', startDate, endDate).filter(isRideCounted));
}

/**
 * Returns `{date, session, rides, workout}`. A ride added after the plan was generated displaces
 * that day's workout, unless the workout is done.
 */
export function getTrainingDay(snapshot, date) {
  const session = snapshot.getRecord('sessions', date);
  const rides = listCountedRides(snapshot, date, date);
  const hasWorkout = isWorkout(session) && (rides.length === 0 || session.status === 'done');
  return {date, session, rides, workout: hasWorkout ? session : undefined};
}

export function listTrainingDays(snapshot, startDate, endDate) {
  return listDates(startDate, endDate).map(date => getTrainingDay(snapshot, date));
}

export function findNextRace(snapshot, today) {
  return listCountedRides(snapshot, today, addDays(today, COUNTDOWN_DAY_COUNT)).find(
    ride => isRace(ride) && ride.status === 'planned',
  );
}

function sumDurationsMin(workouts, rides) {
  return sumValues([...workouts.map(getWorkoutDurationMin), ...rides.map(getRideDurationMin)]);
}

/** Returns the minutes of riding and training on a day, planned or done. */
export function getDayDurationMin({workout, rides}) {
  return sumDurationsMin(workout && workout.status !== 'skipped' ? [workout] : [], rides);
}

/** `rideCount` and `durationMin` cover only what was completed. */
export function summarizeDays(days) {
  const workouts = days.map(day => day.workout).filter(Boolean);
  const doneWorkouts = workouts.filter(workout => workout.status === 'done');
  const rides = days.flatMap(day => day.rides).filter(ride => ride.status === 'completed');
  return {
    workoutCount: workouts.length,
    doneCount: doneWorkouts.length,
    rideCount: rides.length,
    durationMin: sumDurationsMin(doneWorkouts, rides),
  };
}

/** Lists the Monday of every week with a session before `today`, the latest first. */
export function listPastWeekStarts(sessions, today) {
  const weekStarts = [];
  let nextWeekStart = '';
  sessions.forEach(({date}) => {
    if (date >= nextWeekStart && date < today) {
      weekStarts.push(getWeekStart(date));
      nextWeekStart = addDays(weekStarts.at(-1), 7);
    }
  });
  return weekStarts.reverse();
}

/** Lists the days of the week from `weekStart`, up to `today`. */
export function listElapsedWeekDays(snapshot, weekStart, today) {
  return listTrainingDays(snapshot, weekStart, addDays(weekStart, 6)).filter(
    day => day.date <= today,
  );
}
