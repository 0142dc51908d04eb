import {createInjuryRecord} from '../../../dev/history/season';
import {createRiderSnapshot, LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {buildSession, buildWorkout, getOffsetDate, SQUATS} from '../../../test/trainingRecords';
import {listSimilarEntries} from '../training/exercises';
import {getTrainingDay} from '../training/trainingDays';
import {buildInjuryEndChanges, buildInjuryStartChanges, listInjuredAreas} from './injuries';

const today = getOffsetDate(0);
const getDay = records => getTrainingDay(createRiderSnapshot(records), today);
const listExerciseIds = records =>
  getDay(records).workout.exercises.map(({exerciseId}) => exerciseId);
const applyBuilder = (snapshot, buildChanges) =>
  snapshot.applyChanges(buildChanges({snapshot, area: 'knee', today}));

it('removes the exercises that load an injury from a planned workout', () => {
  expect(listExerciseIds([buildSession(0), createInjuryRecord('knee', today)])).toEqual(['plank']);
});

it('restores the exercises on the day that the injury ends', () => {
  const injury = createInjuryRecord('knee', getOffsetDate(-9), today);
  expect(listExerciseIds([buildSession(0), injury])).toEqual(['bodyweight_squat', 'plank']);
});

it('leaves a performed workout whole', () => {
  expect(listExerciseIds([buildWorkout(0), createInjuryRecord('head', today)])).toEqual([
    'bodyweight_squat',
    'plank',
  ]);
});

it('rests when no main exercise is left', () => {
  const records = [buildSession(0, {exercises: [SQUATS]}), createInjuryRecord('knee', today)];
  expect(getDay(records)).toMatchObject({
    workouts: [],
    session: {kind: 'rest', restReason: 'injury'},
  });
});

it.each([
  ['workout', {}],
  ['ride session', LONG_RIDE_DAY],
])('a head injury stops a %s', (_name, fields) => {
  expect(getDay([buildSession(0, fields), createInjuryRecord('head', today)])).toMatchObject({
    workouts: [],
    rideSession: undefined,
    session: {kind: 'rest', restReason: 'head_injury'},
  });
});

it('makes a ride session an easy hour without a new plan', () => {
  const records = [buildSession(0, LONG_RIDE_DAY), createInjuryRecord('knee', today)];
  expect(getDay(records).rideSession).toMatchObject({
    focus: 'easy_ride',
    durationMin: 60,
    intensity: 2,
  });
});

it('restores a ride session on the day that the injury ends', () => {
  const injury = createInjuryRecord('knee', getOffsetDate(-9), today);
  expect(getDay([buildSession(0, LONG_RIDE_DAY), injury]).rideSession).toEqual(
    LONG_RIDE_DAY.rideSession,
  );
});

it('offers no swap that loads an injury', () => {
  const entries = listSimilarEntries({
    exercises: [SQUATS],
    exerciseId: 'bodyweight_squat',
    injuredAreas: ['knee'],
  });
  expect(entries.map(entry => entry.id)).toContain('glute_bridge');
  expect(entries.flatMap(entry => entry.loadedAreas)).not.toContain('knee');
});

it('ends an injury that two phones have started', () => {
  const snapshot = createRiderSnapshot(
    [-2, -1].map(offset => createInjuryRecord('knee', getOffsetDate(offset))),
  );
  expect(listInjuredAreas(applyBuilder(snapshot, buildInjuryEndChanges), today)).toEqual([]);
});

it('starts an injury again on the day that it ended', () => {
  const builders = [buildInjuryStartChanges, buildInjuryEndChanges, buildInjuryStartChanges];
  expect(listInjuredAreas(builders.reduce(applyBuilder, createRiderSnapshot([])), today)).toEqual([
    'knee',
  ]);
});
