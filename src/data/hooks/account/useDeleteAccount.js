import {useMutation} from '@tanstack/react-query';
import {useSession} from '../useSession';

export function useDeleteAccount() {
  return useMutation({mutationFn: useSession().deleteAccount});
}
