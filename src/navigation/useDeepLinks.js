import {getActionFromState, getStateFromPath, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../data/hooks/useServices';

const URL_PREFIX = 'roost://';
const FILE_URL_PATTERN = /^(file|content):/;
const LINK_CONFIG = {screens: {Connections: 'connections', Tabs: {screens: {Groups: 'join'}}}};

/**
 * Opens the screen that a roost:// link names, with the link's query as its params, and
 * imports a file that was opened in Roost. It runs inside the main navigator, so a link that
 * launched the app waits until the account is open.
 */
export function useDeepLinks() {
  const {links} = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      links.subscribe(url => {
        const state =
          url.startsWith(URL_PREFIX) && getStateFromPath(url.slice(URL_PREFIX.length), LINK_CONFIG);
        if (state) {
          navigation.dispatch(getActionFromState(state, LINK_CONFIG));
        } else if (FILE_URL_PATTERN.test(url)) {
          navigation.navigate('ImportRecordings', {fileUri: url});
        }
      }),
    [links, navigation],
  );
}
