import {createFakeEntitlement} from '../dev/fakeReceipts';
import {createFakeSyncServer} from './sync/fakeSyncServer';

export function createErrorResponse(status, code) {
  return Response.json({code, message: `HTTP ${status}`}, {status});
}

/** A `fetch` for a server that never answers. */
export function fetchUntilAborted({signal}) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/**
 * An in-memory API with sync and entitlement. `routes` adds or replaces handlers, such as
 * `{'GET /food/search': ({body, url}) => responseBody}`; a handler may also return a Response.
 */
export async function createFakeApi({records, entitlement, routes}) {
  const syncServer = createFakeSyncServer();
  for (const [index, record] of records.entries()) {
    await syncServer.handleRequest({
      cursor: index,
      mutations: [{...record, operation: 'create', mutationId: `seed-${index}`}],
    });
  }
  let currentEntitlement = {
    ...createFakeEntitlement(entitlement ?? 'expired'),
    isTrialAvailable: entitlement === null,
  };

  const handlers = {
    'POST /sync': ({body}) => syncServer.handleRequest(body),
    'GET /groups': () => [],
    'GET /strava/connection': () => ({status: 'off', isAvailable: true}),
    'GET /entitlement': () => currentEntitlement,
    'PUT /entitlement': ({body}) => {
      const isTrialAvailable = currentEntitlement.isTrialAvailable && body.state !== 'trial';
      currentEntitlement = {...body, isTrialAvailable};
      return currentEntitlement;
    },
    ...routes,
  };

  return {
    async fetch(request) {
      const url = new URL(request.url);
      const handleRequest = handlers[`${request.method} ${url.pathname}`];
      if (!handleRequest) {
        return createErrorResponse(404, 'not_found');
      }
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const body = isJson ? await request.json() : undefined;
      const result = await handleRequest({url, body, headers: request.headers});
      return result instanceof Response ? result : Response.json(result);
    },

    /** Returns the records of `collection` that the app has synced. */
    async listRecords(collection) {
      const page = await syncServer.handleRequest({cursor: 0, mutations: []});
      return page.records
        .filter(record => record.collection === collection && !record.isDeleted)
        .map(({id, fields}) => ({id, ...fields}));
    },
  };
}
