import {useNavigation} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ExternalLinkRow} from '../../components/settings/ExternalLinkRow';
import {useCrashReport} from '../../data/hooks/useCrashReport';
import {useServices} from '../../data/hooks/useServices';
import {CrashReportRow} from './CrashReportRow';

export function AboutCard() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {config, links} = useServices();
  const crashReport = useCrashReport();
  return (
    <CardList>
      <ListRow
        icon={Calculator}
        title={t('calculations.title')}
        subtitle={t('calculations.hint')}
        onPress={() => navigation.navigate('Calculations')}
      />
      <ListRow
        icon={HeartHandshake}
        color="ride"
        title={t('credits.title')}
        subtitle={t('credits.hint')}
        onPress={() => navigation.navigate('Credits')}
      />
      <ExternalLinkRow
        icon={LifeBuoy}
        color="hydration"
        title={t('support')}
        subtitle={config.supportEmail}
        url={`mailto:${config.supportEmail}`}
        links={links}
      />
      {crashReport ? <CrashReportRow report={crashReport} /> : null}
    </CardList>
  );
}
