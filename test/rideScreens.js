import {createErrorResponse} from './fakeApi';
import {openTab, pressButton} from './interactions';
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

/** Opens Pre-Ride for a ride with `rideFields` in two days. */
export async function renderRidePlan(rideFields, {records = [], ...options} = {}) {
  const result = await renderRideTab([buildRide(2, rideFields), ...records], options);
  await pressButton('Open pre-ride plan');
  return result;
}

/** Opens the summary of a ride with `rideFields` that was completed three days ago. */
export async function renderRideSummary(rideFields, {records = [], ...options} = {}) {
  const ride = buildRide(-3, {name: 'Creek beds', status: 'completed', ...rideFields});
  const result = await renderRideTab([ride, ...records], options);
  await pressButton(/Creek beds/);
  return result;
}
