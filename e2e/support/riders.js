import {randomUUID} from 'node:crypto';
import {createHistory} from '../../dev/history/createHistory';
import {createProfileRecord} from '../../dev/history/sampleProfile';
import {setEntitlement, signInTestRider, uploadRecords} from '../../dev/testRiders';
import {toLocalDate} from '../../src/domain/dates';

export const TODAY = toLocalDate(Date.now());

/** Creates an onboarded rider on the server. Returns `{name, session, api}`. */
export async function createRider({
  name = `e2e-${randomUUID()}`,
  profile,
  records = [],
  historyDayCount,
  entitlement = 'active',
} = {}) {
  const rider = await signInTestRider(process.env.API_URL, name);
  const baseRecords = historyDayCount
    ? createHistory({today: TODAY, dayCount: historyDayCount, profile})
    : [createProfileRecord(profile)];
  await uploadRecords(rider, [...baseRecords, ...records]);
  await setEntitlement(rider, 'trial');
  await setEntitlement(rider, entitlement);
  return rider;
}

/** Returns the rider's live records of `collection` from the first page of a sync. */
export async function fetchServerRecords({api}, collection) {
  const {records} = await api.post('/sync', {body: {cursor: 0, mutations: []}});
  return records
    .filter(record => record.collection === collection && !record.isDeleted)
    .map(({id, fields}) => ({id, ...fields}));
}
