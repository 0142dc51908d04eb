import {randomUUID} from 'node:crypto';
import {createFakeSyncServer} from '../fakeSyncServer';

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
  expect(response.status).toBe(200);
  return response.json();
}

/** Drops what the fake does not reproduce: the epoch's value and the wording of errors. */
function normalizeResponse({epoch, mutationResults, ...page}) {
  const results = mutationResults.map(({error, ...result}) => ({...result, code: error?.code}));
  return {...page, mutationResults: results};
}

/** Answers from a new account on the dev server, and asserts that the fake answers the same. */
export async function createComparedServer(serverUrl) {
  const credentials = {provider: 'google', identityToken: `dev:${randomUUID().slice(0, 18)}`};
  const {token} = await postJson(`${serverUrl}/auth/session`, credentials);
  const fakeServer = createFakeSyncServer();
  return {
    async handleRequest(body) {
      const response = await postJson(`${serverUrl}/sync`, body, {
        Authorization: `Bearer ${token}`,
      });
      const fakeResponse = await fakeServer.handleRequest({...body, epoch: undefined});
      expect(normalizeResponse(fakeResponse)).toEqual(normalizeResponse(response));
      return response;
    },
  };
}
