import {useImports} from '../data/hooks/useConnections';
import {useDerivedRecordRefresh} from '../data/hooks/useDerivedRecordRefresh';
import {useGroupEvents} from '../data/hooks/useGroupEvents';
import {useReminderScheduling} from '../data/hooks/useReminders';
import {useStatusSharing} from '../data/hooks/useStatusSharing';
import {useDeepLinks} from './useDeepLinks';
import {useReminderPresses} from './useReminderPresses';

/** Runs the hooks that keep data current on every screen. It renders nothing. */
export function BackgroundTasks() {
  useDeepLinks();
  useDerivedRecordRefresh();
  useGroupEvents();
  useImports();
  useReminderPresses();
  useReminderScheduling();
  useStatusSharing();
  return null;
}
