import {useImports} from '../data/hooks/useConnections';
import {useDerivedRecordRefresh} from '../data/hooks/useDerivedRecordRefresh';
import {useGroupEvents} from '../data/hooks/useGroupEvents';
import {useStatusSharing} from '../data/hooks/useStatusSharing';
import {useDeepLinks} from './useDeepLinks';

/** Runs the hooks that keep data current on every screen. It renders nothing. */
export function BackgroundTasks() {
  useDeepLinks();
  useDerivedRecordRefresh();
  useGroupEvents();
  useImports();
  useStatusSharing();
  return null;
}
