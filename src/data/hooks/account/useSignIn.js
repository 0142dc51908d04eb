import {useState} from 'react';
import {useServices} from '../useServices';
import {useSession} from '../useSession';

export function useSignIn() {
  const {identity} = useServices();
  const session = useSession();
  const [status, setStatus] = useState({isPending: false, error: session.signOutError});

  const signIn = async () => {
    setStatus({isPending: true});
    try {
      await session.signIn();
      setStatus({isPending: false});
    } catch (error) {
      setStatus({isPending: false, error});
    }
  };

  return {...status, provider: identity.provider, signIn};
}
