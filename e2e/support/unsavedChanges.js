import {randomUUID} from 'node:crypto';
import {buildRide} from '../../test/rideRecords';
import {fillField, openTab, pressButton, switchStandIns} from './app';
import {openRideTab} from './rides';

const RACE = buildRide(-1, {name: 'Pine Hollow Enduro', type: 'race', fieldSize: 30});

/** Logs a result offline, while another phone sends `otherChange`. Ends on Today, reconnected. */
export async function logResultDuringOtherChange(page, otherChange) {
  const rider = await openRideTab(page, {records: [RACE]});
  await switchStandIns(page, {isOffline: true});
  await pressButton(page, /^Log result/);
  await fillField(page, 'Position', '25');
  await fillField(page, 'Distance', '61.5');
  await fillField(page, 'Notes', 'Lost the rear brake on lap two');
  await pressButton(page, 'Save result');
  await openTab(page, 'Today');

  const mutation = {mutationId: randomUUID(), collection: 'rides', id: RACE.id, ...otherChange};
  await rider.api.post('/sync', {body: {cursor: 0, mutations: [mutation]}});
  await switchStandIns(page, {isOffline: false});
  return rider;
}
