import {buildGroup, buildGroupRide} from '../../../test/groupResponses';
import {createSnapshot} from '../records/recordSnapshot';
import {buildGroupRideChanges} from './groupRides';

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
const DELETION = {operation: 'delete', ...TARGET, fields: {}};

function buildChanges({copy, groups, now = '2099-06-20T12:00:00Z'}) {
  const snapshot = createSnapshot(copy ? [{...TARGET, fields: {...COPY_FIELDS, ...copy}}] : []);
  return buildGroupRideChanges({snapshot, groups, userId: 'Sam', now: new Date(now)});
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

test('a lapsed rider keeps the copies from a group that they are still in', () => {
  expect(buildChanges({copy: {}, groups: [{id: 'group-1', name: 'Mud Hounds'}]})).toEqual([]);
});
