import {toLocalDate} from '../src/domain/dates';
import {createHistory} from './history/createHistory';
import {createSampleGroup} from './sampleGroup';
import {setEntitlement, signInTestRider, uploadRecords} from './testRiders';

/** Returns the name of a subscribed rider whose history ends today, and creates it once a day. */
export async function seedSampleRider(apiUrl) {
  const today = toLocalDate(Date.now());
  const rider = await signInTestRider(apiUrl, `sample-${today}`);
  const {expiresAt} = await rider.api.get('/entitlement');
  if (!expiresAt) {
    await uploadRecords(rider, createHistory({today}));
    await setEntitlement(rider, 'active');
    await createSampleGroup(apiUrl, rider);
  }
  return rider.name;
}
