import createClient from 'openapi-fetch';
import {CodedError} from '../../domain/CodedError';

const DEFAULT_TIMEOUT_MS = 10_000;
const MODEL_TIMEOUT_MS = 90_000;

function createResponseError(path, {status}, body) {
  // A proxy or a captive portal answers without the API's error body.
  const fallback = {code: 'service_unavailable', message: `${path} returned HTTP ${status}`};
  return new CodedError({...(typeof body?.code === 'string' ? body : fallback), status});
}

/**
 * Each method takes an OpenAPI path and openapi-fetch options (`params`, `body`, `signal`), and
 * resolves to the response body or throws a CodedError. `session` is absent before sign-in, and its
 * `signal` cancels every request.
 */
export function createApiClient({config, connectivity, fetch}, session) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({baseUrl: config.apiUrl, fetch});

  async function fetchWithTimeout(method, path, {signal, ...options}) {
    const signals = [signal, session?.signal].filter(Boolean);
    const isCancelled = () => signals.some(({aborted}) => aborted);
    if (isCancelled()) {
      throw new CodedError({code: 'cancelled', message: `${method} ${path} was not sent`});
    }
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(
      abortRequest,
      path.startsWith('/ai/') ? MODEL_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
    );
    signals.forEach(source => source.addEventListener('abort', abortRequest));
    try {
      const headers = {
        'X-App-Version': config.appVersion,
        Authorization: session && `Bearer ${session.getToken()}`,
      };
      return await client.request(method, path, {...options, headers, signal: controller.signal});
    } catch (cause) {
      const code = isCancelled() ? 'cancelled' : 'offline';
      throw new CodedError({code, message: `${method} ${path} got no response`, cause});
    } finally {
      clearTimeout(timer);
      signals.forEach(source => source.removeEventListener('abort', abortRequest));
    }
  }

  // It does not check `connectivity.isOnline()`, which can stay false after the signal returns.
  async function sendRequest(method, path, options = {}) {
    const {data, error, response} = await fetchWithTimeout(method, path, options);
    connectivity.reportOnline();
    const renewedToken = response.headers.get('X-Session-Token');
    if (renewedToken) {
      session.onTokenRenewed(renewedToken);
    }
    if (response.ok) {
      session?.onSuccess?.();
      return data;
    }
    const responseError = createResponseError(path, response, error);
    session?.onError?.(responseError);
    throw responseError;
  }

  return {
    get: (path, options) => sendRequest('GET', path, options),
    post: (path, options) => sendRequest('POST', path, options),
    put: (path, options) => sendRequest('PUT', path, options),
    patch: (path, options) => sendRequest('PATCH', path, options),
    delete: (path, options) => sendRequest('DELETE', path, options),
  };
}
