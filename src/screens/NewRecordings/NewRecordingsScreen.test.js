import {screen} from '@testing-library/react-native';
import {pickDateTime, pressButton} from '../../../test/interactions';
import {buildWorkout} from '../../../test/recordings';
import {buildRide} from '../../../test/rideRecords';
import {renderRideTab} from '../../../test/rideScreens';
import {createStravaRoutes} from '../../../test/stravaRoutes';
import {expectSyncedRecord} from '../../../test/syncedRecords';

const RIDE = buildRide(-1);

function renderWithStrava(records = []) {
  const routes = createStravaRoutes(() => [buildWorkout('1', RIDE.fields.dateTime)]);
  return renderRideTab(records, {routes});
}

async function openRecordedRideMenu() {
  const app = await renderWithStrava([RIDE]);
  await pressButton(/38.4.km/);
  await pressButton('Ride options');
  return app;
}

test('one tap adds an offered recording as a ride', async () => {
  const {api} = await renderWithStrava();
  await pressButton('Review');
  await pressButton('Add as ride');
  await expectSyncedRecord(api, 'rides', {status: 'completed', stravaActivity: {distanceKm: 38.4}});
});

test('a dismissed recording is no longer offered', async () => {
  await renderWithStrava();
  await pressButton('Review');
  await pressButton('Dismiss');
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test.each([
  ['Remove result', 'planned'],
  ['Cancel ride', 'cancelled'],
])('"%s" on a recorded ride makes it %s, and offers its recording', async (action, status) => {
  const {api} = await openRecordedRideMenu();
  await pressButton(action);
  await pressButton('Back');

  expect(await screen.findByText('1 new recording')).toBeOnTheScreen();
  await expectSyncedRecord(api, 'rides', {status});
});

test('a recorded ride moved to a future date is planned again, after a question', async () => {
  const {api} = await openRecordedRideMenu();
  await pressButton('Edit ride');
  await pickDateTime('Date', new Date(buildRide(5).fields.dateTime));
  await pressButton(/^Save/);
  await pressButton('Move and remove result');

  const ride = await expectSyncedRecord(api, 'rides', {
    status: 'planned',
    dateTime: buildRide(5).fields.dateTime,
  });
  expect(ride).not.toHaveProperty('stravaActivity');
});
