import {createRiderSnapshot, LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {buildRace, buildSession, buildWorkout, getOffsetDate} from '../../../test/trainingRecords';
import {getTrainingDay} from './trainingDays';
import {buildWorkoutDeleteChanges, buildWorkoutUpdateChanges} from './workoutChanges';
import {findWorkoutConflict} from './workoutLimits';

const date = getOffsetDate(0);
const buildSessions = dayOffsets => dayOffsets.map(dayOffset => buildSession(dayOffset));

function createState(records) {
  const snapshot = createRiderSnapshot(records);
  return {snapshot, workout: getTrainingDay(snapshot, date).workout};
}

it.each([
  ['a third day in a row', null, buildSessions([-1, 1])],
  ['a fourth day in a row', 'consecutive_days', buildSessions([-1, 1, 2])],
  [
    'a fourth with a ride day',
    'consecutive_days',
    [...buildSessions([1, 2]), buildSession(3, LONG_RIDE_DAY)],
  ],
  ['a sixth day in seven', 'weekly_limit', buildSessions([-2, -1, 2, 3, 4])],
  ['two days before a training race', 'race_eve', [buildRace(2, {priority: 'tertiary'})]],
  ['five days before a race', 'taper', [buildRace(5)]],
  ['the day after a race', 'race_recovery', [buildRace(-1)]],
  ['two days after a race', null, [buildRace(-2)]],
  ['two days after four hours of racing', 'race_recovery', [buildRace(-2, {plannedMin: 240})]],
  [
    'three days after three race days',
    'race_recovery',
    [buildRace(-5), buildRace(-4), buildRace(-3)],
  ],
])('full strength work on %s has the conflict %s', (_name, expectedConflict, records) => {
  expect(findWorkoutConflict({...createState([buildSession(0), ...records]), date})).toBe(
    expectedConflict,
  );
});

it.each([
  ['consecutive_days', buildSessions([-1, 1, 2, 3])],
  ['race_eve', [buildRace(1)]],
])('refuses to put back a skipped workout with the code %s', (code, records) => {
  const state = createState([buildSession(0, {status: 'skipped'}), ...records]);
  expect(() => buildWorkoutUpdateChanges({...state, fields: {status: 'planned'}})).toThrow(
    expect.objectContaining({code}),
  );
});

it('skips the session of a strength workout that is discarded on the eve of a race', () => {
  const state = createState([buildSession(0), buildWorkout(0, {status: 'started'}), buildRace(1)]);
  const snapshot = state.snapshot.applyChanges(buildWorkoutDeleteChanges(state));
  expect(getTrainingDay(snapshot, date).workout.status).toBe('skipped');
});
