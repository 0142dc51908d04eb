import {waitFor} from '@testing-library/react-native';
import {createErrorResponse} from './fakeApi';
import {openTab} from './interactions';
import {renderApp} from './renderApp';
import {buildRide} from './rideRecords';

/** Renders the app with `records` and the other options of renderApp, on the Ride tab. */
export async function renderRideTab(records, options) {
  const result = await renderApp({records, ...options});
  await openTab('Ride');
  return result;
}

/** Renders the copy of a group ride. The group list fails to load, so nothing reconciles the copy. */
export function renderGroupRideCopy(fields) {
  return renderRideTab(
    [buildRide(2, {type: 'group', groupId: 'group', groupRideId: 'ride', ...fields})],
    {
      routes: {'GET /groups': () => createErrorResponse(503, 'service_unavailable')},
    },
  );
}

/** Waits until the only synced record of `collection` has `expectedFields`, and returns it. */
export function expectSyncedRecord(api, collection, expectedFields) {
  return waitFor(async () => {
    const records = await api.listRecords(collection);
    expect(records).toMatchObject([expectedFields]);
    return records[0];
  });
}
