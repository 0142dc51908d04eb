import {
  getEasyRideFields,
  isRideAdjustable,
  listRideAdjustments,
  listWorkoutAdjustments,
} from './adjustments';

const RECOMMENDATIONS = {
  steady: {level: 'steady', reason: 'band'},
  easy: {level: 'easy', reason: 'short_sleep'},
  sore: {level: 'easy', reason: 'soreness'},
  rest: {level: 'rest', reason: 'short_sleep'},
  ill: {level: 'rest', reason: 'illness'},
};

test.each([
  ['steady', {}, []],
  ['easy', {}, ['lighten', 'replace', 'move']],
  ['easy', {kind: 'cardio', focus: 'intervals'}, ['replace', 'lighten', 'move']],
  ['sore', {}, ['replace', 'lighten', 'move']],
  ['easy', {isLighter: true}, []],
  ['easy', {status: 'started'}, []],
  ['rest', {isLighter: true}, ['move', 'skip', 'replace']],
  ['rest', {kind: 'mobility'}, []],
  ['ill', {kind: 'mobility'}, ['skip', 'move']],
])('%s offers for a workout with %j: %j', (name, overrides, expected) => {
  const workout = {kind: 'strength', status: 'planned', ...overrides};
  const recommendation = RECOMMENDATIONS[name];
  expect(listWorkoutAdjustments({workout, recommendation, moveDate: '2027-06-16'})).toEqual(
    expected,
  );
});

test.each([
  ['steady', {}, []],
  ['easy', {}, ['shorten']],
  ['rest', {}, ['cancel', 'shorten']],
  ['ill', {}, ['cancel']],
  ['easy', {plannedMin: 90, intensity: 2}, []],
])('%s offers for a ride with %j: %j', (name, overrides, expected) => {
  const ride = {plannedMin: 120, intensity: 3, ...overrides};
  expect(listRideAdjustments(ride, RECOMMENDATIONS[name])).toEqual(expected);
});

test.each([
  [{}, true],
  [{type: 'race'}, false],
  [{type: 'group'}, false],
  [{dateTime: '2027-06-15T06:30:00Z'}, false],
])('a ride with %j is adjustable: %s', (overrides, expected) => {
  const ride = {
    type: 'training',
    status: 'planned',
    dateTime: '2027-06-15T10:00:00Z',
    ...overrides,
  };
  expect(isRideAdjustable(ride, new Date('2027-06-15T07:00:00Z'))).toBe(expected);
});

test.each([
  [20, 20],
  [45, 30],
  [125, 65],
  [420, 90],
])('the easy version of %d minutes takes %d', (plannedMin, expectedMin) => {
  expect(getEasyRideFields({plannedMin, intensity: 4})).toEqual({
    plannedMin: expectedMin,
    intensity: 2,
    isManualIntensity: true,
  });
});
