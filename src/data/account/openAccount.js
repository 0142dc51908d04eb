import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStore} from 'zustand/vanilla';
import {SIGNED_OUT_CODES} from '../../domain/CodedError';
import {toLocalDate} from '../../domain/dates';
import {createApiClient} from '../api/createApiClient';
import {createSocketClient} from '../api/createSocketClient';
import {createRecordStore} from '../records/createRecordStore';
import {createSyncEngine} from '../records/createSyncEngine';
import {createDeviceStorage} from './createDeviceStorage';
import {openChatQueue} from './openChatQueue';
import {openQueryCache} from './openQueryCache';
import {openReadReceipts} from './openReadReceipts';
import {QUERY_KEYS} from './queryKeys';
import {findOrAddStoredAccount, removeFromIndex, saveStoredAccount} from './storedAccounts';

/** Opens everything that belongs to one signed-in account. No state is shared between accounts. */
export async function openAccount({services, session, onUnauthorized}) {
  const {userId} = session;
  let {token} = session;
  const closeController = new AbortController();
  const isOpen = () => !closeController.signal.aborted;
  const isUpdateRequiredStore = createStore(() => false);

  const storedAccount = await findOrAddStoredAccount(userId);
  const storage = createAsyncStorage(storedAccount.databaseName);
  const deviceStorage = createDeviceStorage(storage);
  const records = createRecordStore({storage});
  const [queryCache] = await Promise.all([
    openQueryCache(deviceStorage, services.config.appVersion),
    records.load(toLocalDate(Date.now())),
  ]);
  const {queryClient} = queryCache;

  const sessionHandlers = {
    getToken: () => token,
    onTokenRenewed(renewedToken) {
      if (isOpen()) {
        token = renewedToken;
        // After a failure, the stored token is renewed again at the next start.
        services.tokenStorage.saveSession({userId, token}).catch(console.error);
      }
    },
    onSuccess() {
      isUpdateRequiredStore.setState(false);
      // The app counts as offline until a sync succeeds, and the next retry can be minutes away.
      const {error, isSyncing} = sync.state.getState();
      if (error?.code === 'offline' && !isSyncing) {
        sync.requestSync();
      }
    },
    onError(error) {
      if (SIGNED_OUT_CODES.includes(error.code) && isOpen()) {
        onUnauthorized(error);
      } else if (error.code === 'update_required') {
        isUpdateRequiredStore.setState(true);
      } else if (error.code === 'entitlement_required') {
        queryClient.invalidateQueries({queryKey: QUERY_KEYS.entitlement});
      }
    },
  };
  const api = createApiClient(services, {...sessionHandlers, signal: closeController.signal});
  const socket = createSocketClient(services, sessionHandlers);
  const [chatQueue, readReceipts] = await Promise.all([
    openChatQueue({deviceStorage, socket}),
    openReadReceipts(deviceStorage),
  ]);
  const sync = createSyncEngine({records, sendSyncRequest: body => api.post('/sync', {body})});

  // A session from release 0.1.0 has no owner yet. After a failure, the next sync tries again.
  if (!storedAccount.owner) {
    const unsubscribe = sync.state.subscribe((current, previous) => {
      if (current.lastSyncAt !== previous.lastSyncAt) {
        api
          .get('/auth/owner')
          .then(owner => saveStoredAccount({...storedAccount, owner}))
          .then(unsubscribe, () => {});
      }
    });
  }

  /** Stops all activity and keeps the stored data, unsent changes included. */
  async function closeAccount() {
    closeController.abort();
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
    await removeFromIndex(storedAccount);
  }

  return {
    userId,
    api,
    socket,
    chatQueue,
    readReceipts,
    records,
    sync,
    queryClient,
    deviceStorage,
    isUpdateRequiredStore,
    getToken: sessionHandlers.getToken,
    close: closeAccount,
    erase: eraseAccount,
  };
}
