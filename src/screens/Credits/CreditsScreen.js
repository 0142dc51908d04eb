import Code from 'lucide-react-native/icons/code';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Shapes from 'lucide-react-native/icons/shapes';
import Wheat from 'lucide-react-native/icons/wheat';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {PROVIDER_APPEARANCE} from '../../components/connections/providerAppearance';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {ExternalLinkRow} from '../../components/settings/ExternalLinkRow';
import {TopicHero} from '../../components/settings/TopicHero';
import {useServices} from '../../data/hooks/useServices';

const CREDITS = {
  openFoodFacts: {icon: ScanBarcode, color: 'nutrition', url: 'https://world.openfoodfacts.org'},
  usda: {icon: Wheat, color: 'positive', url: 'https://fdc.nal.usda.gov'},
  strava: {...PROVIDER_APPEARANCE.strava, url: 'https://www.strava.com'},
  lucide: {icon: Shapes, color: 'sleep', url: 'https://lucide.dev/license'},
  reactNative: {icon: Code, color: 'hydration', url: 'https://reactnative.dev'},
};

export function CreditsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const {links} = useServices();
  return (
    <Screen header={<StackHeader title={t('credits.title')} onBack={navigation.goBack} />}>
      <TopicHero
        icon={HeartHandshake}
        color="ride"
        title={t('credits.heading')}
        message={t('credits.message')}
      />
      <CardList>
        {Object.entries(CREDITS).map(([name, credit]) => (
          <ExternalLinkRow
            key={name}
            {...credit}
            title={t(`credits.${name}.title`)}
            subtitle={t(`credits.${name}.detail`)}
            links={links}
          />
        ))}
      </CardList>
    </Screen>
  );
}
