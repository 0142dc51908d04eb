import {act, screen, waitFor} from '@testing-library/react-native';
import {fakeHealth} from '../../../dev/fakeHealth';
import {fakeLinks, simulateDeepLink} from '../../../dev/fakeLinks';
import {createErrorResponse} from '../../../test/fakeApi';
import {pressButton} from '../../../test/interactions';
import {buildWorkout} from '../../../test/recordings';
import {renderApp} from '../../../test/renderApp';
import {buildRide} from '../../../test/rideRecords';
import {createStravaRoutes, STRAVA_CONNECTION} from '../../../test/stravaRoutes';

async function openConnections(options, query = '') {
  const app = await renderApp(options);
  await act(async () => simulateDeepLink(`roost://connections${query}`));
  return app;
}

describe('Strava', () => {
  test('Connect opens the authorization page', async () => {
    const url = 'https://strava.example/authorize';
    const openUrl = jest.fn();
    await openConnections({
      routes: {'POST /strava/authorization': () => ({url})},
      services: {links: {...fakeLinks, openUrl}},
    });
    await pressButton('Connect with Strava');
    await waitFor(() => expect(openUrl).toHaveBeenCalledWith(url));
  });

  test('the deep link completes the connection once', async () => {
    const bodies = [];
    const routes = {
      'GET /strava/activities': () => [],
      'GET /strava/connection': () => ({
        ...STRAVA_CONNECTION,
        status: bodies[0] ? 'connected' : 'off',
      }),
      'PUT /strava/connection': ({body}) => bodies.push(body),
    };
    await openConnections({routes}, '?state=abc&code=123&scope=read%2Cactivity%3Aread');
    await screen.findByText('Connected');
    expect(bodies).toEqual([{state: 'abc', code: '123', scope: 'read,activity:read'}]);
  });

  test('a refusal on Strava is explained', async () => {
    await openConnections({}, '?state=abc&error=access_denied');
    expect(await screen.findByText(/you did not authorize Roost/)).toBeOnTheScreen();
  });

  test.each([
    [409, 'strava_expired', 'Reconnect with Strava'],
    [429, 'strava_rate_limited', 'Strava is busy. Your rides will be imported later.'],
    [503, 'strava_unavailable', 'Strava is not answering right now. Try again in a minute.'],
  ])('an import that fails with %d %s shows "%s"', async (status, code, expectedText) => {
    await openConnections({routes: createStravaRoutes(() => createErrorResponse(status, code))});
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('nothing is imported for a lapsed rider', async () => {
    const listActivities = jest.fn();
    await openConnections({entitlement: 'expired', routes: createStravaRoutes(listActivities)});
    await screen.findByText('Connected');
    expect(listActivities).not.toHaveBeenCalled();
  });

  test('the phone removes its own copy of the values when the connection ends', async () => {
    const ride = buildRide(-1);
    let status = 'connected';
    const routes = {
      'GET /strava/activities': () => [buildWorkout('1', ride.fields.dateTime)],
      'GET /strava/connection': () => ({...STRAVA_CONNECTION, status}),
    };
    const {api} = await openConnections({records: [ride], routes});
    await screen.findByLabelText('Distance 38 km');
    status = 'off';
    await pressButton('Sync now');
    await screen.findByText('Connect with Strava');
    await waitFor(async () =>
      expect(await api.listRecords('rides')).toEqual([
        {id: ride.id, ...ride.fields, status: 'completed', isCompletedByRecording: true},
      ]),
    );
  });
});

describe('Health', () => {
  test('the rider is told before connecting that readings are saved', async () => {
    await openConnections();
    expect(await screen.findByText(/are saved to your Roost account/)).toBeVisible();
  });

  test('nothing is read before the rider connects', async () => {
    const readSamples = jest.fn();
    await openConnections({services: {health: {...fakeHealth, readSamples}}});
    await screen.findByText('Connect to Apple Health');
    expect(readSamples).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', '7 h 30 min'],
    ['partly_granted', /can read only part of your data/],
    ['denied', /not allowed to read anything/],
    ['no_data', /Nothing to read yet/],
    ['failing', /could not be read/],
  ])('connecting with access %s shows %s', async (healthPermission, expectedText) => {
    await openConnections({settings: {healthPermission}});
    await pressButton(/^Connect to/);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('installing Health Connect makes it connectable', async () => {
    await openConnections({settings: {healthPermission: 'not_installed'}});
    await pressButton('Get Health Connect');
    expect(await screen.findByText(/^Connect to/)).toBeOnTheScreen();
  });

  test('disconnecting keeps the imported check-ins', async () => {
    const {api} = await openConnections();
    await pressButton('Connect to Apple Health');
    await pressButton('Disconnect Apple Health');
    await screen.findByText('Disconnect Apple Health?');
    await pressButton('Stop importing');
    await screen.findByText('Connect to Apple Health');
    expect(await api.listRecords('checkIns')).toHaveLength(15);
  });
});
