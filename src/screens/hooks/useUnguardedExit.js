import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Returns `[isExiting, exitScreen]`. The screen goes back after a render with `isExiting`, in which
 * it can remove its DiscardGuard.
 */
export function useUnguardedExit() {
  const navigation = useNavigation();
  const [isExiting, setIsExiting] = useState(false);
  useEffect(() => {
    if (isExiting) {
      navigation.goBack();
    }
  }, [isExiting, navigation]);
  return [isExiting, () => setIsExiting(true)];
}
