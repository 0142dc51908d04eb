import {toLocalDate} from '../src/domain/dates';
import {createSampleGroup} from './sampleGroup';
import {createSampleRecords} from './sampleRiders/createSampleRecords';
import {setEntitlement, signInTestRider, uploadRecords} from './testRiders';

/** Returns the account name of `sampleRider`, whose history ends today, and creates it once a day. */
export async function seedSampleRider(apiUrl, sampleRider) {
  const today = toLocalDate(Date.now());
  const rider = await signInTestRider(apiUrl, `${sampleRider.id}-${today}`);
  await setEntitlement(rider, 'active');
  const groups = await rider.api.get('/groups');
  // The group is created last, so an interrupted run is repeated.
  if (groups.length === 0) {
    await uploadRecords(rider, await createSampleRecords({sampleRider, today, api: rider.api}));
    await createSampleGroup(apiUrl, rider, sampleRider.group);
  }
  return rider.name;
}
