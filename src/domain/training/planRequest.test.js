import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {createInjuryRecord} from '../../../dev/history/season';
import {buildMotoDay} from '../../../test/eventRecords';
import {buildRide} from '../../../test/rideRecords';
import {createRiderSnapshot, LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {
  buildRace,
  buildSession,
  buildWorkout,
  getOffsetDate,
  REST_DAY,
} from '../../../test/trainingRecords';
import {buildPlanRequest} from './planRequest';

const today = getOffsetDate(0);

describe('buildPlanRequest', () => {
  const buildRequest = records => buildPlanRequest({snapshot: createRiderSnapshot(records), today});

  it('lists rides without any value from Strava', () => {
    const stravaActivity = {avgHr: 150, durationMin: 133};
    expect(buildRequest([buildRide(-3, {status: 'completed', stravaActivity})]).rides).toEqual([
      {date: getOffsetDate(-3), type: 'training', plannedMin: 120},
    ]);
  });

  it('omits cancelled rides and unanswered group rides', () => {
    const rides = [buildRide(1, {status: 'cancelled'}), buildRide(2, {groupRideId: 'ride-1'})];
    expect(buildRequest(rides).rides).toEqual([]);
  });

  it('includes a race seven days after the last day of the plan', () => {
    expect(buildRequest([buildRace(13)]).rides).toMatchObject([
      {date: getOffsetDate(13), type: 'race'},
    ]);
  });

  it('reports a skipped previous day as rest, and an unmarked one as trained', () => {
    const {previousDays} = buildRequest([
      buildSession(-4, LONG_RIDE_DAY),
      buildSession(-3, {status: 'done'}),
      buildSession(-2, {status: 'skipped'}),
      buildSession(-1, {kind: 'cardio'}),
    ]);
    expect(previousDays.map(day => day.kind)).toEqual([
      'rest',
      'rest',
      'ride',
      'strength',
      'rest',
      'cardio',
    ]);
  });

  it('reports a finished workout with its focus, so that it is not planned again', () => {
    expect(buildRequest([buildSession(0), buildWorkout(0), buildSession(1)])).toMatchObject({
      keptDays: [{date: today, kind: 'strength'}],
      keptWorkouts: [],
      recentWorkouts: [
        {date: today, focus: 'full_body', exerciseIds: ['bodyweight_squat', 'plank']},
      ],
    });
  });

  it.each([
    ['skipped', [buildSession(0, {status: 'skipped'})]],
    ['started', [buildSession(0), buildWorkout(0, {status: 'started', durationMin: null})]],
    ['edited', [buildSession(0, {isEdited: true})]],
    ['lightened', [buildSession(0, {isLighter: true})]],
  ])('keeps a workout that is %s', (_name, records) => {
    expect(buildRequest(records).keptWorkouts).toMatchObject([{date: today, kind: 'strength'}]);
  });

  it('keeps a day free whose workout was moved away', () => {
    const {keptDays} = buildRequest([buildSession(0, {...REST_DAY, isEdited: true})]);
    expect(keptDays).toEqual([{date: today, kind: 'rest'}]);
  });

  it('sends the phase and step of this week and the next', () => {
    expect(buildRequest([buildRace(21, {priority: 'primary'})]).weeks).toMatchObject([
      {phase: 'build', progressionIndex: 0, isDeload: false},
      {phase: 'peak', progressionIndex: 0, isDeload: false},
    ]);
  });

  it('sends the longest completed ride of the last four weeks', () => {
    const rides = [
      buildRide(-29, {status: 'completed', durationMin: 300}),
      buildRide(-9, {status: 'completed', durationMin: 140}),
      buildRide(-2, {plannedMin: 200}),
    ];
    expect(buildRequest(rides).longestRecentRideMin).toBe(140);
  });

  it('sends the longest day and the longest moto of the goal race', () => {
    const motoDay = buildMotoDay(`${getOffsetDate(60)}T08:30`, {priority: 'primary'});
    expect(buildRequest(motoDay).goalRace).toEqual({longestDayMin: 75, motoMin: 15});
  });

  it('sends the injuries and whether the rider is a minor', () => {
    const records = [createProfileRecord({age: 17}), createInjuryRecord('shoulder', today)];
    expect(buildRequest(records)).toMatchObject({injuredAreas: ['shoulder'], isMinor: true});
  });
});
