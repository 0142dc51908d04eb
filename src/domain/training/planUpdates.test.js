import {createProfileRecord} from '../../../dev/history/sampleProfile';
import {createInjuryRecord} from '../../../dev/history/season';
import {buildRide} from '../../../test/rideRecords';
import {createRiderSnapshot, LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {
  buildPlan,
  buildRace,
  buildSession,
  getOffsetDate,
  REST_DAY,
} from '../../../test/trainingRecords';
import {getWeekStart} from '../dates';
import {getPlanUpdateReason} from './planUpdates';
import {findActivePlan} from './trainingPlan';

const today = getOffsetDate(0);

describe('getPlanUpdateReason', () => {
  const basePlan = buildPlan(0, {
    phases: [{startDate: getWeekStart(today), phase: 'base', isDeload: false}],
  });
  const racePlan = buildPlan(-1, {raceDates: [getOffsetDate(5)]});

  it.each([
    ['nothing changed', null, [racePlan, buildRace(5)]],
    ['a race is added', 'race_added', [buildPlan(0), buildRace(12)]],
    ['a race is added beyond the taper range', null, [buildPlan(0), buildRace(15)]],
    ['a race is moved', 'race_moved', [racePlan, buildRace(4)]],
    ['a race is cancelled', 'race_removed', [racePlan, buildRace(5, {status: 'cancelled'})]],
    ['a ride is added', 'rides_changed', [buildPlan(0), buildSession(2), buildRide(2)]],
    [
      'a ride is logged on a rest day',
      null,
      [buildPlan(0), buildSession(0, REST_DAY), buildRide(0, {status: 'completed'})],
    ],
    ['a ride is deleted', 'rides_changed', [buildPlan(0), buildSession(2, {kind: 'ride'})]],
    [
      'equipment changed',
      'settings_changed',
      [buildPlan(0), createProfileRecord({equipment: ['band']})],
    ],
    ['a ride day has no ride yet', null, [buildPlan(0), buildSession(2, LONG_RIDE_DAY)]],
    ['an injury starts', 'injuries_changed', [buildPlan(0), createInjuryRecord('knee', today)]],
    [
      'a goal race changes the phase',
      'goal_changed',
      [basePlan, buildRace(40, {priority: 'primary'})],
    ],
    [
      'a merged move makes four training days in a row',
      'workout_conflict',
      [
        buildPlan(0),
        ...[0, 1, 3].map(offset => buildSession(offset)),
        buildSession(2, {isEdited: true}),
      ],
    ],
    [
      'a merged move leaves strength on the day before a race',
      'workout_conflict',
      [racePlan, buildRace(5), buildSession(4, {isEdited: true, volumeReductionPct: 60})],
    ],
    [
      'three workouts are in a row',
      null,
      [buildPlan(0), ...[0, 1, 2].map(offset => buildSession(offset))],
    ],
    ['the plan ends today', null, [buildPlan(-6)]],
    ['the plan ended yesterday', 'ended', [buildPlan(-7)]],
  ])('when %s is %s', (_, expectedReason, records) => {
    const snapshot = createRiderSnapshot(records);
    expect(getPlanUpdateReason({snapshot, plan: findActivePlan(snapshot), today})).toBe(
      expectedReason,
    );
  });
});
