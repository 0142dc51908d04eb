// Training that the rider logs by duration, without exercises.
import {buildCreateChange} from '../records/recordChanges';
import {getWorkout} from './performedWorkouts';
import {buildWorkoutUpdateChanges} from './workoutChanges';

const KIND_BY_ACTIVITY = {
  run: 'cardio',
  bicycle: 'cardio',
  walk: 'cardio',
  swim: 'cardio',
  gym: 'strength',
  stretching: 'mobility',
  other: 'cardio',
};

export const ACTIVITIES = Object.keys(KIND_BY_ACTIVITY);

/** Logs `{date, activity, durationMin, effort}`, or corrects those `fields` of any done workout. */
export function buildLoggedTrainingChanges({snapshot, workoutId, fields}) {
  const workout = getWorkout(snapshot, workoutId);
  const kind = KIND_BY_ACTIVITY[fields.activity] ?? workout.kind;
  const doneFields = {...fields, kind, status: 'done'};
  return workout
    ? buildWorkoutUpdateChanges({snapshot, workout, fields: doneFields})
    : [buildCreateChange('workouts', workoutId, {...doneFields, exercises: []})];
}
