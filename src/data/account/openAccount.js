import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {toLocalDate} from '../../domain/dates';
import {createApiClient} from '../api/createApiClient';
import {createSocketClient} from '../api/createSocketClient';
import {createRecordStore} from '../records/createRecordStore';
import {createSyncEngine} from '../records/createSyncEngine';
import {createDeviceStorage} from './createDeviceStorage';
import {openChatQueue} from './openChatQueue';
import {ENTITLEMENT_QUERY_KEY, openQueryCache} from './openQueryCache';

/** Opens everything that belongs to one signed-in account. No state is shared between accounts. */
export async function openAccount({services, session, onUnauthorized}) {
  const {userId} = session;
  let {token} = session;
  let isClosed = false;

  const storage = createAsyncStorage(`roost-${userId}`);
  const deviceStorage = createDeviceStorage(storage);
  const records = createRecordStore({storage});
  const [queryCache] = await Promise.all([
    openQueryCache(deviceStorage),
    records.load(toLocalDate(Date.now())),
  ]);
  const {queryClient} = queryCache;

  const sessionHandlers = {
    getToken: () => token,
    async onTokenRenewed(renewedToken) {
      if (!isClosed) {
        token = renewedToken;
        await services.tokenStorage.saveSession({userId, token});
      }
    },
    onError(error) {
      if (error.status === 401 && !isClosed) {
        onUnauthorized(error);
      } else if (error.code === 'entitlement_required') {
        queryClient.invalidateQueries({queryKey: ENTITLEMENT_QUERY_KEY});
      }
    },
  };
  const api = createApiClient(services, sessionHandlers);
  const socket = createSocketClient(services, sessionHandlers);
  const chatQueue = await openChatQueue({deviceStorage, socket});
  const sync = createSyncEngine({records, sendSyncRequest: body => api.post('/sync', {body})});

  /** Stops all activity and keeps the stored data, unsent changes included. */
  async function closeAccount() {
    isClosed = true;
    sync.stop();
    chatQueue.close();
    socket.close();
    deviceStorage.close();
    queryCache.close();
    await records.close();
  }

  async function eraseAccount() {
    await closeAccount();
    await records.erase();
  }

  return {
    userId,
    api,
    socket,
    chatQueue,
    records,
    sync,
    queryClient,
    deviceStorage,
    close: closeAccount,
    erase: eraseAccount,
  };
}
