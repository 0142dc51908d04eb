import {useDerivedRecordRefresh} from '../data/hooks/useDerivedRecordRefresh';
import {useGroupEvents} from '../data/hooks/useGroupEvents';
import {useStatusSharing} from '../data/hooks/useStatusSharing';

/** Runs the hooks that keep data current on every screen. It renders nothing. */
export function BackgroundTasks() {
  useDerivedRecordRefresh();
  useGroupEvents();
  useStatusSharing();
  return null;
}
