import {buildRide} from '../../../test/rideRecords';
import {buildRace, buildSession, getOffsetDate} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {
  findNextRace,
  getTrainingDay,
  listTrainingDays,
  listTrainingWeekStarts,
  summarizeDays,
} from './trainingDays';

const today = getOffsetDate(0);

it('replaces a planned workout with a ride on the same day', () => {
  const snapshot = createSnapshot([buildSession(0), buildRide(0)]);
  expect(getTrainingDay(snapshot, today).workout).toBeUndefined();
});

it('keeps a done workout beside a ride on the same day', () => {
  const snapshot = createSnapshot([buildSession(0, {status: 'done'}), buildRide(0)]);
  expect(getTrainingDay(snapshot, today).workout).toMatchObject({kind: 'strength'});
});

it('finds the next race that is not cancelled', () => {
  const snapshot = createSnapshot([
    buildRide(1),
    buildRace(2, {status: 'cancelled'}),
    buildRace(40, {name: 'Wolf Creek'}),
  ]);
  expect(findNextRace(snapshot, today).name).toBe('Wolf Creek');
});

it('sums the duration of completed workouts and rides only', () => {
  const snapshot = createSnapshot([
    buildSession(-3, {status: 'done', durationMin: 35}),
    buildSession(-2, {status: 'skipped'}),
    buildRide(-1, {status: 'completed', durationMin: 100}),
    buildRide(0),
  ]);
  expect(summarizeDays(listTrainingDays(snapshot, getOffsetDate(-3), today))).toEqual({
    workoutCount: 2,
    doneCount: 1,
    rideCount: 1,
    durationMin: 135,
  });
});

it('lists the weeks up to today that have a session or a workout, the latest first', () => {
  const buildRecord = (collection, date) => ({collection, id: date, fields: {date}});
  const snapshot = createSnapshot([
    ...['2027-05-04', '2027-05-09', '2027-06-21'].map(date => buildRecord('sessions', date)),
    buildRecord('workouts', '2027-06-14'),
  ]);
  expect(listTrainingWeekStarts(snapshot, '2027-06-14')).toEqual(['2027-06-14', '2027-05-03']);
});
