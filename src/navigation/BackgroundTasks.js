import {useReminderScheduling} from '../data/hooks/account/useReminders';
import {useImports} from '../data/hooks/connections/useImports';
import {useGroupEvents} from '../data/hooks/groups/useGroupEvents';
import {useGroupRideReconciliation} from '../data/hooks/groups/useGroupRideReconciliation';
import {useReadReceiptDelivery} from '../data/hooks/groups/useReadReceiptDelivery';
import {useStatusSharing} from '../data/hooks/groups/useStatusSharing';
import {useDerivedRecordRefresh} from '../data/hooks/readiness/useDerivedRecordRefresh';
import {useRematching} from '../data/hooks/recordings/useRematching';
import {usePlanContinuation} from '../data/hooks/training/usePlanContinuation';
import {useProgressMigration} from '../data/hooks/training/useProgressMigration';
import {useWorkoutTimers} from '../data/hooks/training/useWorkoutTimers';
import {useDeepLinks} from './useDeepLinks';
import {useReminderPresses} from './useReminderPresses';

/** Runs the hooks that keep data current on every screen. It renders nothing. */
export function BackgroundTasks() {
  useDeepLinks();
  useDerivedRecordRefresh();
  useGroupEvents();
  useGroupRideReconciliation();
  useImports();
  useReadReceiptDelivery();
  usePlanContinuation();
  useProgressMigration();
  useRematching();
  useReminderPresses();
  useReminderScheduling();
  useStatusSharing();
  useWorkoutTimers();
  return null;
}
