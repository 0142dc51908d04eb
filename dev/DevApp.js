import {useEffect, useState} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../src/App';
import {devSettings} from './devSettings';
import {DevOverlay} from './menu/DevOverlay';

export function DevApp({services}) {
  const [hasLoadedSettings, setHasLoadedSettings] = useState(false);

  useEffect(() => {
    devSettings.persist.rehydrate().then(() => setHasLoadedSettings(true));
  }, []);

  return hasLoadedSettings ? (
    <SafeAreaProvider>
      <App services={services} />
      <DevOverlay apiUrl={services.config.apiUrl} />
    </SafeAreaProvider>
  ) : null;
}
