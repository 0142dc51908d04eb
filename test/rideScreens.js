import {waitFor} from '@testing-library/react-native';
import {openTab} from './interactions';
import {renderApp} from './renderApp';

/** Renders the app with `records` and the other options of renderApp, on the Ride tab. */
export async function renderRideTab(records, options) {
  const result = await renderApp({records, ...options});
  await openTab('Ride');
  return result;
}

/** Waits until the only synced record of `collection` has `expectedFields`, and returns it. */
export function expectSyncedRecord(api, collection, expectedFields) {
  return waitFor(async () => {
    const records = await api.listRecords(collection);
    expect(records).toMatchObject([expectedFields]);
    return records[0];
  });
}
