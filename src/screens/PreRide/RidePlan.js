import {useTranslation} from 'react-i18next';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useHydrationPlan} from '../../data/hooks/rides/useHydrationPlan';
import {HeartRateCard} from './HeartRateCard';
import {HourlyTable} from './HourlyTable';
import {NoPlanHero} from './NoPlanHero';
import {PackCard} from './PackCard';
import {PackingTable} from './PackingTable';
import {PlanWarnings} from './PlanWarnings';
import {RiskFactors} from './RiskFactors';
import {RiskHero} from './RiskHero';
import {SweatTestCard} from './SweatTestCard';

export function RidePlan({ride}) {
  const {t} = useTranslation('rides');
  const {plan, heartRate, isLocked} = useHydrationPlan(ride);

  if (!plan || ride.status === 'cancelled') {
    return <NoPlanHero ride={ride} isLocked={isLocked} />;
  }
  return (
    <>
      <RiskHero ride={ride} plan={plan} />
      <PlanWarnings ride={ride} plan={plan} />
      {heartRate ? <HeartRateCard ride={ride} heartRate={heartRate} /> : null}
      <PackingTable plan={plan} />
      <PackCard plan={plan} />
      <SweatTestCard ride={ride} />
      <SectionTitle>{t('intake.byHour')}</SectionTitle>
      <HourlyTable plan={plan} />
      <SectionTitle>{t('factors.title')}</SectionTitle>
      <RiskFactors plan={plan} />
      <Text variant="caption" color="secondaryText" align="center">
        {t('risk.disclaimer')}
      </Text>
    </>
  );
}
