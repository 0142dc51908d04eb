import {t} from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

const STATE_APPEARANCE = {
  rejected: {icon: CloudAlert, color: 'warning'},
  syncing: {icon: RefreshCw, color: 'accentText'},
  pending: {icon: CloudUpload, color: 'warning'},
  failed: {icon: CloudOff, color: 'warning'},
  synced: {icon: CloudCheck, color: 'positive'},
};

function getSyncState({unsavedChanges, isSyncing, pendingCount, error}) {
  if (unsavedChanges.length > 0) {
    return 'rejected';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (pendingCount > 0) {
    return 'pending';
  }
  return error ? 'failed' : 'synced';
}

/** Returns `{icon, color, title, message}` for the result of useSyncStatus. */
export function describeSyncStatus(status) {
  const state = getSyncState(status);
  return {
    ...STATE_APPEARANCE[state],
    title: t(`settings:sync.${state}.title`, {count: status.unsavedChanges.length}),
    message: t(`settings:sync.${state}.message`),
  };
}
