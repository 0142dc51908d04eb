import {openApp, openTab} from './app';
import {createRider} from './riders';

/** Opens the Ride tab for a new rider with the options of createRider, and returns that rider. */
export async function openRideTab(page, riderOptions) {
  const rider = await createRider(riderOptions);
  await openApp(page, {rider});
  await openTab(page, 'Ride');
  return rider;
}
