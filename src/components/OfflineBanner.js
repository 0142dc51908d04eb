import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';
import {DeviceContext} from './DeviceContext';

/** Visible while offline. `savesLocally` adds that saving works, so it is not read as a failed save. */
export function OfflineBanner({savesLocally}) {
  const {t} = useTranslation();
  const {isOffline} = useContext(DeviceContext);
  if (!isOffline) {
    return null;
  }
  return (
    <Banner
      icon={WifiOff}
      message={t('errors.offline')}
      detail={savesLocally ? t('savesLocally') : undefined}
    />
  );
}
