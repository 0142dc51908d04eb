import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {ExternalLinkRow} from '../../components/settings/ExternalLinkRow';
import {TopicHero} from '../../components/settings/TopicHero';
import {Text} from '../../components/Text';
import {useServices} from '../../data/hooks/useServices';
import {FormulaCards} from './FormulaCards';

const SOURCE_URLS = {
  restingRate: 'https://doi.org/10.1093/ajcn/51.2.241',
  fluidLimit: 'https://stacks.cdc.gov/view/cdc/45851',
  heatIndex: 'https://www.wpc.ncep.noaa.gov/html/heatindex_equation.shtml',
  magnesiumLimit: 'https://ods.od.nih.gov/factsheets/Magnesium-Consumer/',
};

export function CalculationsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const {links} = useServices();
  return (
    <Screen header={<StackHeader title={t('calculations.title')} onBack={navigation.goBack} />}>
      <TopicHero
        icon={Stethoscope}
        color="warning"
        title={t('calculations.disclaimer.title')}
        message={t('calculations.disclaimer.message')}
      />
      <FormulaCards />
      <SectionTitle>{t('calculations.sourcesTitle')}</SectionTitle>
      <CardList>
        {Object.entries(SOURCE_URLS).map(([name, url]) => (
          <ExternalLinkRow
            key={name}
            title={t(`calculations.sources.${name}.title`)}
            subtitle={t(`calculations.sources.${name}.citation`)}
            url={url}
            links={links}
          />
        ))}
      </CardList>
      <Text variant="caption" color="secondaryText" align="center">
        {t('calculations.footnote')}
      </Text>
    </Screen>
  );
}
