import {useMutation, useQuery} from '@tanstack/react-query';
import {QUERY_KEYS} from '../../account/queryKeys';
import {useServices} from '../useServices';

/**
 * Returns `{permission, requestPermission}`. `permission` is 'undetermined', 'granted' or 'denied',
 * and is read again when the rider returns from the system's settings.
 */
export function useCameraPermission() {
  const {camera} = useServices();
  const {data: permission, refetch} = useQuery({
    queryKey: QUERY_KEYS.cameraPermission,
    queryFn: camera.getPermission,
    initialData: camera.getPermission,
  });
  const {mutate: requestPermission} = useMutation({
    mutationFn: camera.requestPermission,
    onSettled: () => refetch(),
  });
  return {permission, requestPermission};
}
