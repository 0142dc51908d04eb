import {
  buildGoalRaceOn,
  buildPlanOn,
  buildRideOn,
  buildSessionOn,
  createRiderSnapshot,
  LONG_RIDE_DAY,
} from '../../../test/seasonRecords';
import {REST_DAY} from '../../../test/trainingRecords';
import {addDays, listDates} from '../dates';
import {getSeasonOverview, getWeekOverview} from './overviews';
import {listSeasonWeeks} from './seasonWeeks';

const FIRST_MONDAY = '2027-03-01';
const getMonday = weekIndex => addDays(FIRST_MONDAY, 7 * weekIndex);

/** Each week has workouts on Monday, Wednesday and Sunday, of which the first `doneCount` are done. */
function buildWeeks(doneCounts) {
  const sessions = doneCounts.flatMap((doneCount, weekIndex) =>
    [0, 2, 6].map((dayIndex, index) =>
      buildSessionOn(addDays(getMonday(weekIndex), dayIndex), {
        status: index < doneCount ? 'done' : 'planned',
      }),
    ),
  );
  return [buildPlanOn(FIRST_MONDAY), ...sessions];
}

function getProgressionIndex(records, startDate, today = startDate) {
  const weeks = listSeasonWeeks(createRiderSnapshot(records), today);
  return weeks.find(week => week.startDate === startDate).progressionIndex;
}

describe('progressionIndex', () => {
  it.each([
    ['starts at 0', [], 0],
    ['counts a week with two of three sessions done', [2, 3], 2],
    ['repeats after a missed week', [3, 1], 1],
    ['goes back a step after two missed weeks', [3, 1, 0], 0],
    ['never falls below 0', [0, 0], 0],
    ['starts a new phase at 0', [3, 3, 3, 3], 0],
    ['resumes a phase without counting its deload', [3, 3, 3, 3, 3, 3, 3, 3], 3],
  ])('%s', (_name, doneCounts, expectedIndex) => {
    expect(getProgressionIndex(buildWeeks(doneCounts), getMonday(doneCounts.length))).toBe(
      expectedIndex,
    );
  });

  it('counts weeks without a plan as missed', () => {
    expect(getProgressionIndex(buildWeeks([3]), getMonday(3))).toBe(0);
  });

  it('does not count a first week that began after Monday', () => {
    const records = [buildPlanOn('2027-03-05'), buildSessionOn('2027-03-05', {status: 'done'})];
    expect(getProgressionIndex(records, getMonday(1))).toBe(0);
  });

  it('counts a pending Sunday workout when the next week is planned on Saturday', () => {
    expect(getProgressionIndex(buildWeeks([1]), getMonday(1), '2027-03-06')).toBe(1);
  });

  it('counts a completed ride instead of the workout of its day', () => {
    const ride = buildRideOn('2027-03-03', {status: 'completed'});
    expect(getProgressionIndex([...buildWeeks([1]), ride], getMonday(1))).toBe(1);
  });

  it('ignores a ride day without a logged ride', () => {
    const rideDay = buildSessionOn('2027-03-06', LONG_RIDE_DAY);
    expect(getProgressionIndex([...buildWeeks([2]), rideDay], getMonday(1))).toBe(1);
  });

  it('starts again after a goal race', () => {
    const records = [...buildWeeks([3, 3, 3, 3, 3, 3]), buildGoalRaceOn('2027-04-10')];
    expect(getProgressionIndex(records, getMonday(6))).toBe(0);
  });
});

it('lists one year of past weeks after five years of plans', () => {
  const weeks = listSeasonWeeks(createRiderSnapshot([buildPlanOn('2022-02-28')]), FIRST_MONDAY);
  expect(weeks[0].startDate).toBe('2026-02-23');
});

it.each([
  ['first', []],
  ['step_up', [3]],
  ['repeat', [3, 1]],
  ['deload', [3, 3, 3]],
  ['new_phase', [3, 3, 3, 3]],
  ['step_back', [3, 3, 3, 3, 3, 3, 3, 3, 0, 0]],
])('getWeekOverview names the change %s', (expectedChange, doneCounts) => {
  const snapshot = createRiderSnapshot(buildWeeks(doneCounts));
  expect(getWeekOverview(snapshot, getMonday(doneCounts.length)).change).toBe(expectedChange);
});

it.each([
  [2, false],
  [1, true],
])(
  'after %i sessions of three, a week planned at step 1 has isStepOutdated %s',
  (doneCount, isOutdated) => {
    const plan = buildPlanOn(FIRST_MONDAY, {
      phases: [{startDate: getMonday(1), progressionIndex: 1}],
    });
    const snapshot = createRiderSnapshot([...buildWeeks([doneCount, 0]), plan]);
    expect(getWeekOverview(snapshot, getMonday(1)).isStepOutdated).toBe(isOutdated);
  },
);

it('has no outdated step in a peak week, which does not grow', () => {
  const plan = buildPlanOn(FIRST_MONDAY, {
    phases: [{startDate: getMonday(1), progressionIndex: 1}],
  });
  const snapshot = createRiderSnapshot([
    ...buildWeeks([1, 0]),
    plan,
    buildGoalRaceOn(getMonday(2)),
  ]);
  expect(getWeekOverview(snapshot, getMonday(1))).toMatchObject({
    phase: 'peak',
    isStepOutdated: false,
  });
});

it('names the week after a goal race', () => {
  const snapshot = createRiderSnapshot([...buildWeeks([3, 3]), buildGoalRaceOn(getMonday(1))]);
  expect(getWeekOverview(snapshot, getMonday(2)).change).toBe('after_race');
});

describe('getSeasonOverview', () => {
  it('lists the phases up to the goal race', () => {
    const snapshot = createRiderSnapshot([...buildWeeks([3, 2, 3]), buildGoalRaceOn('2027-05-29')]);
    expect(getSeasonOverview(snapshot, '2027-03-23').phases).toMatchObject([
      {phase: 'base', weekCount: 2, isOver: true, doneCount: 5, sessionCount: 6},
      {phase: 'build', weekCount: 8, weekNumber: 2},
      {phase: 'peak', startDate: '2027-05-10'},
      {phase: 'race', startDate: '2027-05-24'},
    ]);
  });

  describe('after a week of 140 planned minutes', () => {
    const snapshot = createRiderSnapshot([
      buildPlanOn(FIRST_MONDAY),
      buildSessionOn(FIRST_MONDAY, {status: 'done', durationMin: 10}),
      ...listDates('2027-03-02', '2027-03-06').map(date => buildSessionOn(date, REST_DAY)),
      buildSessionOn('2027-03-07', LONG_RIDE_DAY),
      buildRideOn('2027-03-20', {type: 'race'}),
    ]);
    const {weeks} = getSeasonOverview(snapshot, '2027-03-03');

    it('compares the planned minutes with those done', () => {
      expect(weeks[0]).toMatchObject({plannedMin: 140, doneMin: 10});
    });

    it('estimates later weeks, with their steps, races and deload', () => {
      expect(weeks.slice(1, 4).map(week => week.plannedMin)).toEqual([147, 274, 105]);
    });
  });
});
