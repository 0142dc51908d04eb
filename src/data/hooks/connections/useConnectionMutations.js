import {useMutation} from '@tanstack/react-query';
import {CodedError} from '../../../domain/CodedError';
import {storeHealthEnabled} from '../../account/importConnections';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useAccount} from '../useAccount';
import {useServices} from '../useServices';

/** The mutation stays pending until the connection of `provider` has been read again. */
function useConnectionMutation(provider, mutationFn) {
  const {queryClient} = useAccount();
  const queryKey = QUERY_KEYS.connection(provider);
  return useMutation({
    mutationFn,
    async onSuccess() {
      // Invalidation alone would reuse a first fetch that started before the mutation.
      await queryClient.cancelQueries({queryKey});
      await queryClient.invalidateQueries({queryKey});
    },
  });
}

/** A mutation that opens Strava's authorization page, which returns through a deep link. */
export function useAuthorizeStrava() {
  const {api} = useAccount();
  const {links} = useServices();
  return useMutation({
    async mutationFn() {
      const {url} = await api.post('/strava/authorization');
      await links.openUrl(url);
    },
  });
}

/** A mutation that takes the deep link's `{state, code, scope}`. A refusal has no `code`. */
export function useConnectStrava() {
  const {api} = useAccount();
  return useConnectionMutation('strava', ({state, code, scope = ''}) => {
    if (!code) {
      throw new CodedError({
        code: 'strava_denied',
        message: 'The Strava callback has no `code` parameter',
      });
    }
    return api.put('/strava/connection', {body: {state, code, scope}});
  });
}

export function useDisconnectStrava() {
  const {api} = useAccount();
  return useConnectionMutation('strava', () => api.delete('/strava/connection'));
}

export function useConnectHealth() {
  const {deviceStorage} = useAccount();
  const {health} = useServices();
  return useConnectionMutation('health', async () => {
    await health.requestAccess();
    await storeHealthEnabled(deviceStorage, true);
  });
}

export function useDisconnectHealth() {
  const {deviceStorage} = useAccount();
  return useConnectionMutation('health', () => storeHealthEnabled(deviceStorage, false));
}
