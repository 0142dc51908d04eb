import {v4 as createUuid} from 'uuid';
import {createApiClient} from '../src/data/api/createApiClient';
import {createFakeEntitlement} from './fakeReceipts';

const UPLOAD_BATCH_SIZE = 500;

export function createTestCredential(riderName) {
  return {provider: 'apple', identityToken: `dev:${riderName}`};
}

/** Signs a rider in on the dev server, outside the app. Returns `{name, session, api}`. */
export async function signInTestRider(apiUrl, name) {
  const services = {
    config: {apiUrl},
    connectivity: {reportOnline() {}},
    fetch: request => fetch(request),
  };
  const session = await createApiClient(services).post('/auth/session', {
    body: createTestCredential(name),
  });
  const api = createApiClient(services, {getToken: () => session.token});
  return {name, session, api};
}

export function setEntitlement({api}, state) {
  return api.put('/entitlement', {body: createFakeEntitlement(state)});
}

/** Uploads `records` ({collection, id, fields}) through sync, as another phone would. */
export async function uploadRecords({api}, records) {
  let cursor = 0;
  for (let start = 0; start < records.length; start += UPLOAD_BATCH_SIZE) {
    const mutations = records
      .slice(start, start + UPLOAD_BATCH_SIZE)
      .map(record => ({...record, operation: 'create', mutationId: createUuid()}));
    const response = await api.post('/sync', {body: {cursor, mutations}});
    const rejection = response.mutationResults.find(result => result.status === 'rejected');
    if (rejection) {
      throw new Error(`The server rejected a record: ${JSON.stringify(rejection.error)}`);
    }
    ({cursor} = response);
  }
}
