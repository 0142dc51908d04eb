import {createRiderSnapshot} from '../../../test/seasonRecords';
import {
  buildPlan,
  buildRace,
  buildSession,
  buildWorkout,
  getOffsetDate,
  REST_DAY,
} from '../../../test/trainingRecords';
import {createSnapshot} from '../records/recordSnapshot';
import {buildPlanRequest} from './planRequest';
import {getTrainingDay} from './trainingDays';
import {buildPlanChanges, findActivePlan} from './trainingPlan';

const today = getOffsetDate(0);

it('prefers the later of two active plans', () => {
  const snapshot = createSnapshot([{...buildPlan(0), id: 'later'}, buildPlan(-2)]);
  expect(findActivePlan(snapshot).id).toBe('later');
});

describe('buildPlanChanges', () => {
  function applyNewPlan(records, requestRecords = records) {
    const snapshot = createRiderSnapshot(records);
    return snapshot.applyChanges(
      buildPlanChanges({
        snapshot,
        request: buildPlanRequest({snapshot: createRiderSnapshot(requestRecords), today}),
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

  it('keeps a workout that was lightened during the request', () => {
    const snapshot = applyNewPlan([buildSession(0, {isLighter: true})], [buildSession(0)]);
    expect(snapshot.getRecord('sessions', today)).toMatchObject({
      kind: 'strength',
      isLighter: true,
    });
  });

  it('replaces a started workout without sets that the server has ruled out', () => {
    const snapshot = applyNewPlan([
      buildSession(0),
      buildWorkout(0, {status: 'started', durationMin: null}),
    ]);
    expect(getTrainingDay(snapshot, today).workouts).toEqual([]);
  });

  it('deletes the eighth day of the superseded plan', () => {
    expect(applyNewPlan([buildSession(7)]).getRecord('sessions', getOffsetDate(7))).toBeUndefined();
  });
});
