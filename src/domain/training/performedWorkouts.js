// A `workouts` record is training that the rider started or did. One that performs a planned
// session has that session's date in its id, so two phones that both mark it done share one record.
import {getWorkoutDurationMin, isWorkout} from './workouts';

const SESSION_ID_PREFIX = 'session:';

export function getSessionWorkoutId(sessionDate) {
  return SESSION_ID_PREFIX + sessionDate;
}

/** Format 1 has no `workouts`: it marks the session itself as done. */
function listDoneSessions(snapshot, startDate, endDate) {
  return snapshot
    .listBetween('sessions', startDate, endDate)
    .filter(session => session.status === 'done' && isWorkout(session))
    .map(session => ({
      ...session,
      id: getSessionWorkoutId(session.date),
      durationMin: getWorkoutDurationMin(session),
    }))
    .filter(({id}) => !snapshot.getRecord('workouts', id));
}

/**
 * Lists the training that took place, oldest first, as `{id, date, kind, durationMin, focus?,
 * activity?, effort?}`. An unfinished workout counts from its first set, with its minutes so far.
 */
export function listPerformedWorkouts(snapshot, startDate, endDate) {
  return [
    ...snapshot.listBetween('workouts', startDate, endDate).filter(workout => workout.durationMin),
    ...listDoneSessions(snapshot, startDate, endDate),
  ].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
