import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

/** `savesLocally` adds that saving works, so it is not read as a failed save. */
export function OfflineBanner({savesLocally}) {
  const {t} = useTranslation();
  return (
    <Banner
      icon={WifiOff}
      message={t('errors.offline')}
      detail={savesLocally ? t('savesLocally') : undefined}
    />
  );
}
