import {
  buildPlanOn,
  buildRideOn,
  buildSessionOn,
  createRiderSnapshot,
} from '../../../test/seasonRecords';
import {REST_DAY} from '../../../test/trainingRecords';
import {listDates} from '../dates';
import {buildContinuationChanges, getContinuationRange} from './planContinuation';
import {buildPlanRequest} from './planRequest';
import {getPlanUpdateReason} from './planUpdates';
import {findActivePlan, listPlanDays} from './trainingPlan';

it('does not continue before the first plan', () => {
  expect(getContinuationRange(createRiderSnapshot([]), '2027-03-06')).toBeNull();
});

it.each([
  ['nothing on Friday', '2027-03-01', '2027-03-05', null],
  [
    'next week on Saturday',
    '2027-03-01',
    '2027-03-06',
    {startDate: '2027-03-08', endDate: '2027-03-14'},
  ],
  [
    'the rest of the week on Monday',
    '2027-03-05',
    '2027-03-08',
    {startDate: '2027-03-12', endDate: '2027-03-14'},
  ],
  [
    'no past day after a break',
    '2027-03-01',
    '2027-03-24',
    {startDate: '2027-03-24', endDate: '2027-03-28'},
  ],
])('plans %s', (_name, planDate, today, expectedRange) => {
  expect(getContinuationRange(createRiderSnapshot([buildPlanOn(planDate)]), today)).toEqual(
    expectedRange,
  );
});

describe('on Saturday', () => {
  const today = '2027-03-06';
  const range = {startDate: '2027-03-08', endDate: '2027-03-14'};
  const sessions = listDates(range.startDate, range.endDate).map(date => ({...REST_DAY, date}));
  const createWeekSnapshot = (records = []) =>
    createRiderSnapshot([
      buildPlanOn('2027-03-01'),
      buildSessionOn('2027-03-01'),
      buildSessionOn('2027-03-07'),
      ...records,
    ]);
  const buildChanges = snapshot =>
    buildContinuationChanges({
      snapshot,
      request: buildPlanRequest({snapshot, today, ...range}),
      response: {source: 'template', sessions},
      today,
      now: new Date('2027-03-06T08:00Z'),
    });
  const continuePlan = snapshot => snapshot.applyChanges(buildChanges(snapshot));

  it('makes only automatic changes', () => {
    expect(buildChanges(createWeekSnapshot()).map(change => change.isAutomatic)).toEqual(
      Array(9).fill(true),
    );
  });

  it('lists this week and the next', () => {
    const snapshot = continuePlan(createWeekSnapshot());
    expect(listPlanDays({snapshot, plan: findActivePlan(snapshot), today})).toHaveLength(14);
  });

  it('replaces no session', () => {
    const snapshot = continuePlan(createWeekSnapshot([buildSessionOn('2027-03-08')]));
    expect(snapshot.getRecord('sessions', '2027-03-08').kind).toBe('strength');
  });

  it('changes nothing once another phone has continued', () => {
    expect(buildChanges(continuePlan(createWeekSnapshot()))).toEqual([]);
  });

  it('keeps the prompt for a race that Sunday was not planned for', () => {
    const snapshot = continuePlan(createWeekSnapshot([buildRideOn('2027-03-10', {type: 'race'})]));
    expect(getPlanUpdateReason({snapshot, plan: findActivePlan(snapshot), today})).toBe(
      'race_added',
    );
  });
});
