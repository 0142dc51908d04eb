import {useEffect, useState} from 'react';
import {App} from '../src/App';
import {devSettings} from './devSettings';
import {DevOverlay} from './menu/DevOverlay';

export function DevApp({services}) {
  const [hasLoadedSettings, setHasLoadedSettings] = useState(false);

  useEffect(() => {
    devSettings.persist.rehydrate().then(() => setHasLoadedSettings(true));
  }, []);

  return hasLoadedSettings ? (
    <App services={services}>
      <DevOverlay apiUrl={services.config.apiUrl} />
    </App>
  ) : null;
}
