import {addDays, getWeekStart, listDates} from '../dates';
import {listRideEvents} from '../events/events';
import {
  getRideDate,
  getRideDurationMin,
  isRace,
  isRideCounted,
  summarizeRides,
} from '../rides/rides';
import {sortRidesByStart} from '../rides/rideSchedule';
import {getEasyRideSession} from '../season/easyRideSession';
import {listInjuredAreas} from '../season/injuries';
import {sumValues} from '../statistics';
import {getSessionWorkoutId, getWorkout, isDuplicateMove, isPerformed} from './performedWorkouts';
import {getWorkoutDurationMin, isWorkout} from './workouts';

const COUNTDOWN_DAY_COUNT = 365;

export function listCountedRides(snapshot, startDate, endDate) {
  return sortRidesByStart(snapshot.listBetween('rides', startDate, endDate).filter(isRideCounted));
}

/** Returns the stored session, or the rest day or easy ride that an injury or a move makes of it. */
function findDaySession(snapshot, date, sessionWorkout) {
  const session = snapshot.getRecord('sessions', date);
  if (!session || sessionWorkout) {
    return session;
  }
  const restFields = {date, planId: session.planId, kind: 'rest'};
  const isRidersOwnRide = session.kind === 'ride' && !session.rideSession;
  const injuredAreas = listInjuredAreas(snapshot, date);
  if (injuredAreas.includes('head') && !isRidersOwnRide) {
    return {...restFields, restReason: 'head_injury'};
  }
  if (injuredAreas.length > 0 && session.rideSession) {
    return {...session, rideSession: getEasyRideSession(session.rideSession)};
  }
  if (isDuplicateMove(snapshot, session)) {
    return {...restFields, restRecommendation: 'sleep_and_nutrition'};
  }
  return isWorkout(session) ? {...restFields, restReason: 'injury'} : session;
}

/**
 * Returns `{date, session, rideSession, rides, events, sessionWorkout, workouts, workout}`.
 *
 * - `rideSession` is the plan's suggestion, until the rider plans or cancels a ride on `date`.
 * - `events` group those of `rides` that are their parts.
 * - `sessionWorkout` is the session's workout, which may have been performed on another day.
 * - `workouts` take place on `date`. A ride displaces a planned one, never one that is started.
 * - `workout` is the one of them that represents the day. Training logged by duration is never it.
 */
export function getTrainingDay(snapshot, date) {
  const rides = listCountedRides(snapshot, date, date);
  const sessionWorkout = getWorkout(snapshot, getSessionWorkoutId(date));
  const session = findDaySession(snapshot, date, sessionWorkout);
  const isCancelled = snapshot.listOnDate('rides', date).some(ride => ride.status === 'cancelled');
  const isOpenRideDay = session?.kind === 'ride' && rides.length === 0 && !isCancelled;
  const rideSession = isOpenRideDay ? session.rideSession : undefined;
  const isDisplaced = rides.length > 0 && ['planned', 'skipped'].includes(sessionWorkout?.status);
  const workouts = [
    ...(sessionWorkout?.date === date && !isDisplaced ? [sessionWorkout] : []),
    ...snapshot
      .listOnDate('workouts', date)
      .filter(({id}) => id !== sessionWorkout?.id)
      .map(({id}) => getWorkout(snapshot, id)),
  ];
  const workout = workouts.find(({exercises}) => exercises.length > 0);
  const events = listRideEvents(snapshot, rides);
  return {date, session, rideSession, rides, events, sessionWorkout, workouts, workout};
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
export function getDayDurationMin({workouts, rides, rideSession}) {
  const activeWorkouts = workouts.filter(workout => workout.status !== 'skipped');
  return sumDurationsMin(activeWorkouts, rides) + (rideSession?.durationMin ?? 0);
}

/** `rideCount` and `durationMin` cover only what was completed. */
export function summarizeDays(days) {
  const workouts = days.flatMap(day => day.workouts);
  const doneWorkouts = workouts.filter(isPerformed);
  const rides = days.flatMap(day => day.rides).filter(ride => ride.status === 'completed');
  return {
    workoutCount: workouts.length,
    doneCount: doneWorkouts.length,
    rideCount: summarizeRides(rides).rideCount,
    durationMin: sumDurationsMin(doneWorkouts, rides),
  };
}

/** `dates` are ascending. */
function listWeekStarts(dates, today) {
  const weekStarts = [];
  let nextWeekStart = '';
  dates.forEach(date => {
    if (date >= nextWeekStart && date <= today) {
      weekStarts.push(getWeekStart(date));
      nextWeekStart = addDays(weekStarts.at(-1), 7);
    }
  });
  return weekStarts;
}

/** Lists the Monday of every week up to `today` with a session, workout or ride, latest first. */
export function listTrainingWeekStarts(snapshot, today) {
  const weekStarts = [
    snapshot.listAll('sessions').map(session => session.date),
    snapshot.listAll('workouts').map(workout => workout.date),
    snapshot.listAll('rides').filter(isRideCounted).map(getRideDate),
  ].flatMap(dates => listWeekStarts(dates, today));
  return [...new Set(weekStarts)].sort().reverse();
}

/** Lists the days of the week from `weekStart`, up to `today`. */
export function listElapsedWeekDays(snapshot, weekStart, today) {
  return listTrainingDays(snapshot, weekStart, addDays(weekStart, 6)).filter(
    day => day.date <= today,
  );
}
