import {useContext} from 'react';
import {ServicesContext} from '../account/contexts';

/** Returns the device capabilities that the entry point passed to App. */
export function useServices() {
  return useContext(ServicesContext);
}
