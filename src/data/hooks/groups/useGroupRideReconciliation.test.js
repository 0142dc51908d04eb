import {randomUUID} from 'node:crypto';
import {act, screen, waitFor} from '@testing-library/react-native';
import {buildGroup, buildGroupRide} from '../../../../test/groupResponses';
import {chooseOption, fillField, openTab, pressButton} from '../../../../test/interactions';
import {renderApp} from '../../../../test/renderApp';
import {renderAppWithGroup} from '../../../../test/renderGroups';
import {buildRide} from '../../../../test/rideRecords';

const NEXT_WEEK = buildRide(7).fields.dateTime;
const YESTERDAY = buildRide(-1).fields.dateTime;

function buildCopy(dayOffset) {
  const origin = {type: 'group', name: 'Mud Hounds', groupId: 'group-1', groupRideId: 'ride-1'};
  return {...buildRide(dayOffset, {...origin, attendance: 'going'}), id: 'group:ride-1'};
}

function expectSyncedRides(api, expectedRides) {
  return waitFor(async () => {
    const rides = await api.listRecords('rides');
    rides.sort((first, second) => first.id.localeCompare(second.id));
    expect(rides).toMatchObject(expectedRides);
  });
}

/** Types a result for yesterday's ride. `replaceRides` then acts as the owner. */
async function typeResult() {
  const userId = randomUUID();
  const ride = buildGroupRide({dateTime: YESTERDAY, answers: [{userId, attendance: 'going'}]});
  const {api, socket, groupBody} = await renderAppWithGroup({
    userId,
    group: {rides: [ride]},
    records: [buildCopy(-1)],
  });
  await openTab('Ride');
  await pressButton('Log result');
  await fillField('Distance', '38');

  const replaceRides = rides => {
    groupBody.rides = rides;
    return act(async () => socket.receiveEvent('group:ride'));
  };
  return {api, ride, replaceRides};
}

test('a result can be saved after the owner cancelled the ride', async () => {
  const {api, replaceRides} = await typeResult();
  await replaceRides([]);
  await expectSyncedRides(api, []);

  await pressButton('Save result');

  await expectSyncedRides(api, [{status: 'completed', dateTime: YESTERDAY, distanceKm: 38}]);
});

test('a move during the typing of a result gives the result and the new ride', async () => {
  const {api, ride, replaceRides} = await typeResult();
  await replaceRides([{...ride, dateTime: NEXT_WEEK}]);
  await expectSyncedRides(api, [{dateTime: NEXT_WEEK}]);

  await pressButton('Save result');

  await expectSyncedRides(api, [
    {status: 'completed', dateTime: YESTERDAY, distanceKm: 38},
    {status: 'planned', dateTime: NEXT_WEEK},
  ]);
});

test('Not going four days after a missed ride stops it counting', async () => {
  const {api} = await renderAppWithGroup({
    group: {ridesSince: buildRide(-2).fields.dateTime},
    records: [buildCopy(-4)],
  });
  await openTab('Ride');
  await pressButton(/Mud Hounds/);

  await chooseOption('Not going');

  expect(await screen.findByText(/^This ride no longer counts/)).toBeOnTheScreen();
  await expectSyncedRides(api, [{status: 'cancelled'}]);
});

test.each([
  ['is cancelled', [buildGroup()]],
  ['belongs to a group that removed them', []],
])('a lapsed rider loses a ride that %s', async (_name, schedules) => {
  const {api} = await renderApp({
    entitlement: 'expired',
    records: [buildCopy(2)],
    routes: {'GET /group-schedules': () => schedules},
  });

  await expectSyncedRides(api, []);
});
