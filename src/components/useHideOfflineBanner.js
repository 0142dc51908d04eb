import {createContext, useContext, useLayoutEffect} from 'react';

/** The setter of a Screen's count of inline offline errors. Its banner shows only at 0. */
export const SetOfflineErrorCountContext = createContext(() => {});

/** Hides the Screen's offline banner while `isOfflineError`, so that the message shows once. */
export function useHideOfflineBanner(isOfflineError) {
  const setOfflineErrorCount = useContext(SetOfflineErrorCountContext);
  useLayoutEffect(() => {
    if (!isOfflineError) {
      return undefined;
    }
    setOfflineErrorCount(count => count + 1);
    return () => setOfflineErrorCount(count => count - 1);
  }, [isOfflineError, setOfflineErrorCount]);
}
