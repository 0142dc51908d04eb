import {useQuery} from '@tanstack/react-query';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useServices} from '../useServices';

/**
 * Returns `{permission, requestAccess}`. `permission` is that of getTimerAlertPermission, read again
 * on each return to the foreground, and `requestAccess` opens the prompt or settings that grant it.
 */
export function useTimerAlertAccess() {
  const {links, notifications} = useServices();
  const {data: permission, refetch} = useQuery({
    queryKey: QUERY_KEYS.timerAlertPermission,
    queryFn: () => notifications.getTimerAlertPermission(),
  });
  const requestsByPermission = {
    undetermined: () => notifications.requestPermission().then(() => refetch()),
    denied: () => links.openSettings(),
    inexact: () => notifications.openAlarmSettings(),
  };
  return {permission, requestAccess: requestsByPermission[permission]};
}
