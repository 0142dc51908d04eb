import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {buildRide} from '../../../test/rideRecords';
import {
  buildPlan,
  buildRace,
  buildSession,
  buildWorkout,
  getOffsetDate,
  REST_DAY,
} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {
  buildPlanChanges,
  buildPlanRequest,
  findActivePlan,
  getPlanUpdateReason,
} from './trainingPlan';

const today = getOffsetDate(0);
const createRiderSnapshot = records => createSnapshot([createProfileRecord(), ...records]);

it('prefers the later of two active plans', () => {
  const snapshot = createSnapshot([{...buildPlan(0), id: 'later'}, buildPlan(-2)]);
  expect(findActivePlan(snapshot).id).toBe('later');
});

describe('buildPlanRequest', () => {
  const buildRequest = records => buildPlanRequest({snapshot: createRiderSnapshot(records), today});

  it('sends no value from Strava', () => {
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
      buildSession(-3, {status: 'done'}),
      buildSession(-2, {status: 'skipped'}),
      buildSession(-1, {kind: 'cardio'}),
    ]);
    expect(previousDays.map(day => day.kind)).toEqual(['strength', 'rest', 'cardio']);
  });

  it('keeps done and skipped days', () => {
    const {keptDays} = buildRequest([
      buildSession(0, {status: 'done'}),
      buildSession(1),
      buildSession(2, {status: 'skipped'}),
    ]);
    expect(keptDays).toEqual([
      {date: today, kind: 'strength'},
      {date: getOffsetDate(2), kind: 'rest'},
    ]);
  });

  it('keeps a started workout', () => {
    const {keptDays} = buildRequest([buildSession(0), buildWorkout(0, {status: 'started'})]);
    expect(keptDays).toEqual([{date: today, kind: 'strength'}]);
  });
});

describe('buildPlanChanges', () => {
  function applyNewPlan(records) {
    const snapshot = createRiderSnapshot(records);
    return snapshot.applyChanges(
      buildPlanChanges({
        snapshot,
        request: buildPlanRequest({snapshot, today}),
        response: {source: 'ai', sessions: [{...REST_DAY, date: today, taper: false}]},
        planId: 'plan-2',
        now: new Date(),
      }),
    );
  }

  it('supersedes the active plan', () => {
    expect(applyNewPlan([buildPlan(-2)]).getRecord('plans', 'plan-1').status).toBe('superseded');
  });

  it('links the plan to its race', () => {
    expect(applyNewPlan([buildRace(5)]).getRecord('plans', 'plan-2')).toMatchObject({
      raceId: 'ride5',
      raceDates: [getOffsetDate(5)],
    });
  });

  it('leaves no field of the replaced session', () => {
    expect(applyNewPlan([buildSession(0, {isLighter: true})]).getRecord('sessions', today)).toEqual(
      {
        id: today,
        date: today,
        planId: 'plan-2',
        kind: 'rest',
        taper: false,
        status: 'planned',
        exercises: [],
      },
    );
  });

  it('keeps a session that was marked done during the request', () => {
    const snapshot = applyNewPlan([buildSession(0, {status: 'done'})]);
    expect(snapshot.getRecord('sessions', today)).toMatchObject({kind: 'strength', status: 'done'});
  });

  it('keeps a workout that was started during the request', () => {
    const snapshot = applyNewPlan([buildSession(0), buildWorkout(0, {status: 'started'})]);
    expect(snapshot.getRecord('sessions', today)).toMatchObject({
      kind: 'strength',
      planId: 'plan-1',
    });
  });

  it('deletes the eighth day of the superseded plan', () => {
    expect(applyNewPlan([buildSession(7)]).getRecord('sessions', getOffsetDate(7))).toBeUndefined();
  });
});

describe('getPlanUpdateReason', () => {
  const racePlan = buildPlan(-1, {raceDates: [getOffsetDate(5)]});

  it.each([
    ['nothing changed', null, [racePlan, buildRace(5)]],
    ['a race is added', 'race_added', [buildPlan(0), buildRace(12)]],
    ['a race is added beyond the taper range', null, [buildPlan(0), buildRace(15)]],
    ['a race is moved', 'race_moved', [racePlan, buildRace(4)]],
    ['a race is cancelled', 'race_removed', [racePlan, buildRace(5, {status: 'cancelled'})]],
    ['a ride is added', 'rides_changed', [buildPlan(0), buildSession(2), buildRide(2)]],
    ['a ride is deleted', 'rides_changed', [buildPlan(0), buildSession(2, {kind: 'ride'})]],
    [
      'equipment changed',
      'settings_changed',
      [buildPlan(0), createProfileRecord({equipment: ['band']})],
    ],
    ['the plan ends today', 'last_day', [buildPlan(-6)]],
    ['the plan ended yesterday', 'ended', [buildPlan(-7)]],
  ])('when %s is %s', (_, expectedReason, records) => {
    const snapshot = createRiderSnapshot(records);
    expect(getPlanUpdateReason({snapshot, plan: findActivePlan(snapshot), today})).toBe(
      expectedReason,
    );
  });
});
