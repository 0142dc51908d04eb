import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  useAuthorizeStrava,
  useConnectStrava,
} from '../../data/hooks/connections/useConnectionMutations';

/** Starts the OAuth flow, and completes it when the deep link puts `state` in the route params. */
export function useStravaAuthorization() {
  const navigation = useNavigation();
  const {params} = useRoute();
  const authorizeStrava = useAuthorizeStrava();
  const {mutate: connectStrava, reset, isPending, error} = useConnectStrava();

  useEffect(() => {
    if (params?.state) {
      navigation.replaceParams({});
      connectStrava(params);
    }
  }, [params, navigation, connectStrava]);

  return {
    isPending: authorizeStrava.isPending || isPending,
    error: authorizeStrava.error ?? error,
    startAuthorization() {
      reset();
      authorizeStrava.mutate();
    },
  };
}
