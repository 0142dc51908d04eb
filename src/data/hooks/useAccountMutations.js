import {useMutation} from '@tanstack/react-query';
import {useSession} from './useSession';

export function useSignOut() {
  return useMutation({mutationFn: useSession().signOut});
}

export function useDeleteAccount() {
  return useMutation({mutationFn: useSession().deleteAccount});
}
