import {buildRide} from '../../../test/rideRecords';
import {
  buildRace,
  buildSession,
  buildWorkout,
  getOffsetDate,
  REST_DAY,
} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {listTrainingDays} from './trainingDays';
import {buildMoveWorkoutChanges, findMissedWorkoutOffer, findMoveDate} from './workoutMove';

const date = getOffsetDate(0);
const now = new Date(`${date}T08:00`);
const buildRestDay = (dayOffset, fields) => buildSession(dayOffset, {...REST_DAY, ...fields});
const findDate = records =>
  findMoveDate({snapshot: createSnapshot([buildSession(0), ...records]), date});

it('finds the next rest day', () => {
  expect(findDate([buildSession(1), buildRestDay(2), buildRestDay(3)])).toBe(getOffsetDate(2));
});

it.each([
  ['with a ride', [buildRestDay(1), buildRide(1)]],
  ['in a taper', [buildRestDay(1, {volumeReductionPct: 40})]],
  ['two days before a race', [buildRestDay(1), buildRace(3)]],
  ['after a race', [buildRestDay(2, {restRecommendation: 'race_recovery'})]],
  ['before three training days', [buildRestDay(1), buildSession(2), buildRide(3), buildSession(4)]],
])('rejects a rest day %s', (_name, records) => {
  expect(findDate(records)).toBeNull();
});

it('exchanges the workout and the rest day', () => {
  const snapshot = createSnapshot([buildSession(0), buildRestDay(1)]);
  const changes = buildMoveWorkoutChanges({snapshot, date, targetDate: getOffsetDate(1), now});
  expect(snapshot.applyChanges(changes).listAll('sessions')).toMatchObject([
    {kind: 'rest', exercises: []},
    {kind: 'strength', focus: 'full_body'},
  ]);
});

it('ignores a repeated move', () => {
  const snapshot = createSnapshot([buildSession(0), buildRestDay(1), buildRestDay(2)]);
  const move = {date, targetDate: getOffsetDate(1), now};
  const movedSnapshot = snapshot.applyChanges(buildMoveWorkoutChanges({snapshot, ...move}));
  expect(buildMoveWorkoutChanges({snapshot: movedSnapshot, ...move})).toEqual([]);
});

describe('findMissedWorkoutOffer', () => {
  const findOffer = session =>
    findMissedWorkoutOffer(createSnapshot([session, buildRestDay(1)]), date);

  it('offers the next rest day', () => {
    expect(findOffer(buildSession(-2))).toMatchObject({
      workout: {date: getOffsetDate(-2)},
      targetDate: getOffsetDate(1),
    });
  });

  it.each([
    [0, false],
    [3, false],
    [4, true],
  ])('with the same workout planned in %i days, offers a day: %s', (dayOffset, isOffered) => {
    const snapshot = createSnapshot([buildSession(-2), buildRestDay(1), buildSession(dayOffset)]);
    expect(findMissedWorkoutOffer(snapshot, date) !== null).toBe(isOffered);
  });

  it.each([
    ['skipped', buildSession(-1, {status: 'skipped'})],
    ['the openers of a race', buildSession(-1, {kind: 'cardio', focus: 'race_openers'})],
    ['missed four days ago', buildSession(-4)],
  ])('offers nothing for a workout that was %s', (_name, session) => {
    expect(findOffer(session)).toBeNull();
  });
});

describe('when two phones move one workout to different days', () => {
  function mergeMoves(records = []) {
    const sessions = [buildSession(0), ...[1, 2, 3].map(offset => buildRestDay(offset))];
    const snapshot = createSnapshot(sessions);
    const buildMove = (dayOffset, time) =>
      buildMoveWorkoutChanges({
        snapshot,
        date,
        targetDate: getOffsetDate(dayOffset),
        now: new Date(`${date}T${time}`),
      });
    return createSnapshot([...sessions, ...records]).applyChanges([
      ...buildMove(1, '09:00'),
      ...buildMove(2, '08:00'),
    ]);
  }
  const listKinds = snapshot =>
    listTrainingDays(snapshot, date, getOffsetDate(3)).map(day => day.session.kind);

  it('keeps only the later move', () => {
    expect(listKinds(mergeMoves())).toEqual(['rest', 'strength', 'rest', 'rest']);
  });

  it('keeps only the copy that was performed', () => {
    expect(listKinds(mergeMoves([buildWorkout(2)]))).toEqual(['rest', 'rest', 'strength', 'rest']);
  });

  it('keeps one workout through a further move', () => {
    const snapshot = mergeMoves();
    const changes = buildMoveWorkoutChanges({
      snapshot,
      date: getOffsetDate(1),
      targetDate: getOffsetDate(3),
      now: new Date(`${date}T10:00`),
    });
    expect(listKinds(snapshot.applyChanges(changes))).toEqual(['rest', 'rest', 'rest', 'strength']);
  });
});
