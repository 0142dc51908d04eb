import {buildGroup, buildGroupRide} from '../../../test/groupResponses';
import {createSnapshot} from '../records/recordSnapshot';
import {buildGroupRideChanges} from './rideCopies';

const COPY_FIELDS = {
  type: 'group',
  status: 'planned',
  groupId: 'group-1',
  groupRideId: 'ride-1',
  name: 'Mud Hounds',
  dateTime: '2099-06-26T09:00:00+02:00',
  meetPoint: 'Old mill car park',
  plannedMin: 120,
  intensity: 3,
};
const TARGET = {collection: 'rides', id: 'group:ride-1'};
const SECOND_TARGET = {collection: 'rides', id: 'group:ride-1:2'};
const NEXT_WEEK = '2099-07-03T09:00:00+02:00';
const DELETION = {operation: 'delete', ...TARGET, fields: {}};

function buildChanges({copy, secondCopy, groups, isEntitled = true, now = '2099-06-20T12:00:00Z'}) {
  const snapshot = createSnapshot(
    [
      copy && {...TARGET, fields: {...COPY_FIELDS, ...copy}},
      secondCopy && {...SECOND_TARGET, fields: {...COPY_FIELDS, ...secondCopy}},
    ].filter(Boolean),
  );
  return buildGroupRideChanges({snapshot, groups, userId: 'Sam', isEntitled, now: new Date(now)});
}

const buildGroupsWithRide = fields => [buildGroup({rides: [buildGroupRide(fields)]})];

test('a new group ride gets an unanswered copy', () => {
  expect(buildChanges({groups: buildGroupsWithRide()})).toEqual([
    {operation: 'create', ...TARGET, fields: {...COPY_FIELDS, attendance: null}},
  ]);
});

test('a current copy needs no change', () => {
  expect(buildChanges({copy: {}, groups: buildGroupsWithRide()})).toEqual([]);
});

test('an edit leaves the conditions that the rider added', () => {
  const groups = buildGroupsWithRide({plannedMin: 90});

  expect(buildChanges({copy: {tempC: 30}, groups})).toEqual([
    {operation: 'update', ...TARGET, fields: {plannedMin: 90}},
  ]);
});

test('the copy takes the rider’s own answer', () => {
  const answers = [
    {userId: 'Jo', attendance: 'not_going'},
    {userId: 'Sam', attendance: 'going'},
  ];

  const [change] = buildChanges({copy: {}, groups: buildGroupsWithRide({answers})});

  expect(change.fields).toEqual({attendance: 'going'});
});

describe.each([
  ['a cancellation', [buildGroup()]],
  ['leaving the group', []],
])('%s', (_name, groups) => {
  test('removes a planned copy', () => {
    expect(buildChanges({copy: {attendance: 'going'}, groups})).toEqual([DELETION]);
  });

  test('keeps a ride with a result', () => {
    expect(buildChanges({copy: {status: 'completed'}, groups})).toEqual([]);
  });
});

test('an edit does not reach a ride with a result', () => {
  const groups = buildGroupsWithRide({plannedMin: 90});

  expect(buildChanges({copy: {status: 'completed'}, groups})).toEqual([]);
});

test('a finished ride gets no new copy', () => {
  expect(buildChanges({groups: buildGroupsWithRide(), now: '2099-06-26T12:00:00Z'})).toEqual([]);
});

test.each([
  ['going', []],
  ['not_going', [DELETION]],
])('a ride too old to be listed is kept only if the rider went: %s', (attendance, expected) => {
  const groups = [buildGroup({ridesSince: '2099-06-28T00:00:00Z'})];

  expect(buildChanges({copy: {attendance}, groups})).toEqual(expected);
});

describe('a ride that is moved after a result', () => {
  const copy = {status: 'completed'};
  const groups = buildGroupsWithRide({dateTime: NEXT_WEEK});

  test('gets a second copy and leaves the result unchanged', () => {
    const fields = {...COPY_FIELDS, dateTime: NEXT_WEEK, attendance: null};

    expect(buildChanges({copy, groups})).toEqual([{operation: 'create', ...SECOND_TARGET, fields}]);
  });

  test.each(['07:01', '10:59'])('gets no second copy at %s, which overlaps the result', time => {
    const dateTime = `2099-06-26T${time}:00+02:00`;

    expect(buildChanges({copy, groups: buildGroupsWithRide({dateTime})})).toEqual([]);
  });

  test('updates its second copy when it is moved again', () => {
    const secondCopy = {dateTime: '2099-06-30T09:00:00+02:00'};

    expect(buildChanges({copy, secondCopy, groups})).toEqual([
      {operation: 'update', ...SECOND_TARGET, fields: {dateTime: NEXT_WEEK}},
    ]);
  });

  test('gets no further copy when the result is deleted', () => {
    expect(buildChanges({secondCopy: {dateTime: NEXT_WEEK}, groups})).toEqual([]);
  });

  test('keeps only its second copy when the result is removed from the first', () => {
    expect(buildChanges({copy: {}, secondCopy: {dateTime: NEXT_WEEK}, groups})).toEqual([DELETION]);
  });
});

describe('a lapsed rider', () => {
  const summary = {id: 'ride-1', dateTime: NEXT_WEEK, plannedMin: 120, meetPoint: null};
  const groups = [buildGroup({rides: [summary]})];

  test('gets the new time of a moved ride', () => {
    expect(buildChanges({copy: {}, groups, isEntitled: false})).toEqual([
      {operation: 'update', ...TARGET, fields: {dateTime: NEXT_WEEK}},
    ]);
  });

  test('gets no new ride', () => {
    expect(buildChanges({groups, isEntitled: false})).toEqual([]);
  });
});
