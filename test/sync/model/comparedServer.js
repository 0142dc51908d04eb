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

/** Drops the wording of errors, which the fake does not reproduce. */
function omitErrorText({mutationResults, ...page}) {
  const results = mutationResults.map(({error, ...result}) => ({...result, code: error?.code}));
  return {...page, mutationResults: results};
}

/** Answers from a new account of server/dev/sync_model.py, and asserts that the fake agrees. */
export async function createComparedServer(serverUrl, getTimeMs) {
  const credentials = {provider: 'google', identityToken: `dev:${randomUUID().slice(0, 18)}`};
  const {token} = await postJson(`${serverUrl}/auth/session`, credentials);
  const postToModel = (path, body) =>
    postJson(`${serverUrl}/sync-model${path}?time_ms=${getTimeMs()}`, body, {
      Authorization: `Bearer ${token}`,
    });
  const fakeServer = createFakeSyncServer({getTimeMs});
  const fakeEpochs = {};

  return {
    async handleRequest(body) {
      const response = await postToModel('/sync', body);
      const fakeResponse = await fakeServer.handleRequest({...body, epoch: fakeEpochs[body.epoch]});
      const epoch = (fakeEpochs[response.epoch] ??= fakeResponse.epoch);
      expect(omitErrorText(fakeResponse)).toEqual(omitErrorText({...response, epoch}));
      return response;
    },
    createBackup: async () => [await postToModel('/backups'), fakeServer.createBackup()],
    async restoreBackup([index, fakeBackup]) {
      await postToModel(`/backups/${index}/restore`);
      fakeServer.restoreBackup(fakeBackup, {shouldRotateEpoch: false});
    },
    async rotateEpoch() {
      await postToModel('/epochs');
      fakeServer.rotateEpoch();
    },
  };
}
