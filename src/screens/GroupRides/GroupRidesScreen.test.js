import {screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../test/fakeApi';
import {buildGroupRide} from '../../../test/groupResponses';
import {fillField, pressButton} from '../../../test/interactions';
import {openGroup} from '../../../test/renderGroups';

async function openDeclinedRide(isOwner) {
  const ride = buildGroupRide({answers: [{userId: 'Jo', attendance: 'not_going'}]});
  await openGroup({isOwner, group: {rides: [ride]}});
  await pressButton(/Old mill car park/);
  await screen.findByText('Be the first');
}

test('the owner sees who declined', async () => {
  await openDeclinedRide(true);

  expect(screen.getByText('1 not going')).toBeOnTheScreen();
  expect(screen.getByText('Jo')).toBeOnTheScreen();
});

test('a member sees only who is going', async () => {
  await openDeclinedRide(false);

  expect(screen.queryByText('1 not going')).not.toBeOnTheScreen();
});

test('a correction after a lost response edits the ride of the first attempt', async () => {
  const ridesByKey = new Map();
  const scheduleRide = ({body, headers}) => {
    const key = headers.get('Idempotency-Key');
    if (key && ridesByKey.has(key)) {
      return ridesByKey.get(key);
    }
    ridesByKey.set(key, buildGroupRide(body));
    return createErrorResponse(503, 'service_unavailable');
  };
  const updateRide = jest.fn(() => ({}));
  await openGroup({
    isOwner: true,
    routes: {
      'POST /groups/group-1/rides': scheduleRide,
      'PUT /groups/group-1/rides/ride-1': updateRide,
    },
  });
  await pressButton('Schedule ride');
  await fillField('Meeting point', 'Old mil');
  await pressButton('Send to the crew');

  await fillField('Meeting point', 'Old mill');
  await pressButton('Send to the crew');

  await waitFor(() => expect(updateRide.mock.lastCall?.[0].body.meetPoint).toBe('Old mill'));
});
