import {screen} from '@testing-library/react-native';
import {openTab, pressButton} from '../../../test/interactions';
import {buildWorkout} from '../../../test/recordings';
import {renderApp} from '../../../test/renderApp';
import {LONG_RIDE_DAY} from '../../../test/seasonRecords';
import {createStravaRoutes} from '../../../test/stravaRoutes';
import {buildPlan, buildSession, getOffsetDate, REST_DAY} from '../../../test/trainingRecords';

function renderAfterStravaRide(sessionFields) {
  const routes = createStravaRoutes(() => [
    buildWorkout('1', `${getOffsetDate(-1)}T10:00`, {durationMin: 300}),
  ]);
  return renderApp({records: [buildPlan(-1), buildSession(-1, sessionFields)], routes});
}

test('a recording of yesterday’s suggested ride is added from Today and eases the day', async () => {
  await renderAfterStravaRide(LONG_RIDE_DAY);
  await pressButton('Review');
  await pressButton('Add as ride');
  await pressButton('Back');
  expect(await screen.findByRole('heading', {name: 'Go easy'})).toBeOnTheScreen();
});

test('a recording on another day is offered only on the Ride tab', async () => {
  await renderAfterStravaRide(REST_DAY);
  await openTab('Ride');
  await screen.findByText('1 new recording');
  await openTab('Today');
  expect(screen.queryByText('1 new recording')).toBeNull();
});
