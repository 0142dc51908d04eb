import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useConnections} from '../../data/hooks/connections/useConnections';

export function StravaExpiryBanner() {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const {strava} = useConnections();
  return strava.status === 'expired' ? (
    <Banner
      message={t('strava.expired')}
      detail={t('strava.consequence')}
      actionLabel={t('strava.open')}
      onAction={() => navigation.navigate('Connections')}
    />
  ) : null;
}
