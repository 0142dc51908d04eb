import {fetchUntilAborted} from '../../../test/fakeApi';
import {createApiClient} from './createApiClient';

function createClient(fetch, {reportOnline = () => {}, ...session} = {}) {
  return createApiClient(
    {
      config: {apiUrl: 'http://localhost', appVersion: '1.2.3'},
      connectivity: {isOnline: () => false, reportOnline},
      fetch,
    },
    {getToken: () => 'token-1', onError() {}, ...session},
  );
}

/** Returns the error code of a request that gets no response, after `elapsedMs`. */
async function getCodeAfter(path, elapsedMs) {
  jest.useFakeTimers();
  let code = null;
  createClient(fetchUntilAborted)
    .post(path)
    .catch(error => ({code} = error));
  await jest.advanceTimersByTimeAsync(elapsedMs);
  jest.useRealTimers();
  return code;
}

test('a request carries the session token', async () => {
  const api = createClient(async request => Response.json(request.headers.get('Authorization')));
  expect(await api.get('/entitlement')).toBe('Bearer token-1');
});

test.each([
  ['/sync', 9999, null],
  ['/sync', 10_000, 'offline'],
  ['/ai/plan', 89_999, null],
  ['/ai/plan', 90_000, 'offline'],
])('%s unanswered for %d ms fails with %s', async (path, elapsedMs, expected) => {
  expect(await getCodeAfter(path, elapsedMs)).toBe(expected);
});

test('a request carries the app version', async () => {
  const api = createClient(async request => Response.json(request.headers.get('X-App-Version')));
  expect(await api.get('/entitlement')).toBe('1.2.3');
});

test.each([200, 502])('a %d response marks an offline phone as online', async status => {
  const reportOnline = jest.fn();
  const api = createClient(async () => Response.json({}, {status}), {reportOnline});
  await Promise.allSettled([api.get('/entitlement')]);
  expect(reportOnline).toHaveBeenCalledTimes(1);
});

test('a network failure fails as offline', async () => {
  const api = createClient(() => Promise.reject(new TypeError('Network request failed')));
  await expect(api.get('/entitlement')).rejects.toMatchObject({code: 'offline'});
});

test('an aborted request fails as cancelled', async () => {
  const controller = new AbortController();
  const request = createClient(fetchUntilAborted).post('/ai/plan', {signal: controller.signal});
  controller.abort();
  await expect(request).rejects.toMatchObject({code: 'cancelled'});
});

test('an error response keeps its code', async () => {
  const api = createClient(async () =>
    Response.json({code: 'rate_limited', message: ''}, {status: 429}),
  );
  await expect(api.get('/entitlement')).rejects.toMatchObject({code: 'rate_limited', status: 429});
});

test('a proxy error page fails as service_unavailable', async () => {
  const api = createClient(async () => new Response('<h1>Bad Gateway</h1>', {status: 502}));
  await expect(api.get('/entitlement')).rejects.toMatchObject({code: 'service_unavailable'});
});

test('a renewed token is passed to the session', async () => {
  const onTokenRenewed = jest.fn();
  const response = Response.json({}, {headers: {'X-Session-Token': 'token-2'}});
  await createClient(async () => response, {onTokenRenewed}).get('/entitlement');
  expect(onTokenRenewed).toHaveBeenCalledWith('token-2');
});
