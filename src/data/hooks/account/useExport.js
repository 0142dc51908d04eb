import {useMutation} from '@tanstack/react-query';
import {createExportFiles} from '../../../domain/account/exportFiles';
import {CodedError} from '../../../domain/CodedError';
import {useAccount} from '../useAccount';
import {useServices} from '../useServices';

/** Pulls other phones' records, and resolves to the `account` and `messages` of an export. */
async function fetchServerData({api, sync, chatQueue, userId}) {
  await sync.requestSync();
  const {error} = sync.state.getState();
  if (error) {
    throw error;
  }
  const unsentMessages = chatQueue.state
    .getState()
    .filter(({isDeleted}) => !isDeleted)
    .map(({groupId, text, createdAt}) => ({groupId, text, createdAt, isUnsent: true}));
  const [sentMessages, {displayName}, entitlement, aiConsent, groups, blockedRiders] =
    await Promise.all([
      api.get('/account/messages'),
      api.get('/account/display-name'),
      api.get('/entitlement'),
      api.get('/ai/consent'),
      api.get('/memberships'),
      api.get('/blocks'),
    ]);
  return {
    account: {userId, displayName, entitlement, aiConsent, groups, blockedRiders},
    messages: [...sentMessages, ...unsentMessages],
  };
}

function throwServerDataError(cause) {
  throw new CodedError({
    code: 'server_data_unavailable',
    message: `fetchServerData failed: ${cause.message}`,
    cause,
  });
}

/**
 * A mutation that takes `{format, isPhoneOnly}` and opens the share sheet with the export's files.
 * Without `isPhoneOnly` it fails with `server_data_unavailable` rather than omit anything.
 */
export function useExport() {
  const account = useAccount();
  const {share} = useServices();
  return useMutation({
    async mutationFn({format, isPhoneOnly}) {
      await account.records.waitUntilFullyLoaded();
      const serverData = isPhoneOnly
        ? {}
        : await fetchServerData(account).catch(throwServerDataError);
      const snapshot = await account.records.readRecords();
      await share.shareFiles(createExportFiles({format, snapshot, ...serverData, now: new Date()}));
    },
  });
}
