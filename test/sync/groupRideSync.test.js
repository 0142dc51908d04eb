import {saveAutomaticChanges} from '../../src/data/records/saveRecords';
import {buildPinnedScheduleChanges} from '../../src/domain/groups/groupRideResults';
import {buildGroupRideChanges} from '../../src/domain/groups/rideCopies';
import {buildUpdateChanges} from '../../src/domain/records/recordChanges';
import {buildGroup, buildGroupRide} from '../groupResponses';
import {createFakeSyncServer} from './fakeSyncServer';
import {installFakeTimers, startPhone} from './testPhone';

const RESULT = {status: 'completed', distanceKm: 38};
const COMPLETED_RIDE = {...RESULT, name: 'Mud Hounds', dateTime: '2099-06-26T09:00:00+02:00'};
const MOVED_RIDE = {status: 'planned', dateTime: '2099-07-03T09:00:00+02:00'};

let server;
let phoneA;
let phoneB;

const buildGroups = fields => [buildGroup({rides: [buildGroupRide(fields)]})];
const listRides = phone => phone.getState().snapshot.listAll('rides');

function reconcileRides(phone, groups) {
  return saveAutomaticChanges(phone.records, snapshot =>
    buildGroupRideChanges({snapshot, groups, userId: 'Sam', isEntitled: true, now: new Date()}),
  );
}

function saveResult(phone) {
  const [ride] = listRides(phone);
  return phone.records.save(snapshot => [
    ...buildPinnedScheduleChanges(snapshot, ride),
    ...buildUpdateChanges('rides', ride, RESULT),
  ]);
}

async function syncPhones(...phones) {
  for (const phone of phones) {
    await phone.syncOnce(server.handleRequest);
  }
}

beforeEach(async () => {
  installFakeTimers();
  server = createFakeSyncServer();
  [phoneA, phoneB] = [await startPhone(), await startPhone()];
  await reconcileRides(phoneA, buildGroups());
  await syncPhones(phoneA, phoneB);
});

describe.each([
  ['A', () => [phoneA, phoneB]],
  ['B', () => [phoneB, phoneA, phoneB]],
])('A logs a group ride’s result offline, and %s syncs first', (_name, listPhones) => {
  test.each([
    ['a cancellation', [buildGroup()], [COMPLETED_RIDE]],
    ['the rider’s removal', [], [COMPLETED_RIDE]],
    ['a move', buildGroups({dateTime: MOVED_RIDE.dateTime}), [COMPLETED_RIDE, MOVED_RIDE]],
  ])('the result survives %s that B has applied', async (_event, groups, expectedRides) => {
    await saveResult(phoneA);
    await reconcileRides(phoneB, groups);
    await syncPhones(...listPhones());

    await reconcileRides(phoneB, groups);
    await syncPhones(phoneB, phoneA);

    expect([phoneA, phoneB].map(listRides)).toMatchObject([expectedRides, expectedRides]);
  });
});
